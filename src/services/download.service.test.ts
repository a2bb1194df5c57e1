import { buildDrill, buildListeningDrill } from '@test/factories/drills';
import { createNetworkError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';

const AUDIO_PATH = '/content/audio/listening-hall.m4a';
const AUDIO_ROUTE = `GET ${AUDIO_PATH}`;

const listeningDrill = buildListeningDrill();
let phone: FakePhone;
let downloads;

beforeEach(async () => {
  phone = new FakePhone();
  phone.api.setResponse('GET /drills/listening-hall', listeningDrill);
  phone.api.setResponse('GET /drills/reading-bees', buildDrill());
  phone.api.setResponse(AUDIO_ROUTE, 'audio');
  await phone.signIn();
  ({ downloads } = phone.userServices);
});

function listDownloadedIds() {
  return phone.userServices.stores.downloads.getState().drills.map(({ id }) => id);
}

function listFilePaths() {
  return [...phone.fileStorage.files.keys()];
}

async function fetchAudioFiles(fileCount) {
  for (let index = 0; index < fileCount; index += 1) {
    await downloads.fetchAudio(AUDIO_PATH, `${index}.m4a`);
  }
}

describe('downloads', () => {
  test('a download stores the drill and its audio', async () => {
    await downloads.downloadDrills([listeningDrill]);

    expect(listDownloadedIds()).toEqual(['listening-hall']);
    expect(listFilePaths()).toEqual(['student-1/listening-hall.m4a']);
  });

  test('a transfer reports the bytes received', async () => {
    phone.api.setResponse(AUDIO_ROUTE, () => new Promise(() => {}));
    const downloadFile = jest.spyOn(phone.fileStorage, 'downloadFile');
    void downloads.downloadDrills([listeningDrill]);
    await advanceTime(0);

    downloadFile.mock.lastCall[1].onProgress(120_000);

    expect(downloads.transfers.getState()).toEqual({
      'listening-hall': { status: 'downloading', byteCount: 120_000 },
    });
  });

  test('a drill whose audio fails is marked failed, and the next one still downloads', async () => {
    phone.api.setResponse(AUDIO_ROUTE, () => Promise.reject(createNetworkError()));

    await downloads.downloadDrills([listeningDrill, buildDrill()]);

    expect(downloads.transfers.getState()['listening-hall'].status).toBe('failed');
    expect(listDownloadedIds()).toEqual(['reading-bees']);
  });

  test('cancelling drops the current drill and the waiting ones', async () => {
    phone.api.setResponse(AUDIO_ROUTE, () =>
      downloads.cancelDownloads(['listening-hall', 'reading-bees']),
    );

    await downloads.downloadDrills([listeningDrill, buildDrill()]);

    expect(listDownloadedIds()).toEqual([]);
    expect(downloads.transfers.getState()).toEqual({});
  });

  test('a current download is not requested again', async () => {
    await downloads.downloadDrills([listeningDrill]);
    await downloads.downloadDrills([listeningDrill]);

    expect(phone.api.getRequests('GET /drills/listening-hall')).toHaveLength(1);
  });

  test("updating an outdated download deletes the old version's audio", async () => {
    await downloads.downloadDrills([listeningDrill]);
    const newDrill = buildListeningDrill({ versionId: 'version-2' });
    newDrill.group.audio.fileName = 'new.m4a';
    phone.api.setResponse('GET /drills/listening-hall', newDrill);
    phone.api.setResponse('GET /content/audio/new.m4a', 'audio');

    await downloads.downloadDrills([newDrill]);

    expect(listFilePaths()).toEqual(['student-1/new.m4a']);
  });

  test('removing a download deletes its audio', async () => {
    await downloads.downloadDrills([listeningDrill]);

    await downloads.removeDownloads(['listening-hall']);

    expect(listDownloadedIds()).toEqual([]);
    expect(listFilePaths()).toEqual([]);
  });
});

describe('audio fetched for playback', () => {
  test('a 13th file evicts the least recently used', async () => {
    await fetchAudioFiles(13);

    expect(listFilePaths()).toHaveLength(12);
    expect(listFilePaths()).not.toContain('student-1/0.m4a');
  });

  test('concurrent fetches share one transfer', async () => {
    await Promise.all([fetchAudioFiles(1), fetchAudioFiles(1)]);

    expect(phone.api.getRequests(AUDIO_ROUTE)).toHaveLength(1);
  });

  test("signing out deletes it but keeps a download's audio", async () => {
    await downloads.downloadDrills([listeningDrill]);
    await fetchAudioFiles(2);

    await phone.services.session.signOut();

    expect(listFilePaths()).toEqual(['student-1/listening-hall.m4a']);
  });

  test('playing an unsent recording does not make it evictable', async () => {
    await phone.userServices.files.importFile('file:///cache/take.m4a', 'take.m4a');
    await downloads.fetchAudio('/recordings/recording-1/audio', 'take.m4a');

    await phone.services.session.signOut();

    expect(listFilePaths()).toEqual(['student-1/take.m4a']);
  });
});
