import type { ProgressListener } from './file.service';
import type { UserScope } from './scopes';

const MAX_FILE_COUNT = 12;

/**
 * Keeps the MAX_FILE_COUNT most recently used audio files until the session ends. It never deletes
 * the audio of a downloaded drill.
 */
export class AudioCache {
  private readonly pendingFetches = new Map<string, Promise<void>>();

  constructor(private readonly scope: UserScope) {
    scope.signal.addEventListener('abort', () => void this.trimCache(0).catch(console.warn));
  }

  /** Resolves when fileName is on the phone. Concurrent callers share one transfer. */
  fetchFile(apiPath: string, fileName: string, onProgress?: ProgressListener): Promise<void> {
    const pendingFetch =
      this.pendingFetches.get(fileName) ??
      this.storeFile(apiPath, fileName, onProgress).finally(() => {
        this.pendingFetches.delete(fileName);
      });
    this.pendingFetches.set(fileName, pendingFetch);
    return pendingFetch;
  }

  /** Deletes each of fileNames that no downloaded drill needs. */
  async evictFiles(fileNames: string[]): Promise<void> {
    const { files, stores } = this.scope;
    const { drills, cachedFileNames } = stores.downloads.getState();
    const unusedFileNames = fileNames.filter(
      (fileName) => !drills.some((drill) => drill.group.audio?.fileName === fileName),
    );
    await Promise.all([
      stores.downloads.saveState({
        cachedFileNames: cachedFileNames.filter((fileName) => !fileNames.includes(fileName)),
      }),
      ...unusedFileNames.map((fileName) => files.deleteFile(fileName)),
    ]);
  }

  private async storeFile(apiPath: string, fileName: string, onProgress?: ProgressListener) {
    const { files, stores } = this.scope;
    const isStored = await files.hasFile(fileName);
    // A file that the cache did not fetch, such as an unsent recording, must never be evicted.
    if (isStored && !stores.downloads.getState().cachedFileNames.includes(fileName)) return;

    // The name is saved before the transfer, so that a killed app leaves no untracked file.
    await stores.downloads.saveState(({ cachedFileNames }) => ({
      cachedFileNames: [...new Set([fileName, ...cachedFileNames])],
    }));
    await this.trimCache(MAX_FILE_COUNT);
    if (!isStored) await files.downloadFile(apiPath, fileName, onProgress);
  }

  private async trimCache(fileCount: number): Promise<void> {
    const excessFileNames = this.scope.stores.downloads.getState().cachedFileNames.slice(fileCount);
    if (excessFileNames.length > 0) await this.evictFiles(excessFileNames);
  }
}
