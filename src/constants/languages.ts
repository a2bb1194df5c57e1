import type { Language } from '@/api';

interface LanguageDetails {
  nativeName: string;
  englishName: string;
  /** The BCP 47 tag for dates. */
  locale: string;
}

export const LANGUAGES: Record<Language, LanguageDetails> = {
  en: { nativeName: 'English', englishName: 'English', locale: 'en-GB' },
  zh: { nativeName: '简体中文', englishName: 'Simplified Chinese', locale: 'zh-CN' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese', locale: 'vi' },
  ko: { nativeName: '한국어', englishName: 'Korean', locale: 'ko' },
  ja: { nativeName: '日本語', englishName: 'Japanese', locale: 'ja' },
  es: { nativeName: 'Español', englishName: 'Spanish', locale: 'es' },
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];
