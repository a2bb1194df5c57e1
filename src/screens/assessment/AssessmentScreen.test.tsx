import { act, screen } from '@testing-library/react-native';

import { ASSESSMENT_PATH, AssessmentPhone, skipTime } from '@test/assessment-phone';
import { buildEssayAttempt } from '@test/factories/attempts';
import { buildConsent, buildConsents } from '@test/factories/consents';
import { buildEssayGroup, buildGroup, buildSpeakingGroup } from '@test/factories/content';
import { buildCycle, buildReport } from '@test/factories/reports';
import { createApiError } from '@test/fake-api';
import { advanceTime } from '@test/fake-phone';
import { pressButton, recordTake, typeEssay } from '@test/interactions';

const SUBMIT_ROUTE = `POST ${ASSESSMENT_PATH}/submit`;

function createEssayPhone() {
  const phone = new AssessmentPhone([buildEssayGroup()]);
  phone.api.setResponse(SUBMIT_ROUTE, { status: 'scored', reopenedSkills: [] });
  phone.api.setResponse('GET /reports/assessment-1', buildReport());
  return phone;
}

async function finishEssay(phone: AssessmentPhone, text: string) {
  await phone.startFirstGroup();
  await typeEssay(text);
  for (const name of ['Finish this part', 'Finish anyway', 'Continue']) await pressButton(name);
}

describe('the remeasure', () => {
  test.each([
    ['locked', { state: 'practising' }, 'Opens in 4 days', 'Keep practising'],
    ['open', { state: 'remeasure_due' }, 'Open now', 'Begin the remeasure'],
    ['due', { state: 'remeasure_due', isMarkedDue: true }, 'Due now', 'Begin the remeasure'],
  ])('shows its %s state', async (_name, cycle, expectedText, expectedAction) => {
    const phone = new AssessmentPhone([buildGroup()]);
    phone.api.setResponse('GET /cycles/current', buildCycle(cycle));

    await phone.openOverview();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
  });

  test('lists its sections once it has begun', async () => {
    const phone = new AssessmentPhone([buildGroup()]);
    phone.api.setResponse('GET /cycles/current', buildCycle({ state: 'remeasure_due' }));
    phone.api.setResponse('POST /assessments', () => {
      phone.api.setResponse(
        'GET /cycles/current',
        buildCycle({ state: 'remeasuring', remeasureId: 'assessment-1' }),
      );
      return phone.assessment;
    });
    await phone.openOverview();

    await pressButton('Begin the remeasure');

    expect(await screen.findByText('2 questions · 5 min')).toBeOnTheScreen();
  });
});

