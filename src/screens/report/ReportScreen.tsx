import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Language } from '@/api';
import { LanguageChip } from '@/components/account/LanguageSheet';
import { ReportContent } from '@/components/report/ReportContent';
import { ReportSkeleton } from '@/components/report/ReportSkeleton';
import { QueryBoundary, Screen, ScreenBody, ScreenHeader } from '@/components/ui';
import { I18nProvider, useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useReport } from '@/hooks/useReports';
import { createTranslator } from '@/lib/i18n';
import type { StackScreenProps } from '@/navigation/types';

export function ReportScreen({ route }: StackScreenProps<'Report'>) {
  const { colors } = useTheme();
  const uiLanguage = useI18n().language;
  const [requestedLanguage = uiLanguage, setRequestedLanguage] = useState<Language>();
  const reportQuery = useReport(route.params.assessmentId, requestedLanguage);

  // The labels follow the loaded report, so that they switch together with its explanations.
  const shownLanguage = reportQuery.data?.language ?? requestedLanguage;
  const t = createTranslator(shownLanguage);
  const isSwitching = shownLanguage !== requestedLanguage;
  const languageSwitch = (
    <>
      {isSwitching && reportQuery.isFetching && (
        <ActivityIndicator aria-label={t('report.switchingLanguage')} color={colors.primary} />
      )}
      <LanguageChip onSelect={setRequestedLanguage} />
    </>
  );

  return (
    <I18nProvider language={shownLanguage}>
      <Screen
        header={<ScreenHeader title={t('report.title')} trailing={languageSwitch} />}
        offlineMessage={isSwitching ? t('report.languageOffline') : undefined}
      >
        <QueryBoundary query={reportQuery} skeleton={<ReportSkeleton />}>
          {(report) => (
            <ScreenBody onRefresh={reportQuery.refetch}>
              <ReportContent report={report} />
            </ScreenBody>
          )}
        </QueryBoundary>
      </Screen>
    </I18nProvider>
  );
}
