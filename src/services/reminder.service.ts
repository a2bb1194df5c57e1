import type { UserScope } from './scopes';

export class ReminderService {
  constructor(private readonly scope: UserScope) {}
}
