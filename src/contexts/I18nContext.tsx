import { createContext, type PropsWithChildren, use, useMemo } from 'react';

import type { Language } from '@/api';
import { createDateFormatter, type FormatDate } from '@/lib/date-format';
import { createTranslator, findErrorKey, type Translate } from '@/lib/i18n';
import { getErrorCode } from '@/lib/request-error';

export interface I18n {
  language: Language;
  t: Translate;
  formatDate: FormatDate;
  /** Returns the message to show for a failed request. */
  describeError: (error: unknown) => string;
}

function createI18n(language: Language): I18n {
  const t = createTranslator(language);
  return {
    language,
    t,
    formatDate: createDateFormatter(language),
    describeError: (error) => t(findErrorKey(getErrorCode(error))),
  };
}

const I18nContext = createContext(createI18n('en'));

/** Sets the language of its children. A report nests one for its own language switch. */
export function I18nProvider({ language, children }: PropsWithChildren<{ language: Language }>) {
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  return use(I18nContext);
}
