import { useEffect, useState } from 'react';

import { useUserServices } from '@/contexts/ServicesContext';
import type { AudioFileLocation } from '@/domain/audio-files';
import type { FileService } from '@/services/file.service';

export interface AudioFile {
  uri: string | null;
  error: unknown;
  retry: () => void;
}

type LoadResult = { fileName: string; uri?: string; error?: unknown };

// Two screens can share a temporary file while one replaces the other.
const referenceCounts = new Map<string, number>();

/** Returns a playable URI: of the file on the phone, or of a copy that is deleted on unmount. */
export function useAudioFile(location: AudioFileLocation | null): AudioFile {
  const { files } = useUserServices();
  const { apiPath, fileName } = location ?? {};
  const [result, setResult] = useState<LoadResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!apiPath || !fileName) return;
    let isCurrent = true;
    changeReferenceCount(fileName, 1);
    const loading = loadFileUri(files, { apiPath, fileName }).then(
      (uri) => isCurrent && setResult({ fileName, uri }),
      (error: unknown) => isCurrent && setResult({ fileName, error }),
    );
    return () => {
      isCurrent = false;
      void loading.then(() => releaseFile(files, fileName));
    };
  }, [files, apiPath, fileName, retryCount]);

  const currentResult = result?.fileName === fileName ? result : null;
  return {
    uri: currentResult?.uri ?? null,
    error: currentResult?.error ?? null,
    retry() {
      setResult(null);
      setRetryCount((count) => count + 1);
    },
  };
}

async function loadFileUri(files: FileService, { apiPath, fileName }: AudioFileLocation) {
  if (await files.hasFile(fileName)) return files.getFileUri(fileName);
  const temporaryName = getTemporaryName(fileName);
  if (!(await files.hasFile(temporaryName))) await files.downloadFile(apiPath, temporaryName);
  return files.getFileUri(temporaryName);
}

async function releaseFile(files: FileService, fileName: string): Promise<void> {
  if (changeReferenceCount(fileName, -1) === 0) await files.deleteFile(getTemporaryName(fileName));
}

function changeReferenceCount(fileName: string, change: number): number {
  const count = (referenceCounts.get(fileName) ?? 0) + change;
  referenceCounts.set(fileName, count);
  return count;
}

function getTemporaryName(fileName: string): string {
  return `temporary-${fileName}`;
}
