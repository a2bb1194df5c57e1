import { useQuery } from '@tanstack/react-query';

import { getDrillOptions, listDrillsOptions } from '@/api';
import { buildOfflineCatalogue } from '@/domain/drill-catalogue';
import { isQueryStalled } from '@/lib/query-fallback';

import { useDownloadedDrills, useOutdatedDrills } from './useDownloads';

/** Falls back to the downloaded drills when the catalogue is neither cached nor reachable. */
export function useDrillCatalogue() {
  const query = useQuery(listDrillsOptions());
  const downloadedDrills = useDownloadedDrills();
  const needsFallback = !query.data && isQueryStalled(query) && downloadedDrills.length > 0;
  return { ...query, data: needsFallback ? buildOfflineCatalogue(downloadedDrills) : query.data };
}

/** Uses a current download without a request, and an outdated one if the server is unreachable. */
export function useDrill(drillId: string) {
  const download = useDownloadedDrills().find(({ id }) => id === drillId);
  const isOutdated = useOutdatedDrills().some(({ id }) => id === drillId);
  const query = useQuery({
    ...getDrillOptions({ path: { drill_id: drillId } }),
    enabled: !download || isOutdated,
  });
  if (!download) return query;
  if (!isOutdated || isQueryStalled(query)) return { ...query, data: download, error: null };
  // The cached response can be as old as the download.
  return query.isFetching ? { ...query, data: undefined } : query;
}
