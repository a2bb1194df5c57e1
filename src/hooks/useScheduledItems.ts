import { useQuery } from '@tanstack/react-query';

import { listScheduledItemsOptions } from '@/api';
import { removeAnsweredGroups } from '@/domain/local-progress';
import { isQueryStalled } from '@/lib/query-fallback';

import { useQueuedTargets } from './useUploadQueue';

/** Returns the due items that have no queued answer. A stale batch is used only as a fallback. */
export function useScheduledItems() {
  const query = useQuery(listScheduledItemsOptions());
  const queuedTargets = useQueuedTargets();
  const batch = query.isFetching && !isQueryStalled(query) ? undefined : query.data;
  return { ...query, data: batch && removeAnsweredGroups(batch, queuedTargets) };
}
