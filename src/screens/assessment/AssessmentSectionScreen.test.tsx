import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectHasUnsentAnswers } from '@/store/assessment-answers.store';
import { setAppState } from '@test/app-state';
import { ASSESSMENT_PATH, AssessmentPhone, skipTime, startGroup } from '@test/assessment-phone';
import { buildGroupRun } from '@test/factories/assessments';
import { buildConsents } from '@test/factories/consents';
import {
  buildEssayGroup,
  buildGroup,
  buildListeningGroup,
  buildSpeakingGroup,
} from '@test/factories/content';
import { createApiError, createNetworkError } from '@test/fake-api';
import { fakeAudio } from '@test/fake-audio';
import { advanceTime } from '@test/fake-phone';
import { pressButton, recordTake, typeEssay } from '@test/interactions';

/** Advances a second at a time, because React applies the updates of one act call together. */
async function advanceSeconds(seconds: number) {
  for (let count = 0; count < seconds; count += 1) await advanceTime(1_000);
}

async function relaunchAfter(phone: AssessmentPhone, durationMs: number) {
  await phone.killApp();
  skipTime(durationMs);
  await phone.openFirstSection();
}

describe('the timer', () => {
  test("is corrected for a phone's clock that is an hour fast", async () => {
    const phone = new AssessmentPhone([buildGroup()]);
    phone.serverClockOffsetMs = -3_600_000;

    await phone.startFirstGroup();

    expect(screen.getByRole('timer')).toHaveAccessibleName('5:00 left');
  });

  test('keeps running in the background', async () => {
    await startGroup(buildGroup());

    await setAppState('background');
    skipTime(120_000);
    await setAppState('active');
    await advanceTime(250);

    expect(screen.getByRole('timer')).toHaveAccessibleName('3:00 left');
  });

  test('does not start if the audio cannot be downloaded', async () => {
    const phone = new AssessmentPhone([buildListeningGroup()]);
    phone.api.setResponse('GET /content/audio/listening-hall.m4a', () =>
      Promise.reject(createNetworkError()),
    );
    await phone.signIn();
    await phone.openFirstSection();

    await pressButton('Start the timer');

    expect(await screen.findByText(/We cannot reach the server/)).toBeOnTheScreen();
    expect(phone.getRequestBodies('/start')).toHaveLength(0);
  });

  test('of an essay cannot start before the consent offer is answered', async () => {
    const phone = new AssessmentPhone([buildEssayGroup()]);
    phone.api.setResponse('GET /consents', buildConsents());
    await phone.signIn();

    await phone.openFirstSection();

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
    expect(screen.queryByText('Start the timer')).toBeNull();
  });

  test('makes leaving ask for confirmation', async () => {
    await startGroup(buildGroup());

    await pressButton('Close');
    expect(screen.getByText(/the timer keeps running/)).toBeOnTheScreen();
    await pressButton('Leave');

    expect(screen.getByText('A timed part is still open')).toBeOnTheScreen();
  });
});

describe('at the deadline', () => {
  test('the answers so far are kept', async () => {
    const phone = await startGroup(buildGroup());
    fireEvent.changeText(screen.getByLabelText('Question 2'), 'parks');

    skipTime(300_000);
    await advanceSeconds(4);

    expect(screen.getByText(/^Time ran out/)).toBeOnTheScreen();
    expect(phone.getRequestBodies('/answer')).toEqual([
      { answers: { 'reading-bees.q1': [], 'reading-bees.q2': ['parks'] } },
    ]);
  });

  test('a recording in progress is saved and uploaded', async () => {
    const phone = await startGroup(buildSpeakingGroup());
    skipTime(295_000);
    await pressButton('Start recording');

    await advanceSeconds(10);

    expect(phone.getRequestBodies('PUT /recordings')).toEqual(['file:///cache/take-1.m4a']);
    expect(phone.getRequestBodies('/answer')).toEqual([{ recordingId: expect.any(String) }]);
  });
});

