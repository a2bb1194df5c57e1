import type { UserScope } from './scopes';

export class LessonService {
  constructor(private readonly scope: UserScope) {}
}
