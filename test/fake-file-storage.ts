import type { FileStorage } from '@/lib/adapters/file-storage';

import type { FakeApi } from './fake-api';

/** A file's content is a string: the body that it was downloaded from, or its import's source URI. */
export class FakeFileStorage implements FileStorage {
  documentDirectory = 'file:///documents';
  readonly files = new Map<string, string>();

  constructor(private readonly api: FakeApi) {}

  hasFile = async (path) => this.files.has(path);

  getFileUri = async (path) => `${this.documentDirectory}/${path}`;

  async deleteFile(path) {
    this.files.delete(path);
  }

  async importFile(sourceUri, path) {
    this.files.set(path, sourceUri);
  }

  async downloadFile(path, request) {
    const response = await this.sendRequest({ ...request, method: 'GET' });
    if (response.status === 200) this.files.set(path, response.body);
    return response;
  }

  async uploadFile(path, request) {
    if (!this.files.has(path)) throw new Error(`No file is stored at ${path}.`);
    return this.sendRequest({
      ...request,
      method: 'PUT',
      data: JSON.stringify(this.files.get(path)),
    });
  }

  private async sendRequest(config) {
    try {
      return { status: 200, body: (await this.api.sendRequest(config)).data };
    } catch (error) {
      if (!error.response) throw error;
      return { status: error.response.status, body: JSON.stringify(error.response.data) };
    }
  }
}
