import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { File, Paths, UploadType } from 'expo-file-system';

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

export interface TransferResponse {
  status: number;
  body: string;
}

/**
 * Every path is relative to the document directory, whose location changes when iOS updates the
 * app. A transfer resolves on every HTTP status, and rejects only when no response arrives.
 */
export interface FileStorage {
  hasFile(path: string): Promise<boolean>;
  /** Returns a URI for playback. It must not be stored. */
  getFileUri(path: string): Promise<string>;
  deleteFile(path: string): Promise<void>;
  /** Moves the file at sourceUri to path. */
  importFile(sourceUri: string, path: string): Promise<void>;
  /** Creates the file only if the whole of a 200 response arrives. */
  downloadFile(path: string, request: TransferRequest): Promise<TransferResponse>;
  /** Sends the file by PUT, as the multipart field "file". */
  uploadFile(path: string, request: TransferRequest): Promise<TransferResponse>;
}

function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveFile(source: File, path: string): Promise<void> {
  const destination = resolveFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

export const expoFileStorage: FileStorage = {
  hasFile: async (path) => resolveFile(path).exists,

  getFileUri: async (path) => resolveFile(path).uri,

  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },

  importFile: (sourceUri, path) => moveFile(new File(sourceUri), path),

  // File.downloadFileAsync does not expose the status, which the token refresh needs.
  async downloadFile(path, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    if (status !== 200) return { status, body: new TextDecoder().decode(data) };

    // The name is unique because two downloads of one path can overlap.
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.write(new Uint8Array(data));
    await moveFile(temporaryFile, path);
    return { status, body: '' };
  },

  uploadFile: (path, { url, headers, signal, onProgress }) =>
    resolveFile(path).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // An iOS background session waits for a connection instead of failing.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
};
