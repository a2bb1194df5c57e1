// Files are blobs in IndexedDB, so they survive a reload as a phone's files survive a restart.
import axios from 'axios';
import { del, get, set } from 'idb-keyval';

import type { FileStorage } from '@/lib/adapters/file-storage';

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`No file is stored at ${path}.`);
  return blob;
}

export const browserFileStorage: FileStorage = {
  hasFile: async (path) => (await get(path)) !== undefined,

  getFileUri: async (path) => URL.createObjectURL(await readBlob(path)),

  deleteFile: (path) => del(path),

  async importFile(sourceUri, path) {
    const response = await fetch(sourceUri);
    await set(path, await response.blob());
  },

  async downloadFile(path, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      validateStatus: null,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    if (status !== 200) return { status, body: await data.text() };
    await set(path, data);
    return { status, body: '' };
  },

  async uploadFile(path, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.putForm<string>(
      url,
      { file: await readBlob(path) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      },
    );
    return { status, body: data };
  },
};
