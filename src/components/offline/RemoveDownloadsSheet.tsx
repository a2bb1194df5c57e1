import { useMutation } from '@tanstack/react-query';

import type { DrillSummary } from '@/api';
import { ConfirmSheet, ErrorNotice } from '@/components/ui';
import { useI18n } from '@/contexts/I18nContext';
import { useUserServices } from '@/contexts/ServicesContext';
import { formatByteSize, sumByteSizes } from '@/domain/downloads';

interface RemoveDownloadsSheetProps {
  drills: DrillSummary[];
  onClose: () => void;
}

export function RemoveDownloadsSheet({ drills, onClose }: RemoveDownloadsSheetProps) {
  const { t, language } = useI18n();
  const { downloads } = useUserServices();
  const removal = useMutation({
    mutationFn: () => downloads.removeDownloads(drills.map(({ id }) => id)),
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('offline.remove.title', { count: drills.length })}
      message={t('offline.remove.message', {
        size: formatByteSize(sumByteSizes(drills), language),
      })}
      confirmLabel={t('offline.remove.confirm')}
      isConfirming={removal.isPending}
      onConfirm={removal.mutate}
      onClose={onClose}
    >
      <ErrorNotice error={removal.error} />
    </ConfirmSheet>
  );
}
