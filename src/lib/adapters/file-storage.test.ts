import axios from 'axios';
import { File, Paths, UploadType } from 'expo-file-system';

import { expoFileStorage } from './file-storage';

// jest-expo runs expo-file-system on the package's own in-memory mock of its native module.
const PATH = 'student-1/audio.m4a';

function buildRequest() {
  return {
    url: 'https://api.test/audio',
    headers: { Authorization: 'Bearer token' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
}

function stubResponse(status, text) {
  axios.defaults.adapter = jest.fn(async (config) => {
    config.onDownloadProgress({ loaded: text.length });
    return { status, data: new TextEncoder().encode(text), headers: {}, config };
  });
}

async function importText(text) {
  const source = new File(Paths.cache, 'recording.m4a');
  source.write(text);
  await expoFileStorage.importFile(source.uri, PATH);
}

async function readStoredText() {
  return new File(await expoFileStorage.getFileUri(PATH)).text();
}

beforeEach(() => {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
});

test("importing moves a file into a user's new directory", async () => {
  await importText('recording');

  expect(await readStoredText()).toBe('recording');
  expect(Paths.cache.list()).toEqual([]);
});

test('importing replaces an existing file', async () => {
  await importText('first');

  await importText('second');

  expect(await readStoredText()).toBe('second');
});

test('deleting a file twice removes it without an error', async () => {
  await importText('recording');

  await expoFileStorage.deleteFile(PATH);
  await expoFileStorage.deleteFile(PATH);

  expect(await expoFileStorage.hasFile(PATH)).toBe(false);
});

test('a download sends the token, reports progress and stores the body', async () => {
  stubResponse(200, 'audio');
  const request = buildRequest();

  await expoFileStorage.downloadFile(PATH, request);

  expect(axios.defaults.adapter.mock.lastCall[0].headers.Authorization).toBe('Bearer token');
  expect(request.onProgress).toHaveBeenCalledWith(5);
  expect(await readStoredText()).toBe('audio');
});

test('two overlapping downloads of one path both succeed', async () => {
  stubResponse(200, 'audio');
  // The native move runs on another thread, so both downloads write before either moves.
  const moveSpy = jest.spyOn(File.prototype, 'move').mockImplementation(async function (...args) {
    await new Promise((resolve) => setTimeout(resolve));
    this.moveSync(...args);
  });

  const downloads = Promise.allSettled([
    expoFileStorage.downloadFile(PATH, buildRequest()),
    expoFileStorage.downloadFile(PATH, buildRequest()),
  ]);
  await jest.runAllTimersAsync();
  moveSpy.mockRestore();

  expect(await downloads).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

test('a refused download returns its status and body, and stores nothing', async () => {
  stubResponse(401, '{"code":"session_expired"}');

  const response = await expoFileStorage.downloadFile(PATH, buildRequest());

  expect(response).toEqual({ status: 401, body: '{"code":"session_expired"}' });
  expect(await expoFileStorage.hasFile(PATH)).toBe(false);
});

test('an upload is a foreground multipart PUT of the stored file', async () => {
  const uploadSpy = jest.spyOn(File.prototype, 'upload');
  await importText('recording');

  await expoFileStorage.uploadFile(PATH, buildRequest());

  expect(await uploadSpy.mock.contexts[0].text()).toBe('recording');
  expect(uploadSpy).toHaveBeenCalledWith(
    'https://api.test/audio',
    expect.objectContaining({
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
      headers: { Authorization: 'Bearer token' },
    }),
  );
});

test('an upload reports the sent byte count', async () => {
  const request = buildRequest();
  await importText('recording');

  await expoFileStorage.uploadFile(PATH, request);

  expect(request.onProgress).toHaveBeenLastCalledWith(9);
});

test('an aborted upload rejects', async () => {
  const controller = new AbortController();
  controller.abort();
  await importText('recording');

  const upload = expoFileStorage.uploadFile(PATH, { ...buildRequest(), signal: controller.signal });

  await expect(upload).rejects.toThrow('aborted');
});
