import type { UserScope } from './scopes';

export class DownloadService {
  constructor(private readonly scope: UserScope) {}
}
