import { View } from 'react-native';

import type { ReviewDetail } from '@/api';
import { Badge, Notice, TextButton } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { formatBand } from '@/domain/bands';
import { getNextAttemptId } from '@/domain/review-content';

import { ReasonBadge } from './ReasonBadge';

interface ReviewSummaryProps {
  detail: ReviewDetail;
  onSkip: (nextAttemptId: string) => void;
}

/** The review reason, the target band and the Skip button. */
export function ReviewSummary({ detail, onSkip }: ReviewSummaryProps) {
  const { t, formatDate } = useI18n();
  const { tw } = useTheme();
  const { feedback, review, targetBand, position } = detail;
  const nextAttemptId = getNextAttemptId(position);

  return (
    <>
      <View style={tw`-mb-2 min-h-11 flex-row items-center gap-2`}>
        <View style={tw`flex-1 flex-row flex-wrap gap-1.5`}>
          {feedback.reviewReason && <ReasonBadge reason={feedback.reviewReason} />}
          <Badge tone="muted" label={t('reviews.target', { band: formatBand(targetBand) })} />
        </View>
        {nextAttemptId !== null && (
          <TextButton
            label={t('reviews.skip')}
            trailingIcon="chevron-forward"
            onPress={() => onSkip(nextAttemptId)}
          />
        )}
      </View>
      {review && (
        <Notice
          message={t('reviews.correctionNotice', { date: formatDate(review.ratedAt, 'long') })}
        />
      )}
    </>
  );
}
