import { useNavigation } from '@react-navigation/native';

import type { AttemptSummary } from '@/api';
import { AppText, ListRow, SkillTile } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { formatBand } from '@/domain/bands';
import { joinCaption } from '@/domain/captions';

import { formatResult } from './result-label';

/** Opens the results of a keyed attempt, or the feedback on a productive one. */
export function AttemptRow({ attempt }: { attempt: AttemptSummary }) {
  const { t, formatDate } = useI18n();
  const navigation = useNavigation();
  const mark = formatMark(attempt);
  const subtitle = joinCaption(
    formatDate(attempt.createdAt, 'short'),
    t(`drills.attemptKinds.${attempt.kind}`),
    attempt.status !== 'done' && t('drills.awaitingFeedback'),
  );

  return (
    <ListRow
      aria-label={`${attempt.title}, ${subtitle}, ${formatResult(t, attempt)}`}
      leading={<SkillTile skill={attempt.skill} />}
      title={attempt.title}
      subtitle={subtitle}
      trailing={mark && <AppText variant="subheading">{mark}</AppText>}
      onPress={() =>
        navigation.navigate(attempt.isProductive ? 'Feedback' : 'DrillResult', {
          attemptId: attempt.id,
        })
      }
    />
  );
}

function formatMark({ score, maxScore, band }: AttemptSummary): string | undefined {
  if (score !== null) return `${score}/${maxScore}`;
  return band === null ? undefined : formatBand(band);
}
