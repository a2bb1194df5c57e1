import { AxiosError } from 'axios';

import type { LocalRecording } from '@/domain/group-draft';
import type { TransferRequest, TransferResponse } from '@/lib/adapters/file-storage';
import { buildBearerHeader, type RequestAuthorizer } from '@/lib/http-client';
import { createResponseError } from '@/lib/request-error';

import type { DeviceAdapters } from './scopes';

const IDLE_TIMEOUT_MS = 30_000;

export type ProgressListener = (byteCount: number) => void;
type Transfer = (request: TransferRequest) => Promise<TransferResponse>;

/** One user's files, addressed by name. A failed transfer throws as a failed API call does. */
export class FileService {
  constructor(
    private readonly device: Pick<DeviceAdapters, 'apiUrl' | 'fileStorage'>,
    private readonly userId: string,
    private readonly authorizer: RequestAuthorizer,
  ) {}

  hasFile(fileName: string): Promise<boolean> {
    return this.device.fileStorage.hasFile(this.buildPath(fileName));
  }

  getFileUri(fileName: string): Promise<string> {
    return this.device.fileStorage.getFileUri(this.buildPath(fileName));
  }

  deleteFile(fileName: string): Promise<void> {
    return this.device.fileStorage.deleteFile(this.buildPath(fileName));
  }

  importFile(sourceUri: string, fileName: string): Promise<void> {
    return this.device.fileStorage.importFile(sourceUri, this.buildPath(fileName));
  }

  downloadFile(apiPath: string, fileName: string, onProgress?: ProgressListener): Promise<void> {
    const transfer: Transfer = (request) =>
      this.device.fileStorage.downloadFile(this.buildPath(fileName), request);
    return this.runTransfer(transfer, apiPath, onProgress);
  }

  /** A missing file fails permanently, with the code "recording_missing". */
  async uploadRecording({ id, fileName }: LocalRecording): Promise<void> {
    if (!(await this.hasFile(fileName))) {
      const message = `No file is named ${fileName}.`;
      throw createResponseError(422, { code: 'recording_missing', message, fieldErrors: {} });
    }
    const transfer: Transfer = (request) =>
      this.device.fileStorage.uploadFile(this.buildPath(fileName), request);
    await this.runTransfer(transfer, `/recordings/${id}`);
  }

  private buildPath(fileName: string): string {
    return `${this.userId}/${fileName}`;
  }

  private runTransfer(transfer: Transfer, apiPath: string, onProgress?: ProgressListener) {
    const url = this.device.apiUrl + apiPath;
    return this.authorizer.runAuthorized(async (accessToken) => {
      const request = { url, headers: buildBearerHeader(accessToken) };
      const { status, body } = await runWithIdleTimeout(transfer, request, onProgress);
      if (status >= 300) throw createResponseError(status, body);
    });
  }
}

/** Aborts a transfer that stops making progress. A slow one may take as long as it needs. */
async function runWithIdleTimeout(
  transfer: Transfer,
  request: Pick<TransferRequest, 'url' | 'headers'>,
  onProgress?: ProgressListener,
): Promise<TransferResponse> {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  let idleTimer = startTimer();
  try {
    return await transfer({
      ...request,
      signal: controller.signal,
      onProgress(byteCount) {
        clearTimeout(idleTimer);
        idleTimer = startTimer();
        onProgress?.(byteCount);
      },
    });
  } catch (error) {
    throw AxiosError.from(error, AxiosError.ERR_NETWORK);
  } finally {
    clearTimeout(idleTimer);
  }
}
