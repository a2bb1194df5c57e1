import { useEffect, useState } from 'react';

import { useUserServices } from '@/contexts/ServicesContext';
import type { AudioFileLocation } from '@/domain/audio-files';

export interface AudioFile {
  uri: string | null;
  error: unknown;
  retry: () => void;
}

type LoadResult = { fileName: string; uri?: string; error?: unknown };

/** Returns a playable URI for location, after downloading the file if the phone lacks it. */
export function useAudioFile(location: AudioFileLocation | null): AudioFile {
  const { downloads, files } = useUserServices();
  const { apiPath, fileName } = location ?? {};
  const [result, setResult] = useState<LoadResult | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!apiPath || !fileName) return;
    let isCurrent = true;
    const loadUri = async () => {
      await downloads.fetchAudio(apiPath, fileName);
      return files.getFileUri(fileName);
    };
    loadUri().then(
      (uri) => isCurrent && setResult({ fileName, uri }),
      (error: unknown) => isCurrent && setResult({ fileName, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [downloads, files, apiPath, fileName, retryCount]);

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
