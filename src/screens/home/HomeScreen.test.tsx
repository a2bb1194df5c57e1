import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttemptSummary } from '@test/factories/attempts';
import { buildTask } from '@test/factories/classroom';
import { buildDrillSummary, buildMission } from '@test/factories/drills';
import {
  buildCycle,
  buildHome,
  buildNewStudentHome,
  buildNextAction,
} from '@test/factories/reports';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { pressButton } from '@test/interactions';

async function openHome(home, phone = new FakePhone()) {
  phone.api.setResponse('GET /home', home);
  await phone.signIn();
  await phone.openApp();
  await screen.findByText('NEXT STEP');
  return phone;
}

async function restartApp(phone: FakePhone) {
  // The query cache is written once a second.
  await advanceTime(2_000);
  await phone.killApp();
  phone.api.setResponse('GET /me', () => new Promise(() => {}));
  phone.api.setResponse('GET /home', () => new Promise(() => {}));
  await phone.openApp();
}

beforeEach(() => jest.setSystemTime(new Date('2027-01-09T03:00:00Z')));

test('with a saved session, Home paints before any response arrives', async () => {
  const phone = await openHome(buildHome());

  await restartApp(phone);

  expect(screen.getByText('Cycle 1 · Practising')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start review' })).toBeOnTheScreen();
});

test.each([
  ['the diagnostic', buildNextAction({ kind: 'diagnostic' })],
  ['a task', buildNextAction({ kind: 'task', task: buildTask() })],
])('a new student is asked once to start when %s comes first', async (_name, nextAction) => {
  await openHome(buildNewStudentHome({ nextAction }));

  expect(screen.getAllByText('Start your diagnostic.')).toHaveLength(1);
});

test('a new student gets an explanation of the cycle instead of bands', async () => {
  await openHome(buildNewStudentHome());

  expect(screen.getByText('Your way to band 7.0')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Progress/ })).toBeNull();
});

test.each([
  ['Start task', 'GET /lessons/lesson-1', { kind: 'task', task: buildTask() }],
  ['Start drill', 'GET /drills/reading-bees', { kind: 'drill', drill: buildDrillSummary() }],
  ['Open mission', 'GET /missions', { kind: 'mission', mission: buildMission() }],
  ['Start review', 'GET /scheduled-items', { kind: 'scheduled_items' }],
  ['Start diagnostic', 'GET /cycles/current', { kind: 'diagnostic' }],
  ['Continue diagnostic', 'GET /cycles/current', { kind: 'diagnostic', assessmentId: 'a' }],
  ['Start remeasure', 'GET /cycles/current', { kind: 'remeasure' }],
  ['Continue remeasure', 'GET /cycles/current', { kind: 'remeasure', assessmentId: 'a' }],
])('"%s" opens the screen that sends %s', async (label, expectedRoute, action) => {
  const phone = await openHome(buildHome({ nextAction: buildNextAction(action) }));

  await pressButton(label);

  expect(phone.api.getRequests(expectedRoute)).not.toEqual([]);
});

test('tapping the hero outside its button also opens the action', async () => {
  const phone = await openHome(buildHome());

  fireEvent.press(screen.getByText('NEXT STEP'));
  await advanceTime(0);

  expect(phone.api.getRequests('GET /scheduled-items')).toHaveLength(1);
});

test.each([
  ['Remeasure in 1 day', { day: 6, daysUntilRemeasure: 1 }],
  ['Remeasure open', { state: 'remeasure_due' }],
  ['Remeasure due', { state: 'remeasure_due', isMarkedDue: true }],
  ['Remeasure in progress', { state: 'remeasuring' }],
])('the cycle card shows "%s"', async (expectedText, cycle) => {
  await openHome(buildHome({ cycle: buildCycle(cycle) }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['2027-03-15', 'Your test is in 9 weeks'],
  ['2027-01-29', 'Your test is in 20 days'],
  ['2027-01-10', 'Your test is tomorrow'],
  ['2027-01-09', 'Your test is today. Good luck!'],
  ['2027-01-08', 'Harbour Academy'],
])('the test date %s gives the subtitle "%s"', async (testDate, expectedText) => {
  await openHome(buildHome({ testDate }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the target-band summary opens Progress', async () => {
  const phone = await openHome(buildHome());

  await pressButton(/^Progress, Band 6\.0, target 7\.0, Listening 6\.0/);

  expect(phone.api.getRequests('GET /progress')).toHaveLength(1);
});

test.each(['scheduled_items', 'remeasure'])(
  'due mistakes show once when the next action is %s',
  async (kind) => {
    await openHome(buildHome({ nextAction: buildNextAction({ kind }), dueItemCount: 2 }));

    expect(screen.getAllByText('Review your mistakes')).toHaveLength(1);
  },
);

test('an open task shows its due date', async () => {
  await openHome(buildHome({ tasks: [buildTask({ dueDate: '2027-01-10' })] }));

  expect(screen.getByText(/^Due tomorrow/)).toBeOnTheScreen();
});

test('with no open task, Home says so', async () => {
  await openHome(buildHome({ tasks: [] }));

  expect(screen.getByText('No school tasks right now')).toBeOnTheScreen();
});

describe('the reminder invitation', () => {
  test('waits for the first report', async () => {
    await openHome(buildNewStudentHome());

    expect(screen.queryByText('Stay on track')).toBeNull();
  });

  test('schedules reminders when it is accepted', async () => {
    const phone = await openHome(buildHome());

    await pressButton('Turn on reminders');

    expect(phone.notificationScheduler.notifications).toMatchObject([{ path: '/assessment' }]);
    expect(screen.queryByText('Stay on track')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const phone = await openHome(buildHome());

    await pressButton('Not now');
    await restartApp(phone);

    expect(screen.queryByText('Stay on track')).toBeNull();
  });

  test('is not shown when the permission is denied', async () => {
    const phone = new FakePhone();
    phone.notificationScheduler.permission = 'denied';

    await openHome(buildHome(), phone);

    expect(screen.queryByText('Stay on track')).toBeNull();
  });
});

test('recent feedback lists only the reviewed answers of the last seven days', async () => {
  const phone = new FakePhone();
  const essay = { isProductive: true, score: null, band: 6 };
  const items = [
    { id: 'keyed', title: 'Answer A' },
    { ...essay, id: 'pending', title: 'Answer B', status: 'feedback_pending' as const },
    { ...essay, id: 'reviewed', title: 'Answer C' },
    { ...essay, id: 'old', title: 'Answer D', createdAt: '2027-01-02T02:00:00Z' },
  ].map(buildAttemptSummary);
  phone.api.setResponse('GET /attempts', { items, nextCursor: null });

  await openHome(buildHome(), phone);

  expect(await screen.findByText(/^Answer [A-D]$/)).toHaveTextContent('Answer C');
});
