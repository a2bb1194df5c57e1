import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withEntitlementsPlist,
  withGradleProperties,
} from 'expo/config-plugins';

import { version } from './package.json';

const BRAND_GREEN = '#1F6830';

/** The text of iOS's microphone prompt in each supported locale. */
const MICROPHONE_DESCRIPTIONS = {
  en: 'Bandstep uses the microphone to record your Speaking answers.',
  'zh-Hans': 'Bandstep 使用麦克风录制你的口语回答。',
  vi: 'Bandstep dùng micrô để ghi âm câu trả lời phần Nói của bạn.',
  ko: 'Bandstep은 말하기 답변을 녹음하기 위해 마이크를 사용합니다.',
  ja: 'Bandstepはスピーキングの解答を録音するためにマイクを使用します。',
  es: 'Bandstep usa el micrófono para grabar tus respuestas orales.',
};

const config: ExpoConfig = {
  name: 'Bandstep',
  slug: 'bandstep',
  scheme: 'bandstep',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    Object.entries(MICROPHONE_DESCRIPTIONS).map(([locale, description]) => [
      locale,
      { ios: { NSMicrophoneUsageDescription: description } },
    ]),
  ),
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
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_DESCRIPTIONS.en,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-localization',
      { supportedLocales: Object.keys(MICROPHONE_DESCRIPTIONS), supportsRTL: false },
    ],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 112, backgroundColor: BRAND_GREEN },
    ],
  ],
  extra: { apiUrl: process.env.BANDSTEP_API_URL },
};

/** expo-notifications adds the push entitlement, which local reminders do not need. */
const withoutPushEntitlement: ConfigPlugin = (baseConfig) =>
  withEntitlementsPlist(baseConfig, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/** Android's default of 6 MB is for all users of a phone. Once it is full, no draft can be saved. */
const withLargerAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return modConfig;
  });

export default withLargerAsyncStorage(withoutPushEntitlement(config));
