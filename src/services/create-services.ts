import { trackConnectivity } from '@/lib/connectivity';
import { configureHttpClient } from '@/lib/http-client';
import { accountDefinition } from '@/store/account.store';
import { createPersistedStore } from '@/store/persisted-store';
import { preferencesDefinition } from '@/store/preferences.store';

import type { DeviceAdapters, DeviceScope } from './scopes';
import { SessionService } from './session.service';

export interface Services extends DeviceScope {
  session: SessionService;
}

export function createServices(adapters: DeviceAdapters): Services {
  const device: DeviceScope = {
    ...adapters,
    account: createPersistedStore('device', accountDefinition),
    preferences: createPersistedStore('device', preferencesDefinition),
  };
  const session = new SessionService(device);

  configureHttpClient(adapters.apiUrl, () => session.getTokenService(), adapters.httpAdapter);
  trackConnectivity(adapters.apiUrl);
  return { ...device, session };
}
