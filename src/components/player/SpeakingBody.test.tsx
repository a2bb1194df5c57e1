import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { setAppState } from '@test/app-state';
import { buildSpeakingGroup } from '@test/factories/content';
import { fakeAudio, requestRecordingPermissionsAsync } from '@test/fake-audio';
import { advanceTime } from '@test/fake-phone';
import { pressButton, recordTake } from '@test/interactions';
import { countRenders } from '@test/render-counts';
import { renderPlayer } from '@test/render-player';

function listFileContents(phone) {
  return [...phone.fileStorage.files.values()];
}

async function renderWhileRecording(durationMs: number) {
  const player = await renderPlayer(buildSpeakingGroup());
  await pressButton('Start recording');
  await advanceTime(durationMs);
  return player;
}

test('the preparation countdown ends by asking the student to speak', async () => {
  await renderPlayer(buildSpeakingGroup());
  await advanceTime(59_000);
  expect(screen.getByText('0:01')).toBeOnTheScreen();

  await advanceTime(1_000);

  expect(screen.getByText('Time to speak')).toBeOnTheScreen();
});

test('a take stops by itself at the speaking time', async () => {
  const { getLatestDraft } = await renderWhileRecording(125_000);

  expect(getLatestDraft().recording.durationSeconds).toBe(120);
});

test('the microphone is turned off after a take', async () => {
  await renderPlayer(buildSpeakingGroup());

  await recordTake(5_000);

  expect(fakeAudio.mode.allowsRecording).toBe(false);
});

test('a saved take plays back from the document directory', async () => {
  await renderPlayer(buildSpeakingGroup());
  await recordTake(5_000);

  await pressButton('Play');

  expect(fakeAudio.players[0]).toMatchObject({
    playing: true,
    source: expect.stringMatching(/^file:\/\/\/documents\//),
  });
});

test('a second take replaces the first only once it is saved', async () => {
  const { phone } = await renderPlayer(buildSpeakingGroup());
  await recordTake(5_000);

  await pressButton('Record again');
  await advanceTime(8_000);
  expect(listFileContents(phone)).toEqual(['file:///cache/take-1.m4a']);
  await pressButton('Stop recording');

  expect(listFileContents(phone)).toEqual(['file:///cache/take-2.m4a']);
});

test('an empty take shows a message and keeps the previous take', async () => {
  const { getLatestDraft } = await renderPlayer(buildSpeakingGroup());
  await recordTake(5_000);

  await recordTake(300, 'Record again');

  expect(screen.getByText(/too short to keep/)).toBeOnTheScreen();
  expect(getLatestDraft().recording.durationSeconds).toBe(5);
});

test('a silent take shows a warning', async () => {
  fakeAudio.inputDecibels = -160;
  await renderPlayer(buildSpeakingGroup());

  await recordTake(5_000);

  expect(screen.getByText(/We could not hear you/)).toBeOnTheScreen();
});

test('an unsent take survives the end of the session', async () => {
  const { phone } = await renderPlayer(buildSpeakingGroup());
  await recordTake(5_000);

  await phone.services.session.signOut();
  await advanceTime(0);

  expect(listFileContents(phone)).toEqual(['file:///cache/take-1.m4a']);
});

test.each([
  ['backgrounding the app', () => setAppState('background')],
  ['a phone call', () => fakeAudio.recorder.pause()],
])('%s keeps what was recorded and says so', async (_cause, interruptRecording) => {
  const { getLatestDraft } = await renderWhileRecording(9_000);

  await interruptRecording();
  await advanceTime(1_000);

  expect(getLatestDraft().recording.durationSeconds).toBe(9);
  expect(screen.getByText(/We kept what you had said/)).toBeOnTheScreen();
});

test('an interrupted take is saved without a finish event', async () => {
  fakeAudio.emitsFinishEvent = false;
  const { phone } = await renderWhileRecording(9_000);

  fakeAudio.recorder.pause();
  await advanceTime(2_000);

  expect(listFileContents(phone)).toEqual(['file:///cache/take-1.m4a']);
});

test('a take can be recorded after a failed start', async () => {
  fakeAudio.isMicrophoneBusy = true;
  const { getLatestDraft } = await renderWhileRecording(0);
  fakeAudio.isMicrophoneBusy = false;

  await recordTake(5_000);

  expect(getLatestDraft().recording.durationSeconds).toBe(5);
});

test('a granted permission is not requested again', async () => {
  await renderWhileRecording(1_000);

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('leaving removes the native player', async () => {
  await renderPlayer(buildSpeakingGroup());
  await recordTake(5_000);

  await pressButton('Close');

  expect(fakeAudio.players[0].isRemoved).toBe(true);
});

test('leaving during a take saves it first', async () => {
  const { getLatestDraft } = await renderWhileRecording(9_000);

  await pressButton('Close');

  expect(getLatestDraft().recording.durationSeconds).toBe(9);
  expect(screen.getByText('Previous screen')).toBeOnTheScreen();
});

test('a second of recording re-renders only the clock and the level meter', async () => {
  await renderWhileRecording(1_000);

  expect(await countRenders([() => advanceTime(1_000)])).toEqual({
    RecordingClock: 1,
    LevelMeter: 1,
  });
});

describe('with the microphone denied', () => {
  beforeEach(async () => {
    fakeAudio.permission = 'denied';
    await renderPlayer(buildSpeakingGroup());
  });

  test("the note opens the phone's settings", async () => {
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('the note disappears on returning with the permission granted', async () => {
    expect(screen.getByText(/cannot use your microphone/)).toBeOnTheScreen();
    fakeAudio.permission = 'granted';

    await setAppState('active');

    expect(screen.queryByText(/cannot use your microphone/)).toBeNull();
  });
});