describe('after the app is killed', () => {
  test('an essay of 200 words resumes offline with the time that is left', async () => {
    const phone = await startGroup(buildEssayGroup());
    await advanceSeconds(2);
    await phone.setOnline(false);
    await typeEssay('word '.repeat(200));

    await relaunchAfter(phone, 58_000);

    expect(await screen.findByText('200 / 250 words')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveAccessibleName('4:00 left');
  });

  test('a group whose deadline has passed is over, and its answers are sent', async () => {
    const phone = await startGroup(buildEssayGroup());
    await typeEssay('I agree.');

    await relaunchAfter(phone, 600_000);

    expect(await screen.findByText(/^Time ran out/)).toBeOnTheScreen();
    expect(phone.getRequestBodies('/answer')).toEqual([{ text: 'I agree.' }]);
  });

  test('audio resumes from its saved position, and the timer has kept running', async () => {
    const phone = await startGroup(buildListeningGroup());
    await pressButton('Play');
    await advanceSeconds(10);

    await relaunchAfter(phone, 60_000);

    expect(await screen.findByText('0:10 / 2:00')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveAccessibleName('3:50 left');
    expect(fakeAudio.players.at(-1)).toMatchObject({ playing: true, currentTime: 10 });
  });

  test('audio that has not started extends no deadline', async () => {
    const phone = await startGroup(buildListeningGroup());

    await relaunchAfter(phone, 300_000);

    expect(await screen.findByText(/^Time ran out/)).toBeOnTheScreen();
  });

  test('audio that had ended cannot be played again', async () => {
    fakeAudio.durationSeconds = 3;
    const phone = await startGroup(buildListeningGroup());
    await pressButton('Play');
    await advanceSeconds(4);

    await relaunchAfter(phone, 5_000);

    expect(await screen.findByRole('button', { name: 'Play' })).toBeDisabled();
    expect(fakeAudio.players.at(-1).playing).toBe(false);
  });
});

describe('audio', () => {
  test('starts by itself after 20 seconds, which extend no deadline', async () => {
    const phone = await startGroup(buildListeningGroup());

    await advanceSeconds(26);

    expect(screen.getByText('0:06 / 2:00')).toBeOnTheScreen();
    expect(phone.getRequestBodies('/extend')).toEqual([]);
  });

  test('that a call interrupts extends the deadline by at most 30 minutes', async () => {
    await startGroup(buildListeningGroup());
    await pressButton('Play');
    await advanceSeconds(5);

    act(() => fakeAudio.players.at(-1).pause());
    skipTime(35 * 60_000);

    expect(await screen.findByText(/^Time ran out/)).toBeOnTheScreen();
  });

  test.each([
    ['during playback', 0],
    ['after a call', 100_000],
  ])('that the student leaves %s resumes without the time away', async (_name, callDurationMs) => {
    await startGroup(buildListeningGroup());
    await pressButton('Play');
    await advanceSeconds(10);
    skipTime(callDurationMs);

    await pressButton('Close');
    await pressButton('Leave');
    skipTime(60_000);
    await pressButton('Continue Listening');

    expect(screen.getByRole('timer')).toHaveAccessibleName('3:50 left');
    expect(fakeAudio.players.at(-1)).toMatchObject({ playing: true, currentTime: 10 });
  });

  test('that a call interrupts extends the deadline by the length of the call', async () => {
    const phone = await startGroup(buildListeningGroup());
    await pressButton('Play');
    await advanceSeconds(5);

    act(() => fakeAudio.players.at(-1).pause());
    await advanceTime(400_000);
    await pressButton('Play');
    await advanceSeconds(5);

    expect(phone.getRequestBodies('/extend')).toEqual([{ interruptionSeconds: 400 }]);
    expect(screen.getByRole('timer')).toHaveAccessibleName('4:50 left');
  });
});

test('backgrounding during a recording extends the deadline by the time away', async () => {
  const phone = await startGroup(buildSpeakingGroup());
  await pressButton('Start recording');
  await advanceSeconds(5);

  await setAppState('background');
  skipTime(90_000);
  await setAppState('active');
  await advanceSeconds(4);

  expect(phone.getRequestBodies('/extend')).toEqual([{ interruptionSeconds: 90 }]);
});

describe('answers', () => {
  test('given offline are unsent until the phone reconnects', async () => {
    const phone = await startGroup(buildEssayGroup());
    const store = phone.userServices.stores.assessmentAnswers;
    await phone.setOnline(false);
    await typeEssay('I agree.');
    await advanceSeconds(4);
    expect(selectHasUnsentAnswers(store.getState())).toBe(true);

    await phone.setOnline(true);

    expect(selectHasUnsentAnswers(store.getState())).toBe(false);
  });

  test('are sent again after a server error', async () => {
    const phone = await startGroup(buildEssayGroup());
    const saveAnswer = jest.fn().mockRejectedValueOnce(createApiError(503, 'server_error'));
    phone.api.setResponse(`PATCH ${ASSESSMENT_PATH}/groups/writing-traffic/answer`, saveAnswer);

    await typeEssay('I agree.');
    await advanceTime(30_000);

    expect(phone.getRequestBodies('/answer')).toEqual([{ text: 'I agree.' }, { text: 'I agree.' }]);
  });

  test('of a new session are not overwritten by an upload of the previous one', async () => {
    const phone = await startGroup(buildSpeakingGroup());
    let finishUpload;
    jest
      .spyOn(phone.fileStorage, 'uploadFile')
      .mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
    await recordTake(5_000);
    await advanceSeconds(4);
    await act(() => phone.services.session.signOut());
    await phone.signIn();
    await pressButton('Continue Speaking');
    await recordTake(8_000, 'Record again');

    finishUpload({ status: 200, body: '' });
    await advanceTime(0);
    await relaunchAfter(phone, 0);

    expect(await screen.findByText('0:00 / 0:08')).toBeOnTheScreen();
  });

  test('saved from another phone are shown', async () => {
    const phone = new AssessmentPhone([buildEssayGroup()]);
    Object.assign(phone.assessment.sections[0].groups[0], {
      status: 'in_progress',
      run: buildGroupRun(Date.now(), { text: 'I agree.' }),
    });
    await phone.signIn();

    await phone.openFirstSection();

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('I agree.');
  });
});
