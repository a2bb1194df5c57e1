import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { getApiUrl } from '@/lib/adapters/api-url';
import { expoFileStorage } from '@/lib/adapters/file-storage';
import { expoNotificationScheduler } from '@/lib/adapters/notification-scheduler';
import { expoTokenStorage } from '@/lib/adapters/token-storage';
import { createServices } from '@/services/create-services';

const services = createServices({
  apiUrl: getApiUrl(),
  tokenStorage: expoTokenStorage,
  fileStorage: expoFileStorage,
  notificationScheduler: expoNotificationScheduler,
});

registerRootComponent(() => createElement(App, { services }));
