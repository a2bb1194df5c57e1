import type { Drill, DrillSummary } from '@/api';

export interface Transfer {
  status: 'downloading' | 'failed';
  byteCount: number;
}

export type TransfersByDrillId = Record<string, Transfer | undefined>;

/** In order of precedence: a set of drills has the first status that any of them has. */
const DOWNLOAD_STATUSES = ['downloading', 'failed', 'missing', 'outdated', 'downloaded'] as const;

export type DownloadStatus = (typeof DOWNLOAD_STATUSES)[number];

/** Returns the combined status of drills, and the share of their bytes that is on the phone. */
export function summarizeDownload(
  drills: DrillSummary[],
  downloadedDrills: Drill[],
  transfers: TransfersByDrillId,
): { status: DownloadStatus; progress: number } {
  const statuses = drills.map(
    (drill) => transfers[drill.id]?.status ?? getStoredStatus(drill, downloadedDrills),
  );
  const storedDrills = drills.filter((_drill, index) => statuses[index] === 'downloaded');
  const receivedByteCount = drills.reduce(
    (sum, { id }) => sum + (transfers[id]?.byteCount ?? 0),
    0,
  );
  return {
    status: DOWNLOAD_STATUSES.find((status) => statuses.includes(status)) ?? 'downloaded',
    progress: (sumByteSizes(storedDrills) + receivedByteCount) / Math.max(sumByteSizes(drills), 1),
  };
}

export function getStoredStatus(drill: DrillSummary, downloadedDrills: Drill[]): DownloadStatus {
  const download = downloadedDrills.find(({ id }) => id === drill.id);
  if (!download) return 'missing';
  return download.versionId === drill.versionId ? 'downloaded' : 'outdated';
}

export function sumByteSizes(drills: DrillSummary[]): number {
  return drills.reduce((sum, drill) => sum + drill.downloadByteSize, 0);
}

/** Returns "12 KB" or "1.4 MB", with the decimal separator of locale. */
export function formatByteSize(byteCount: number, locale: string): string {
  const kilobytes = Math.ceil(byteCount / 1_000);
  if (kilobytes < 1_000) return `${kilobytes}\u00a0KB`;
  return `${(kilobytes / 1_000).toLocaleString(locale, { maximumFractionDigits: 1 })}\u00a0MB`;
}
