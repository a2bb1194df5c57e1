import { I18n } from 'i18n-js';

import type { Language } from '@/api';
import { type TranslationKey, translations } from '@/locales';

export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

const LANGUAGES_WITHOUT_PLURALS: Language[] = ['zh', 'vi', 'ko', 'ja'];

const i18n = new I18n(translations);

for (const language of LANGUAGES_WITHOUT_PLURALS) {
  i18n.pluralization.register(language, () => ['other']);
}

export function createTranslator(language: Language): Translate {
  return (key, values) => i18n.t(key, { ...values, locale: language });
}

/** Returns the key of an API error code's message. Any namespace's `errors` can define it. */
export function findErrorKey(code: string): TranslationKey {
  const [namespace] =
    Object.entries(translations.en).find(
      ([, texts]) => 'errors' in texts && code in texts.errors,
    ) ?? [];
  return namespace ? (`${namespace}.errors.${code}` as TranslationKey) : 'common.errors.unknown';
}
