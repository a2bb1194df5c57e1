import { screen } from '@testing-library/react-native';

import { CRITERIA } from '@/domain/criteria';
import { buildReport, buildReportSection, buildWeakPoint } from '@test/factories/reports';
import { buildMentor } from '@test/factories/users';
import { FakePhone } from '@test/fake-phone';
import { pressText } from '@test/interactions';

const ROUTE = 'GET /reports/assessment-1';
const MISSING_ESSAY_SECTION = buildReportSection('W', {
  capReason: 'missing_answer',
  missingAnswerAssessmentId: 'assessment-0',
});

async function openReport(overrides = {}, user = undefined) {
  const phone = new FakePhone(user);
  phone.api.setResponse(ROUTE, ({ query }) => buildReport({ language: query.lang, ...overrides }));
  await phone.signIn();
  await phone.openApp('reports/assessment-1');
  await screen.findByText('Band by skill');
  return phone;
}

async function selectSpanish() {
  await pressText('English');
  await pressText('Español');
}

test.each([
  ['Your starting point', null],
  ['Up half a band', { delta: 0.5, isComparable: true, isReliable: true }],
  ['Up 1.5 bands', { delta: 1.5, isComparable: true, isReliable: true }],
  ['+0.5 since last time', { delta: 0.5, isComparable: true, isReliable: false }],
  ['−1.0 since last time', { delta: -1, isComparable: true, isReliable: true }],
  ['Holding steady', { delta: 0, isComparable: true, isReliable: false }],
])('the headline is "%s" for the change %j', async (expectedHeadline, change) => {
  await openReport({ change });

  expect(screen.getByText(expectedHeadline)).toBeOnTheScreen();
});

test.each([
  [{ likelyRange: { low: 5.5, high: 6.5 } }, 'Likely 5.5–6.5'],
  [{ band: 7, isLowerBound: true }, '7.0+'],
  [{ source: 'mentor', carriedFrom: '2026-12-20T12:00:00' }, 'Mentor rated · From 20 Dec'],
  [{ change: { delta: 0.5, isComparable: true, isReliable: false } }, /can be chance/],
  [{ change: { delta: 2, isComparable: false, isReliable: false } }, /only a guide/],
  [{ capReason: 'short_essay' }, /under half the minimum length/],
])('a section with %j shows %s', async (overrides, expectedText) => {
  await openReport({ sections: [buildReportSection('W', overrides)] });

  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

test('a repeated form is disclosed', async () => {
  await openReport({ isFormRepeated: true });

  expect(screen.getByText(/seen these questions before/)).toBeOnTheScreen();
});

test('all 16 criteria show their descriptions', async () => {
  await openReport();

  expect(screen.getAllByText(/^Description of /)).toHaveLength(16);
});

test('a criterion expands to its explanation', async () => {
  await openReport();

  await pressText('Inference');

  expect(screen.getByText('Advice on reading_inference.')).toBeOnTheScreen();
});

describe('with 16 weak points', () => {
  const weakPoints = Object.keys(CRITERIA).map((criterion) => buildWeakPoint(criterion));

  test('five are listed and three of them are expanded', async () => {
    await openReport({ weakPoints });

    expect(screen.getAllByText('must')).toHaveLength(5);
    expect(screen.getAllByText(/^Advice on /)).toHaveLength(3);
  });

  test('the rest show on request', async () => {
    await openReport({ weakPoints });

    await pressText('Show 11 more');

    expect(screen.getAllByText('must')).toHaveLength(16);
  });
});

test('with no weak point, the next step is a drill', async () => {
  await openReport({ weakPoints: [] });

  expect(screen.getByText(/^No weak points/)).toBeOnTheScreen();
  expect(screen.getByText('Choose a drill')).toBeOnTheScreen();
});

test.each([
  ['Practise this', 'GET /drills/recommended-drill', {}],
  ['See my missions', 'GET /missions', {}],
  ['Write the essay', 'GET /assessments/assessment-0', { sections: [MISSING_ESSAY_SECTION] }],
  [
    'Your recording',
    'GET /attempts/a/feedback',
    { sections: [buildReportSection('S', { attemptId: 'a' })] },
  ],
])('"%s" opens the screen that sends %s', async (label, expectedRoute, overrides) => {
  const phone = await openReport(overrides);

  await pressText(label);

  expect(phone.api.getRequests(expectedRoute)).not.toEqual([]);
});

test("a mentor sees the student's name and none of the student's actions", async () => {
  await openReport({ sections: [MISSING_ESSAY_SECTION] }, buildMentor());

  expect(screen.getByText('Linh Tran')).toBeOnTheScreen();
  expect(screen.queryByText(/Practise this|Write the essay|See my missions/)).toBeNull();
});

describe('the language switch', () => {
  test('translates the report and leaves the UI language', async () => {
    const phone = await openReport();

    await selectSpanish();

    expect(await screen.findByText('Banda por destreza')).toBeOnTheScreen();
    expect(phone.services.preferences.getState().language).toBe('en');
  });

  test('keeps the report on screen while the translation loads', async () => {
    const phone = await openReport();
    phone.api.setResponse(ROUTE, () => new Promise(() => {}));

    await selectSpanish();

    expect(screen.getByLabelText('Changing language')).toBeOnTheScreen();
    expect(screen.getByText('Band by skill')).toBeOnTheScreen();
  });

  test('keeps the report and offers Retry when the translation fails', async () => {
    const phone = await openReport();
    phone.api.isReachable = false;

    await selectSpanish();

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
    expect(screen.getByText('Band by skill')).toBeOnTheScreen();
  });

  test('waits for a connection when the phone is offline', async () => {
    const phone = await openReport();
    await phone.setOnline(false);

    await selectSpanish();
    expect(screen.getByText(/language will change when you are connected/)).toBeOnTheScreen();
    await phone.setOnline(true);

    expect(await screen.findByText('Banda por destreza')).toBeOnTheScreen();
  });
});
