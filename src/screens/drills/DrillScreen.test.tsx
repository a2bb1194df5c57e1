import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttempt, buildEssayAttempt } from '@test/factories/attempts';
import { buildConsents } from '@test/factories/consents';
import { buildGroup, buildItem, buildListeningGroup } from '@test/factories/content';
import { createApiError } from '@test/fake-api';
import { fakeAudio } from '@test/fake-audio';
import { advanceTime, type FakePhone } from '@test/fake-phone';
import { pressButton, pressElement, recordTake, typeEssay } from '@test/interactions';
import { createPracticePhone, submitReadingDrill } from '@test/practice-phone';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createPracticePhone();
});

function findEssayField() {
  return screen.findByPlaceholderText('Write here, in English');
}

function listSentBodies(route = 'POST /attempts') {
  return phone.api.getRequests(route).map(({ body }) => body);
}

function rejectRequests(route, code) {
  phone.api.setResponse(route, () => Promise.reject(createApiError(422, code)));
}

describe('drafts', () => {
  test('an app killed 200 words into an essay restores all of them', async () => {
    const essay = 'word '.repeat(200);
    await phone.openApp('drills/writing-traffic');
    await typeEssay(essay);
    await phone.killApp();

    await phone.openApp('drills/writing-traffic');

    expect(await findEssayField()).toHaveDisplayValue(essay);
  });

  test("a recording plays and uploads after the document directory's path changes", async () => {
    phone.api.setResponse('POST /attempts', () => new Promise(() => {}));
    await phone.openApp('drills/speaking-skill');
    await recordTake(3_000);
    const { recording } =
      phone.userServices.stores.drafts.getState().draftsByKey['drill:speaking-skill'];
    phone.api.setResponse(`PUT /recordings/${recording.id}`, {});
    await phone.killApp();
    phone.fileStorage.documentDirectory = 'file:///moved';

    await phone.openApp('drills/speaking-skill');
    await pressButton('Play');
    await pressButton('Submit');

    expect(fakeAudio.players.at(-1).source).toBe(`file:///moved/student-1/${recording.fileName}`);
    expect(listSentBodies()).toMatchObject([{ recordingId: recording.id }]);
  });

  test('closing a drill keeps its answers and marks it as in progress', async () => {
    await phone.openApp('drills');
    await pressButton(/^Urban beekeeping/);
    await pressElement('radio', /Not Given/);

    await pressButton('Close');
    await pressButton(/In progress/);

    expect(await screen.findByRole('radio', { name: /Not Given/ })).toBeChecked();
  });

  test('a recording in progress when the session expires is kept', async () => {
    await phone.openApp('drills/speaking-skill');
    await pressButton('Start recording');
    await advanceTime(9_000);

    phone.api.revokeSessions();
    phone.userServices.profile.refreshProfile();
    await screen.findByText('Your session has expired. Sign in again.');
    await phone.signIn();

    expect(await screen.findByText('0:00 / 0:09')).toBeOnTheScreen();
  });

  test('a double tap on Submit sends one attempt', async () => {
    await phone.openApp('drills/writing-traffic');
    await typeEssay('Cities need buses.');
    const submitButton = screen.getByRole('button', { name: 'Submit' });

    fireEvent.press(submitButton);
    fireEvent.press(submitButton);
    await advanceTime(100);

    expect(listSentBodies()).toHaveLength(1);
  });

  test('submitting deletes the draft', async () => {
    await phone.openApp('drills/reading-bees');

    await submitReadingDrill();

    expect(phone.userServices.stores.drafts.getState().draftsByKey).toEqual({});
  });
});

