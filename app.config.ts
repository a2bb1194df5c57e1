import type { ExpoConfig } from 'expo/config';

const BRAND_GREEN = '#1F6830';

const config: ExpoConfig = {
  name: 'Bandstep',
  slug: 'bandstep',
  scheme: 'bandstep',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.bandstep', config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.bandstep',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: 'Bandstep uses the microphone to record your Speaking answers.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'vi', 'ko', 'ja', 'es'] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 112, backgroundColor: BRAND_GREEN },
    ],
  ],
  extra: { apiUrl: process.env.BANDSTEP_API_URL },
};

export default config;
