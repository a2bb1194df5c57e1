import type { Language } from '@/api';
import { CardList, ChoiceRow } from '@/components/ui';
import { LANGUAGE_CODES, LANGUAGES } from '@/constants/languages';
import { useI18n } from '@/contexts/I18nContext';

/** The six languages, with the current one checked. */
export function LanguageList({ onSelect }: { onSelect: (language: Language) => void }) {
  const { t, language } = useI18n();
  return (
    <CardList role="radiogroup" aria-label={t('account.language.title')}>
      {LANGUAGE_CODES.map((code) => (
        <ChoiceRow
          key={code}
          title={LANGUAGES[code].nativeName}
          subtitle={code === 'en' ? undefined : LANGUAGES[code].englishName}
          isChecked={code === language}
          onPress={() => onSelect(code)}
        />
      ))}
    </CardList>
  );
}
