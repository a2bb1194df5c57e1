import { ListRow, type ListRowProps, SkillTile } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { joinCaption } from '@/domain/captions';
import type { QueuedAttempt } from '@/store/upload-queue.store';

interface QueuedAttemptRowProps extends Pick<ListRowProps, 'trailing' | 'accessory'> {
  attempt: QueuedAttempt;
}

export function QueuedAttemptRow({ attempt, ...rowProps }: QueuedAttemptRowProps) {
  const { t, formatDate } = useI18n();
  const { target, queuedAt } = attempt;
  const time = `${formatDate(queuedAt, 'short')}, ${formatDate(queuedAt, 'time')}`;
  return (
    <ListRow
      leading={<SkillTile skill={target.group.skill} />}
      title={target.group.title}
      subtitle={joinCaption(t(`drills.attemptKinds.${target.kind}`), time)}
      {...rowProps}
    />
  );
}
