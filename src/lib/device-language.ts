import { getLocales } from 'expo-localization';

import type { Language } from '@/api';
import { LANGUAGES } from '@/constants/languages';

/** Returns the first of the phone's languages that the app supports, or English. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find(isSupportedLanguage) ?? 'en';
}

function isSupportedLanguage(code: string | null): code is Language {
  return code !== null && code in LANGUAGES;
}
