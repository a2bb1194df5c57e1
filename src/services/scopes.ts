import type { QueryClient } from '@tanstack/react-query';
import type { AxiosAdapter } from 'axios';

import type { Role } from '@/api';
import type { FileStorage } from '@/lib/adapters/file-storage';
import type { NotificationScheduler } from '@/lib/adapters/notification-scheduler';
import type { TokenStorage } from '@/lib/adapters/token-storage';
import type { AccountState } from '@/store/account.store';
import type { PersistedStore } from '@/store/persisted-store';
import type { PreferencesState } from '@/store/preferences.store';
import type { UserStores } from '@/store/user-stores';

import type { FileService } from './file.service';
import type { SocketService } from './socket.service';

/** What an entry point supplies: the phone's implementations, browser stand-ins or test fakes. */
export interface DeviceAdapters {
  apiUrl: string;
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  notificationScheduler: NotificationScheduler;
  /** Defaults to XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
}

/** What exists whether or not anyone is signed in. */
export interface DeviceScope extends DeviceAdapters {
  account: PersistedStore<AccountState>;
  preferences: PersistedStore<PreferencesState>;
}

/** What a signed-in user's services are built from. */
export interface UserScope {
  device: DeviceScope;
  userId: string;
  role: Role;
  /** Aborted when the session ends. A service passes it to each request that it sends. */
  signal: AbortSignal;
  stores: UserStores;
  queryClient: QueryClient;
  files: FileService;
  socket: SocketService;
}
