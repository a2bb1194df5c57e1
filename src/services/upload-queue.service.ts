import type { ConsentService } from './consent.service';
import type { UserScope } from './scopes';

export class UploadQueueService {
  constructor(
    private readonly scope: UserScope,
    private readonly consents: ConsentService,
  ) {}
}
