import type { Report } from '@/api';
import { formatBand, formatBandChange, isReliableGain } from '@/domain/bands';
import type { Translate } from '@/lib/i18n';

/** Praises a reliable gain. Any other change is stated as a number. */
export function formatReportHeadline(t: Translate, change: Report['change']): string {
  if (!change) return t('report.headline.first');
  if (change.delta === 0) return t('report.headline.unchanged');
  if (!isReliableGain(change)) {
    return t('report.headline.changed', { change: formatBandChange(change.delta) });
  }
  if (change.delta === 0.5) return t('report.headline.upHalf');
  if (change.delta === 1) return t('report.headline.upOne');
  return t('report.headline.upMore', { change: formatBand(change.delta) });
}
