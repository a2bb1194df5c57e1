import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBandSummary,
  buildProgress,
  buildReportSummary,
  buildWeakPoint,
} from '@test/factories/reports';
import { buildMentor } from '@test/factories/users';
import { advanceTime, FakePhone } from '@test/fake-phone';

const NO_BANDS = { bands: null, history: [], bandSteps: [], weakPoints: [] };

function listReports({ query }) {
  return query.cursor
    ? { items: [buildReportSummary()], nextCursor: null }
    : { items: [buildReportSummary({ assessmentId: 'b', kind: 'remeasure' })], nextCursor: 'next' };
}

async function openProgress(overrides = {}, user = undefined, path = 'progress') {
  const phone = new FakePhone(user);
  phone.api.setResponse('GET /progress', buildProgress(overrides));
  phone.api.setResponse('GET /reports', listReports);
  phone.api.setResponse('GET /mentees/student-1', { displayName: 'Linh Tran' });
  await phone.signIn();
  await phone.openApp(path);
  await screen.findByText(/^Remeasure report|after the diagnostic/);
  return phone;
}

test("selecting a skill charts that skill's bands", async () => {
  const skills = [{ skill: 'W', band: 7, isLowerBound: true, source: 'provisional' }];
  const history = [
    { assessmentId: 'a', submittedAt: '2026-12-20T12:00:00', bands: buildBandSummary(5) },
    { assessmentId: 'b', submittedAt: '2027-01-06T12:00:00', bands: { overallBand: 6, skills } },
  ];
  await openProgress({ history });
  const chart = screen.getByLabelText('20 December: 5.0, 6 January: 6.0');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent.press(screen.getByRole('radio', { name: 'Writing' }));

  expect(screen.getByLabelText('20 December: 5.0, 6 January: 7.0+')).toBeOnTheScreen();
});

test("each skill's steps are merged into one range", async () => {
  const bandSteps = [
    { skill: 'W', fromBand: 5.5, toBand: 6 },
    { skill: 'L', fromBand: 6, toBand: 6.5 },
    { skill: 'W', fromBand: 6, toBand: 6.5 },
  ];

  await openProgress({ bandSteps });

  expect(screen.getByText('From 5.5 to 6.5')).toBeOnTheScreen();
  expect(screen.getByText('2 steps')).toBeOnTheScreen();
});

test('the hero names the first step', async () => {
  await openProgress({ bandSteps: [{ skill: 'W', fromBand: 5.5, toBand: 6 }] });

  expect(screen.getByText('Next: Writing 6.0')).toBeOnTheScreen();
});

test('with no step left, the target is reached', async () => {
  await openProgress({ bands: buildBandSummary(7), bandSteps: [] });

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
});

test('the guidance covers only the "must" criteria', async () => {
  const weakPoints = [
    buildWeakPoint('reading_inference'),
    buildWeakPoint('reading_main_ideas', { must: false }),
  ];

  await openProgress({ weakPoints });

  expect(screen.getByText(/^Advice on /)).toHaveTextContent('Advice on reading_inference.');
});

test('a frequent error type shows its count and its tip', async () => {
  await openProgress({ errorTypeCounts: [{ errorType: 'spelling', errorCount: 4 }] });

  expect(screen.getByText('4 times')).toBeOnTheScreen();
  expect(screen.getByText(/^One wrong letter loses the mark/)).toBeOnTheScreen();
});

test('older reports load on request', async () => {
  await openProgress();

  fireEvent.press(screen.getByText('Show more'));

  expect(await screen.findByText('Diagnostic report')).toBeOnTheScreen();
});

test('a past report opens from its row', async () => {
  const phone = await openProgress();

  fireEvent.press(screen.getByText('Remeasure report'));
  await advanceTime(0);

  expect(phone.api.getRequests('GET /reports/b')).toHaveLength(1);
});

test('a student with no bands is offered the diagnostic', async () => {
  await openProgress(NO_BANDS);

  expect(screen.getByRole('button', { name: 'Start diagnostic' })).toBeOnTheScreen();
});

test("a mentor sees a mentee's progress under the mentee's name", async () => {
  const phone = await openProgress({}, buildMentor(), 'progress?studentId=student-1');

  expect(await screen.findByText('Linh Tran')).toBeOnTheScreen();
  expect(phone.api.getRequests('GET /progress')[0].query.studentId).toBe('student-1');
});

test('a mentor is not offered the diagnostic of a mentee with no bands', async () => {
  await openProgress(NO_BANDS, buildMentor(), 'progress?studentId=student-1');

  expect(screen.getByText('No bands yet')).toBeOnTheScreen();
  expect(screen.queryByText('Start diagnostic')).toBeNull();
});
