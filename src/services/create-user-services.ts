import type { User } from '@/api';
import { openQueryCache } from '@/lib/query-client';
import { loadUserStores } from '@/store/user-stores';

import { AssessmentService } from './assessment.service';
import { ChatService } from './chat.service';
import { ConsentService } from './consent.service';
import { DownloadService } from './download.service';
import { FileService } from './file.service';
import { LessonService } from './lesson.service';
import { ProfileService } from './profile.service';
import { ReminderService } from './reminder.service';
import { ReviewService } from './review.service';
import type { DeviceScope, UserScope } from './scopes';
import { SocketService } from './socket.service';
import type { TokenService } from './token.service';
import { UploadQueueService } from './upload-queue.service';

export async function createUserServices(
  device: DeviceScope,
  { id: userId, role }: User,
  tokens: TokenService,
  signal: AbortSignal,
) {
  const [stores, queryClient] = await Promise.all([
    loadUserStores(userId),
    openQueryCache(userId, signal),
  ]);
  const files = new FileService(device, userId, tokens);
  const socket = new SocketService(device.apiUrl, tokens, signal);
  const scope: UserScope = { device, userId, role, signal, stores, queryClient, files, socket };
  const consents = new ConsentService(scope);

  // A rating changes the attempt, its report, the weak points, the missions and Home.
  socket.subscribe('attempt:updated', () => void queryClient.invalidateQueries());

  return {
    ...scope,
    assessments: new AssessmentService(scope, consents),
    chat: new ChatService(scope),
    consents,
    downloads: new DownloadService(scope),
    lessons: new LessonService(scope),
    profile: new ProfileService(scope),
    reminders: new ReminderService(scope),
    reviews: new ReviewService(scope),
    uploadQueue: new UploadQueueService(scope, consents),
  };
}

export type UserServices = Awaited<ReturnType<typeof createUserServices>>;
