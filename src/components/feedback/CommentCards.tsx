import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AskMentorButton } from '@/components/chat/AskMentorButton';
import { AppText, Avatar, Card, IconTile } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { selectReview } from '@/domain/ratings';
import type { FeedbackDetail } from '@/hooks/useFeedback';

/** The mentor's comment and the AI's, each if there is one. */
export function CommentCards({ attempt, feedback }: FeedbackDetail) {
  const { t, formatDate } = useI18n();
  const review = selectReview(attempt.rating);
  const mentorName = review?.rater?.displayName ?? t('common.roles.mentor');
  const aiComment = feedback.aiRating?.comment ?? feedback.unratedComment;

  return (
    <>
      {review?.comment ? (
        <CommentCard
          leading={<Avatar name={mentorName} />}
          title={mentorName}
          subtitle={formatDate(review.ratedAt, 'long')}
          comment={review.comment}
        >
          <AskMentorButton quotedText={`${attempt.title}: ${review.comment}`} />
        </CommentCard>
      ) : null}
      {aiComment ? (
        <CommentCard
          leading={<IconTile icon="sparkles" tone="reading" />}
          title={t('feedback.aiComment')}
          comment={aiComment}
        />
      ) : null}
    </>
  );
}

interface CommentCardProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  comment: string;
}

function CommentCard({
  leading,
  title,
  subtitle,
  comment,
  children,
}: PropsWithChildren<CommentCardProps>) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        {leading}
        <View style={tw`flex-1`}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      <AppText selectable>{comment}</AppText>
      {children}
    </Card>
  );
}
