import { screen } from '@testing-library/react-native';

import { buildAttempt, buildAttemptSummary, buildListeningAttempt } from '@test/factories/attempts';
import { buildDrill, buildListeningDrill, buildMission } from '@test/factories/drills';
import { buildMentor } from '@test/factories/users';
import { fakeAudio } from '@test/fake-audio';
import { advanceTime, type FakePhone } from '@test/fake-phone';
import { pressButton, pressElement } from '@test/interactions';
import { createPracticePhone, submitReadingDrill } from '@test/practice-phone';

let phone: FakePhone;

beforeEach(async () => {
  phone = await createPracticePhone();
});

async function openResult(attempt = buildAttempt()) {
  phone.api.setResponse('GET /attempts/attempt-1', attempt);
  await phone.openApp('results/attempt-1');
  await screen.findByText('All questions');
}

/** The API counts a drill as done once it has received an attempt at it. */
function serveMission(drills) {
  const isDone = ({ id }) =>
    phone.api.getRequests('POST /attempts').some(({ body }) => body.drillId === id);
  phone.api.setResponse('GET /missions', () => [
    buildMission({ drills: drills.map((drill) => ({ ...drill, isDone: isDone(drill) })) }),
  ]);
}

test('results follow a submit without a request for the attempt', async () => {
  await phone.openApp('drills/reading-bees');

  await submitReadingDrill();

  expect(await screen.findByLabelText('1 of 2 correct')).toBeOnTheScreen();
  expect(phone.api.getRequests().filter(({ route }) => route.includes('/attempts/'))).toEqual([]);
});

test('a mistake shows both answers, the evidence, the explanation and the tip', async () => {
  await openResult();

  expect(screen.getByLabelText('Wrong. You: Not Given')).toBeOnTheScreen();
  expect(screen.getByLabelText('Right answer. False')).toBeOnTheScreen();
  expect(
    screen.getByText('rooftop colonies often out-produce those on farmland'),
  ).toBeOnTheScreen();
  expect(screen.getByText('The passage says the opposite.')).toBeOnTheScreen();
  expect(screen.getByText(/^Choose False or No only if/)).toBeOnTheScreen();
});

test('a right answer is listed only under All questions', async () => {
  await openResult();
  expect(screen.queryByText('You: parks')).toBeNull();

  await pressElement('radio', 'All questions');

  expect(screen.getByText('You: parks')).toBeOnTheScreen();
});

test('a typed item shows only its main accepted answer', async () => {
  await openResult(buildListeningAttempt());

  expect(screen.getByLabelText(/^Right answer/)).toHaveAccessibleName('Right answer. 4.30 pm');
});

test("Replay plays the evidence's seconds and stops", async () => {
  await openResult(buildListeningAttempt());

  await pressButton('Replay 1:04–1:09');
  await advanceTime(8_000);

  expect(fakeAudio.players.at(-1)).toMatchObject({ currentTime: 69, playing: false });
});

test('a Listening result has the transcript', async () => {
  await openResult(buildListeningAttempt());

  await pressElement('radio', 'Transcript');

  expect(screen.getByText('1:04 · Clerk')).toBeOnTheScreen();
});

test("a mentor sees a student's results with no action but Back", async () => {
  await phone.services.session.signOut();
  await advanceTime(0);
  phone.api.user = buildMentor();
  await phone.signIn();

  await openResult();

  expect(screen.getByText('Student: Not Given')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('a history row opens its results', async () => {
  phone.api.setResponse('GET /attempts', { items: [buildAttemptSummary()], nextCursor: null });
  phone.api.setResponse('GET /attempts/attempt-1', buildAttempt());
  await phone.openApp('history');

  await pressButton(/^Urban beekeeping/);

  expect(await screen.findByText('Mistakes · 1')).toBeOnTheScreen();
});

test("Next drill opens the mission's next drill", async () => {
  serveMission([buildDrill(), buildListeningDrill()]);
  await phone.openApp('missions/mission-1');
  await pressButton('Start drill');
  await submitReadingDrill();

  await pressButton('Next drill');

  expect(await screen.findByRole('heading', { name: 'Detail and Spelling' })).toBeOnTheScreen();
});

test("a mission's last drill leads to its completion screen", async () => {
  serveMission([buildDrill()]);
  await phone.openApp('missions/mission-1');
  await pressButton('Start drill');
  await submitReadingDrill();

  await pressButton('Finish mission');

  expect(await screen.findByRole('heading', { name: 'Mission complete' })).toBeOnTheScreen();
});