describe('submitting', () => {
  test('replaces the screen with the report', async () => {
    await finishEssay(createEssayPhone(), 'I agree.');

    await pressButton('Submit and see report');

    expect(await screen.findByText('Band by skill')).toBeOnTheScreen();
    expect(screen.queryByText('Your report is ready', { includeHiddenElements: true })).toBeNull();
  });

  test('sends a pending withdrawal and unsent answers first', async () => {
    const phone = createEssayPhone();
    phone.api.setResponse('GET /consents', buildConsents({ granted: true }));
    phone.api.setResponse('PUT /consents/writing_ai', buildConsent({ granted: false }));
    await finishEssay(phone, 'I agree.');
    phone.api.isReachable = false;
    await act(() => phone.userServices.consents.withdrawConsent(buildConsent({ granted: true })));
    await advanceTime(0);
    phone.api.isReachable = true;

    await pressButton('Submit and see report');

    const writes = phone.api.getRequests().filter(({ route }) => !route.startsWith('GET'));
    expect(writes.slice(-4)).toMatchObject([
      { route: 'PUT /consents/writing_ai' },
      { body: { text: 'I agree.' } },
      { route: `POST ${ASSESSMENT_PATH}/groups/writing-traffic/finish` },
      { route: SUBMIT_ROUTE, body: { aiConsentSkills: ['S'] } },
    ]);
  });

  test('needs a connection', async () => {
    const phone = createEssayPhone();
    await finishEssay(phone, 'I agree.');

    await phone.setOnline(false);

    expect(screen.getByRole('button', { name: 'Submit and see report' })).toBeDisabled();
    expect(screen.getByText(/you need a connection/)).toBeOnTheScreen();
  });

  test('explains a reopened section and offers it again', async () => {
    const phone = createEssayPhone();
    phone.api.setResponse(SUBMIT_ROUTE, () => {
      phone.assessment.sections[0].groups[0].run = null;
      return { status: 'in_progress', reopenedSkills: ['W'] };
    });
    await finishEssay(phone, '');

    await pressButton('Submit and see report');

    expect(await screen.findByText(/^Writing had no answers/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start Writing' })).toBeOnTheScreen();
  });
});

describe('an essay that is too long at the deadline', () => {
  async function submitLongEssay() {
    const phone = createEssayPhone();
    const saveAnswer = jest.fn().mockRejectedValueOnce(createApiError(422, 'essay_too_long'));
    phone.api.setResponse(`PATCH ${ASSESSMENT_PATH}/groups/writing-traffic/answer`, saveAnswer);
    await phone.startFirstGroup();
    await typeEssay('word '.repeat(2_001));
    skipTime(300_000);
    await pressButton('Continue');
    await pressButton('Submit and see report');
    return phone;
  }

  test('stops the submission and shows the reason', async () => {
    const phone = await submitLongEssay();

    expect(await screen.findByText(/over the limit of 2,000 words/)).toBeOnTheScreen();
    expect(phone.api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  test('makes another submit ask before it deletes the essay', async () => {
    const phone = await submitLongEssay();

    await pressButton('Submit and see report');

    expect(screen.getByText('Submit without this answer?')).toBeOnTheScreen();
    expect(phone.api.getRequests(SUBMIT_ROUTE)).toEqual([]);
  });

  test('can be left out once the student confirms', async () => {
    const phone = await submitLongEssay();
    await pressButton('Submit and see report');

    await pressButton('Delete it and submit');

    expect(phone.api.getRequests(SUBMIT_ROUTE)).toHaveLength(1);
  });

  test('is kept whole, and is sent after it has been shortened', async () => {
    const phone = await submitLongEssay();

    await pressButton('Fix your answer');
    expect(await screen.findByText('2001 / 250 words')).toBeOnTheScreen();
    await typeEssay('I agree.');
    await advanceTime(4_000);

    expect(phone.getRequestBodies('/answer').at(-1)).toEqual({ text: 'I agree.' });
  });
});

test('a recording whose file is missing can be recorded again', async () => {
  const phone = new AssessmentPhone([buildSpeakingGroup()]);
  await phone.startFirstGroup();
  await phone.setOnline(false);
  await recordTake(35_000);
  await pressButton('Finish this part');
  await pressButton('Continue');

  phone.fileStorage.files.clear();
  await phone.setOnline(true);

  expect(screen.getByText(/The recording is no longer on this phone/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Fix your answer' })).toBeOnTheScreen();
});

test('the microphone check confirms that it heard the student', async () => {
  await new AssessmentPhone([buildSpeakingGroup()]).openOverview();
  await pressButton('Start Speaking');

  await recordTake(2_000, 'Check your microphone');

  expect(screen.getByText('Your microphone works.')).toBeOnTheScreen();
});

describe('a missing answer', () => {
  async function openMissingAnswer(group) {
    const phone = new AssessmentPhone([group]);
    phone.assessment.status = 'scored';
    await phone.signIn();
    await phone.openApp(`assessments/assessment-1/missing-answers/${group.skill}`);
    return phone;
  }

  test('uploads its recording and then supplies it', async () => {
    const phone = await openMissingAnswer(buildSpeakingGroup());
    phone.api.setResponse(
      `POST ${ASSESSMENT_PATH}/groups/speaking-skill/missing-answer`,
      buildEssayAttempt(),
    );
    await recordTake(5_000);

    await pressButton('Send my answer');

    expect(phone.getRequestBodies('PUT /recordings')).toEqual(['file:///cache/take-1.m4a']);
    expect(phone.getRequestBodies('/missing-answer')).toEqual([
      { recordingId: expect.any(String), hasAiConsent: false },
    ]);
  });

  test('keeps its draft after the app is killed', async () => {
    const phone = await openMissingAnswer(buildEssayGroup());
    await typeEssay('I agree.');

    await phone.killApp();
    await phone.openApp('assessments/assessment-1/missing-answers/W');

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('I agree.');
  });
});
