import type { BandChange } from '@/api';
import { Badge } from '@/components/ui';
import { formatBandChange, isReliableGain } from '@/domain/bands';

interface BandChangeBadgeProps {
  change: Pick<BandChange, 'delta' | 'isReliable'> | null;
}

/** Highlights a reliable gain, and shows any other change in grey. Renders nothing for no change. */
export function BandChangeBadge({ change }: BandChangeBadgeProps) {
  if (!change?.delta) return null;
  const label = formatBandChange(change.delta);
  if (isReliableGain(change)) return <Badge icon="trending-up" label={label} />;
  return <Badge tone="muted" label={label} />;
}
