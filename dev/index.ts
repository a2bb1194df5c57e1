// The browser preview: the phone app with browser stand-ins for the device adapters.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Appearance, Linking } from 'react-native';

import { App } from '@/App';
import { createServices } from '@/services/create-services';

import { browserFileStorage } from './browser-file-storage';
import { browserNotificationScheduler } from './browser-notification-scheduler';
import { browserTokenStorage } from './browser-token-storage';

declare global {
  /** Set by the end-to-end tests, which run their own server. */
  var previewApiUrl: string | undefined;
}

const services = createServices({
  apiUrl: globalThis.previewApiUrl ?? `http://${location.hostname}:8000`,
  tokenStorage: browserTokenStorage,
  fileStorage: browserFileStorage,
  notificationScheduler: browserNotificationScheduler,
});

// The browser selects Chinese, Japanese or Korean glyphs by the document's language.
services.preferences.subscribe(({ language }) => {
  document.documentElement.lang = language;
  // Wraps Korean between words, as AppText's lineBreakStrategyIOS does on a phone.
  document.documentElement.style.wordBreak = language === 'ko' ? 'keep-all' : 'normal';
});

// The address outlives a session, so the next user would open the previous user's last screen.
services.session.store.subscribe((session, previousSession) => {
  const hasSessionEnded = previousSession.status === 'signedIn' && session.status !== 'signedIn';
  if (hasSessionEnded) history.replaceState(null, '', '/');
});

// react-native-web has no openSettings, and a page cannot open the browser's settings.
Linking.openSettings = async () => alert("Change this permission in the browser's site settings.");

// react-native-web has no setColorScheme. The CSS property themes the browser's scroll bars.
Appearance.setColorScheme = (scheme) => {
  document.documentElement.style.colorScheme = scheme === 'unspecified' ? 'light dark' : scheme;
};

registerRootComponent(() => createElement(App, { services }));
