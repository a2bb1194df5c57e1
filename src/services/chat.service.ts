import type { UserScope } from './scopes';

export class ChatService {
  constructor(private readonly scope: UserScope) {}
}
