import { useNavigation } from '@react-navigation/native';

import type { ReportSummary } from '@/api';
import { IconTile, ListRow, type ListRowProps } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { formatBand } from '@/domain/bands';
import { joinCaption } from '@/domain/captions';

interface ReportRowProps extends Pick<ListRowProps, 'onPress' | 'trailing'> {
  report: ReportSummary;
}

/** Opens the report, unless onPress is given. */
export function ReportRow({ report, onPress, trailing }: ReportRowProps) {
  const { t, formatDate } = useI18n();
  const navigation = useNavigation();
  const band = t('common.band', { band: formatBand(report.overallBand) });
  const openReport = () => navigation.navigate('Report', { assessmentId: report.assessmentId });

  return (
    <ListRow
      leading={<IconTile icon="stats-chart" />}
      title={t(`report.titles.${report.kind}`)}
      subtitle={joinCaption(formatDate(report.submittedAt, 'long'), band)}
      trailing={trailing}
      onPress={onPress ?? openReport}
    />
  );
}
