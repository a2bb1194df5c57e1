import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_DRAFT } from '@/domain/group-draft';
import { buildAttempt } from '@test/factories/attempts';
import { buildConsent, buildConsents } from '@test/factories/consents';
import { buildEssayGroup, buildSpeakingGroup } from '@test/factories/content';
import { buildStudent } from '@test/factories/users';
import { createApiError, createNetworkError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';

const ATTEMPT_ROUTE = 'POST /attempts';
const RECORDING_ROUTE = 'PUT /recordings/recording-1';
const WITHDRAWAL_ROUTE = 'PUT /consents/writing_ai';
const FIRST_RETRY_DELAY_MS = 1_000;

let phone: FakePhone;

const acceptAttempt = ({ body }) => buildAttempt({ id: body.id });

beforeEach(async () => {
  phone = new FakePhone();
  phone.api.setResponse(ATTEMPT_ROUTE, acceptAttempt);
  phone.api.setResponse(RECORDING_ROUTE, {});
  phone.api.setResponse('GET /consents', buildConsents({ granted: true }));
  phone.api.setResponse(WITHDRAWAL_ROUTE, ({ body }) => buildConsent({ granted: body.granted }));
  await phone.signIn();
  await advanceTime(0);
});

function enqueueDraft(group, draft) {
  const target = { kind: 'drill', drillId: group.id, versionId: 'version-1', group };
  return phone.userServices.uploadQueue.enqueueAttempt(target, { ...EMPTY_DRAFT, ...draft });
}

async function submitEssay(text = 'Cities need buses.') {
  const attemptId = await enqueueDraft(buildEssayGroup(), { text });
  await advanceTime(0);
  return attemptId;
}

async function submitRecording() {
  await phone.userServices.files.importFile('file:///cache/take.m4a', 'take.m4a');
  const recording = { id: 'recording-1', fileName: 'take.m4a', durationSeconds: 40 };
  await enqueueDraft(buildSpeakingGroup(), { recording });
  await advanceTime(0);
}

function failFirstRequest(route, error) {
  phone.api.setResponse(route, jest.fn(acceptAttempt).mockRejectedValueOnce(error));
}

function listQueuedAttempts() {
  return phone.userServices.stores.uploadQueue.getState().attempts;
}

function listSentValues(fieldName) {
  return phone.api.getRequests(ATTEMPT_ROUTE).map(({ body }) => body[fieldName]);
}

function listWriteRoutes() {
  return phone.api
    .getRequests()
    .map(({ route }) => route)
    .filter((route) => [ATTEMPT_ROUTE, RECORDING_ROUTE, WITHDRAWAL_ROUTE].includes(route));
}

describe('uploading', () => {
  test('attempts made offline survive a restart and upload in order', async () => {
    await phone.setOnline(false);
    for (const text of ['First', 'Second', 'Third']) await submitEssay(text);
    await phone.killApp();
    await phone.startServices();

    await phone.setOnline(true);

    expect(listSentValues('text')).toEqual(['First', 'Second', 'Third']);
    expect(listQueuedAttempts()).toEqual([]);
  });

  test('a recording uploads before its attempt and is then deleted', async () => {
    await submitRecording();

    expect(listWriteRoutes()).toEqual([RECORDING_ROUTE, ATTEMPT_ROUTE]);
    expect(phone.fileStorage.files.size).toBe(0);
  });

  test.each([408, 429, 503])('a %i is retried before any later attempt', async (status) => {
    failFirstRequest(ATTEMPT_ROUTE, createApiError(status, 'server_error'));

    await submitEssay('First');
    await submitEssay('Second');

    expect(listSentValues('text')).toEqual(['First', 'First', 'Second']);
  });

  test('retries come after 1, 2 and 4 seconds', async () => {
    phone.api.setResponse(ATTEMPT_ROUTE, () => Promise.reject(createNetworkError()));
    await submitEssay();

    await advanceTime(7_000);

    expect(listSentValues('id')).toHaveLength(4);
  });

  test('an uploaded recording is not sent again when its attempt is retried', async () => {
    failFirstRequest(ATTEMPT_ROUTE, createNetworkError());
    await submitRecording();

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(listWriteRoutes()).toEqual([RECORDING_ROUTE, ATTEMPT_ROUTE, ATTEMPT_ROUTE]);
  });
});

describe('faults', () => {
  test('a recording is sent again when the network drops mid-upload', async () => {
    failFirstRequest(RECORDING_ROUTE, createNetworkError());
    await submitRecording();

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(listWriteRoutes()).toEqual([RECORDING_ROUTE, RECORDING_ROUTE, ATTEMPT_ROUTE]);
  });

  test('an attempt whose response is lost is repeated with the same id', async () => {
    failFirstRequest(ATTEMPT_ROUTE, createNetworkError());
    const attemptId = await submitEssay();

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(listSentValues('id')).toEqual([attemptId, attemptId]);
    expect(listQueuedAttempts()).toEqual([]);
  });

  test('work queued when the session expires uploads after the next sign-in', async () => {
    phone.api.revokeSessions();
    await submitRecording();
    expect(phone.services.session.store.getState().status).toBe('signedOut');

    await phone.signIn();
    await advanceTime(0);

    expect(listSentValues('recordingId')).toEqual(['recording-1']);
  });

  test("another user neither sees nor sends the first user's queue", async () => {
    const switchUser = async (userId) => {
      await phone.services.session.signOut();
      await phone.setOnline(true);
      phone.api.user = buildStudent({ id: userId });
      await phone.signIn();
      await advanceTime(60_000);
    };
    await phone.setOnline(false);
    await submitRecording();

    await switchUser('student-2');
    expect(listQueuedAttempts()).toEqual([]);
    expect(listWriteRoutes()).toEqual([]);

    await switchUser('student-1');
    expect(listSentValues('recordingId')).toEqual(['recording-1']);
  });

  test('a rejected first attempt keeps its text and reason, and the other two upload', async () => {
    failFirstRequest(ATTEMPT_ROUTE, createApiError(422, 'essay_too_long'));
    await phone.setOnline(false);
    for (const text of ['First', 'Second', 'Third']) await submitEssay(text);

    await phone.setOnline(true);
    await advanceTime(60_000);

    expect(listSentValues('text')).toEqual(['First', 'Second', 'Third']);
    expect(listQueuedAttempts()).toMatchObject([
      { draft: { text: 'First' }, rejectionCode: 'essay_too_long' },
    ]);
  });

  test('a recording whose file is missing does not block later attempts', async () => {
    await phone.setOnline(false);
    await submitRecording();
    await submitEssay('Second');
    phone.fileStorage.files.clear();

    await phone.setOnline(true);

    expect(listSentValues('text')).toEqual(['Second']);
    expect(listQueuedAttempts()).toMatchObject([{ rejectionCode: 'recording_missing' }]);
  });

  test('a failed write of the queue keeps the draft and queues nothing', async () => {
    const { drafts } = phone.userServices.stores;
    const draftsByKey = { 'drill:writing-traffic': { ...EMPTY_DRAFT, text: 'First' } };
    await drafts.saveState({ draftsByKey });
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full.'));

    await expect(submitEssay('First')).rejects.toThrow('Disk full.');

    expect(drafts.getState()).toEqual({ draftsByKey });
    expect(listQueuedAttempts()).toEqual([]);
  });
});

describe('consent', () => {
  const withdrawConsent = (kind = 'writing_ai') =>
    phone.userServices.consents.withdrawConsent(buildConsent({ kind, granted: true }));

  test('an attempt carries the consent that held at submission', async () => {
    await submitEssay();

    expect(listSentValues('hasAiConsent')).toEqual([true]);
  });

  test('an offline withdrawal is sent first and clears the flag of a queued attempt', async () => {
    await phone.setOnline(false);
    await submitEssay();
    await withdrawConsent();

    await phone.setOnline(true);

    expect(listWriteRoutes()).toEqual([WITHDRAWAL_ROUTE, ATTEMPT_ROUTE]);
    expect(listSentValues('hasAiConsent')).toEqual([false]);
  });

  test("a withdrawal during a recording's upload clears the flag", async () => {
    phone.api.setResponse(RECORDING_ROUTE, () => withdrawConsent('speaking_ai'));

    await submitRecording();

    expect(listSentValues('hasAiConsent')).toEqual([false]);
  });

  test('consent granted after submission does not cover a queued attempt', async () => {
    await withdrawConsent();
    failFirstRequest(ATTEMPT_ROUTE, createNetworkError());
    await submitEssay();

    await phone.userServices.consents.grantConsent('writing_ai');
    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(listSentValues('hasAiConsent')).toEqual([false, false]);
  });
});
