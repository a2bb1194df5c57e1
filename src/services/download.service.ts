import { QueryObserver } from '@tanstack/react-query';
import { createStore } from 'zustand';

import { type Drill, type DrillSummary, getDrill, listMissionsOptions } from '@/api';
import { getContentAudioFile } from '@/domain/audio-files';
import { getStoredStatus, type Transfer, type TransfersByDrillId } from '@/domain/downloads';

import { AudioCache } from './audio-cache';
import type { UserScope } from './scopes';

/** Stores drills, their audio and their missions for offline use. */
export class DownloadService {
  readonly transfers = createStore<TransfersByDrillId>(() => ({}));
  private readonly controllersByDrillId = new Map<string, AbortController>();
  private readonly audioCache: AudioCache;

  constructor(private readonly scope: UserScope) {
    this.audioCache = new AudioCache(scope);
    const missionsObserver = new QueryObserver(scope.queryClient, {
      ...listMissionsOptions(),
      enabled: false,
      notifyOnChangeProps: ['data'],
    });
    const unsubscribe = missionsObserver.subscribe(() => {
      void this.saveDrills(scope.stores.downloads.getState().drills).catch(console.warn);
    });
    scope.signal.addEventListener('abort', () => {
      unsubscribe();
      this.cancelDownloads([...this.controllersByDrillId.keys()]);
    });
  }

  /** Fetches a file for playback. It is kept only while it is among the most recently used. */
  fetchAudio(...parameters: Parameters<AudioCache['fetchFile']>): Promise<void> {
    return this.audioCache.fetchFile(...parameters);
  }

  /** Downloads the missing and outdated ones among drills, in order. Failures go to transfers. */
  async downloadDrills(drills: DrillSummary[]): Promise<void> {
    const downloadedDrills = this.scope.stores.downloads.getState().drills;
    const requests = drills
      .filter((drill) => getStoredStatus(drill, downloadedDrills) !== 'downloaded')
      .filter((drill) => !this.controllersByDrillId.has(drill.id))
      .map((drill) => ({ drillId: drill.id, signal: this.startTransfer(drill.id) }));
    for (const { drillId, signal } of requests) {
      try {
        await this.downloadDrill(drillId, signal);
      } catch {
        if (!signal.aborted) this.endTransfer(drillId, { status: 'failed', byteCount: 0 });
      }
    }
  }

  cancelDownloads(drillIds: string[]): void {
    for (const drillId of drillIds) {
      this.controllersByDrillId.get(drillId)?.abort();
      this.endTransfer(drillId);
    }
  }

  removeDownloads(drillIds: string[]): Promise<void> {
    this.cancelDownloads(drillIds);
    return this.saveDrills(this.listDrillsExcept(drillIds));
  }

  private async downloadDrill(drillId: string, signal: AbortSignal): Promise<void> {
    const { data: drill } = await getDrill({ path: { drill_id: drillId }, signal });
    if (drill.group.audio) {
      // A player can share this transfer, so cancelling leaves it to finish into the cache.
      const { apiPath, fileName } = getContentAudioFile(drill.group.audio);
      await this.fetchAudio(apiPath, fileName, (byteCount) => {
        if (!signal.aborted) this.reportProgress(drillId, byteCount);
      });
    }
    if (signal.aborted) return;
    await this.saveDrills([...this.listDrillsExcept([drillId]), drill]);
    this.endTransfer(drillId);
  }

  /** Replaces the downloads with drills, and drops the missions and audio that they do not need. */
  private async saveDrills(drills: Drill[]): Promise<void> {
    const { queryClient, stores } = this.scope;
    const previousState = stores.downloads.getState();
    const currentMissions =
      queryClient.getQueryData(listMissionsOptions().queryKey) ?? previousState.missions;
    const missions = currentMissions.filter(({ drillIds }) =>
      drills.some((drill) => drillIds.includes(drill.id)),
    );
    await stores.downloads.saveState({ drills, missions });

    const releasedFileNames = previousState.drills
      .filter((drill) => !drills.includes(drill))
      .flatMap((drill) => drill.group.audio?.fileName ?? []);
    if (releasedFileNames.length > 0) await this.audioCache.evictFiles(releasedFileNames);
  }

  private listDrillsExcept(drillIds: string[]): Drill[] {
    return this.scope.stores.downloads.getState().drills.filter(({ id }) => !drillIds.includes(id));
  }

  private startTransfer(drillId: string): AbortSignal {
    const controller = new AbortController();
    this.controllersByDrillId.set(drillId, controller);
    this.reportProgress(drillId, 0);
    return controller.signal;
  }

  private reportProgress(drillId: string, byteCount: number): void {
    this.transfers.setState({ [drillId]: { status: 'downloading', byteCount } });
  }

  private endTransfer(drillId: string, failure?: Transfer): void {
    this.controllersByDrillId.delete(drillId);
    this.transfers.setState({ [drillId]: failure });
  }
}