describe('essays', () => {
  test('a student who has not decided sees the consent offer first', async () => {
    phone.api.setResponse('GET /consents', buildConsents());
    await phone.userServices.consents.refreshConsents();

    await phone.openApp('drills/writing-traffic');

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  test.each([
    [0, 'Your answer is empty. Write at least one word before you send it.'],
    [2_001, 'The limit is 2,000 words. Remove 1 word to send your answer.'],
  ])('an essay of %i words gets a message and is not sent', async (wordCount, expectedMessage) => {
    await phone.openApp('drills/writing-traffic');
    await typeEssay('word '.repeat(wordCount));

    await pressButton('Submit');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listSentBodies()).toEqual([]);
  });

  test('a rewrite starts from the old essay and names it', async () => {
    phone.api.setResponse('GET /attempts/attempt-1', buildEssayAttempt());
    await phone.openApp('drills/writing-traffic?rewriteOfId=attempt-1');

    await pressButton('Submit');

    expect(listSentBodies()).toMatchObject([
      { text: 'Charging drivers is a good thing.', rewriteOfId: 'attempt-1' },
    ]);
  });

  test('a queued essay shows as saved, then opens its feedback when it uploads', async () => {
    phone.api.setResponse('POST /attempts', ({ body }) => buildEssayAttempt({ id: body.id }));
    await phone.openApp('drills/writing-traffic');
    await typeEssay('Cities need buses.');
    await phone.setOnline(false);
    await pressButton('Submit');
    expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();

    await phone.setOnline(true);

    expect(await screen.findByRole('heading', { name: 'Feedback' })).toBeOnTheScreen();
  });
});

describe('rejected attempts', () => {
  async function submitRejectedEssay() {
    rejectRequests('POST /attempts', 'essay_too_long');
    await phone.openApp('drills/writing-traffic');
    await typeEssay('First version.');
    await pressButton('Submit');
  }

  test.each([
    ['recording_empty', 'The recording is empty. Record your answer again.'],
    [
      'recording_undecodable',
      'The recording is damaged and cannot be played. Record your answer again.',
    ],
    ['recording_too_long', 'The recording is longer than 3 minutes. Record a shorter answer.'],
  ])('%s shows its message and keeps the recording', async (code, expectedMessage) => {
    jest
      .spyOn(phone.fileStorage, 'uploadFile')
      .mockResolvedValue({ status: 422, body: JSON.stringify({ code }) });
    await phone.openApp('drills/speaking-skill');
    await recordTake(3_000);

    await pressButton('Submit');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(phone.fileStorage.files.size).toBe(1);
  });

  test('a rejected essay can be edited and sent again', async () => {
    await submitRejectedEssay();
    phone.api.setResponse('POST /attempts', ({ body }) => buildEssayAttempt({ id: body.id }));
    await pressButton('Edit and send again');
    expect(await findEssayField()).toHaveDisplayValue('First version.');

    await typeEssay('Second version.');
    await pressButton('Submit');

    expect(listSentBodies().at(-1).text).toBe('Second version.');
    expect(phone.userServices.stores.uploadQueue.getState().attempts).toEqual([]);
  });

  test('a mismatched rewrite is explained, then sent as a separate attempt', async () => {
    rejectRequests('POST /attempts', 'rewrite_mismatch');
    phone.api.setResponse('GET /attempts/attempt-1', buildEssayAttempt());
    await phone.openApp('drills/writing-traffic?rewriteOfId=attempt-1');
    await pressButton('Submit');
    expect(await screen.findByText(/cannot be compared with your earlier/)).toBeOnTheScreen();

    await pressButton('Edit and send again');
    await pressButton('Submit');

    expect(listSentBodies().map((body) => body.rewriteOfId)).toEqual(['attempt-1', undefined]);
  });

  test('a rejected essay can be deleted from the upload queue', async () => {
    await submitRejectedEssay();
    await phone.killApp();
    await phone.openApp('drills');
    await pressButton(/1 needs your attention/);

    await pressButton('Delete attempt');
    await pressButton('Delete');

    expect(await screen.findByText('Everything is uploaded')).toBeOnTheScreen();
  });

  test('signing out warns about an attempt that is still in the queue', async () => {
    await submitRejectedEssay();
    await phone.killApp();
    await phone.openApp('menu');

    await pressButton('Sign out');

    expect(screen.getByText(/Some of your work has not been sent/)).toBeOnTheScreen();
  });
});

describe('Review your mistakes', () => {
  const SCHEDULED_ROUTE = 'POST /scheduled-items/attempts';

  async function openScheduledItems(groups) {
    phone.api.setResponse('GET /scheduled-items', {
      dueItemCount: groups.length,
      groups: groups.map((group) => ({ drillId: group.id, versionId: 'version-1', group })),
    });
    phone.api.setResponse(SCHEDULED_ROUTE, ({ body }) =>
      buildAttempt({ id: body.id, kind: 'scheduled_items' }),
    );
    await phone.openApp('mistakes');
  }

  test('a blank answer is confirmed, then sent as skipped', async () => {
    await openScheduledItems([buildGroup({ items: [buildItem()] })]);
    await pressButton('Submit');

    await pressButton('Finish anyway');

    expect(listSentBodies(SCHEDULED_ROUTE)).toMatchObject([{ answers: { 'reading-bees.q1': [] } }]);
  });

  test('offline, it continues with the group that has no queued answer', async () => {
    await openScheduledItems([buildGroup({ items: [buildItem()] }), buildListeningGroup()]);
    await pressElement('radio', /False/);
    await phone.setOnline(false);
    await pressButton('Submit');

    await pressButton('Keep reviewing');

    expect(await screen.findByText('Booking a hall')).toBeOnTheScreen();
  });

  test('with nothing due it says so', async () => {
    await openScheduledItems([]);

    expect(await screen.findByText('Nothing to review today')).toBeOnTheScreen();
  });
});
