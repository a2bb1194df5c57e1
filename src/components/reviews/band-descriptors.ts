import type { Criterion } from '@/api';
import type { Translate } from '@/lib/i18n';

type DescriptorScale = 'task' | 'cohesion' | 'fluency' | 'vocabulary' | 'grammar' | 'pronunciation';
type WholeBand = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

const SCALES: Partial<Record<Criterion, DescriptorScale>> = {
  writing_task_achievement: 'task',
  writing_coherence_and_cohesion: 'cohesion',
  writing_lexical_resource: 'vocabulary',
  writing_grammatical_range_and_accuracy: 'grammar',
  speaking_fluency_and_coherence: 'fluency',
  speaking_lexical_resource: 'vocabulary',
  speaking_grammatical_range_and_accuracy: 'grammar',
  speaking_pronunciation: 'pronunciation',
};

/** Returns Bandstep's own descriptor. Listening and Reading criteria have none. */
export function describeBand(t: Translate, criterion: Criterion, band: number): string | undefined {
  const scale = SCALES[criterion];
  if (!scale) return undefined;
  const wholeBand = Math.floor(band) as WholeBand;
  const descriptor =
    wholeBand === 1 || wholeBand === 2
      ? t(`reviews.descriptors.minimal.band${wholeBand}`)
      : t(`reviews.descriptors.${scale}.band${wholeBand}`);
  return band === wholeBand
    ? descriptor
    : t('reviews.bands.withHalf', { descriptor, band: wholeBand + 1 });
}
