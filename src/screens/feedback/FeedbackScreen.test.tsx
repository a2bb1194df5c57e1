import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEssayAttempt } from '@test/factories/attempts';
import { buildEssayGroup } from '@test/factories/content';
import { buildDrill } from '@test/factories/drills';
import {
  buildAiRating,
  buildAnnotation,
  buildCriterionBands,
  buildEssayAnalysis,
  buildFeedback,
  buildRating,
  buildRecordingAnalysis,
  buildRecordingAttempt,
} from '@test/factories/feedback';
import { buildHome } from '@test/factories/reports';
import { buildMentor, buildStudent } from '@test/factories/users';
import { fakeAudio } from '@test/fake-audio';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { getFakeSocket } from '@test/fake-socket';
import { pressElementAndWait } from '@test/interactions';

const COMPLETE = { stage: 'complete', reviewReason: null, canRequestReview: false };

function setFeedback(phone, { attempt = buildEssayAttempt(), ...feedback }) {
  phone.api.setResponse('GET /attempts/attempt-1', attempt);
  phone.api.setResponse('GET /attempts/attempt-1/feedback', buildFeedback(feedback));
}

async function openFeedback(state = {}, user = buildStudent()) {
  const phone = new FakePhone(user);
  setFeedback(phone, state);
  phone.api.setResponse('GET /recordings/recording-1/audio', 'audio');
  await phone.signIn();
  await phone.openApp('feedback/attempt-1');
  await advanceTime(100);
  return phone;
}

async function receiveReviewEvent() {
  const event = { attemptId: 'attempt-1', assessmentId: null, change: 'review' };
  act(() => getFakeSocket().receiveEvent('attempt:updated', event));
  await advanceTime(100);
}

test.each([
  ['analyzing', 'Checking your answer'],
  ['waiting_for_ai', 'The AI is rating your answer'],
  ['waiting_for_mentor', 'Waiting for your mentor'],
  ['no_mentor', /^Your school has not assigned a mentor/],
])('the %s stage is explained, with the self-check list and model answer', async (stage, text) => {
  await openFeedback({ stage });

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /I gave my opinion/ })).toBeOnTheScreen();
  expect(screen.getByText('Congestion charges are a sensible policy.')).toBeOnTheScreen();
});

test('an AI stage that ends without an event is noticed by polling', async () => {
  const phone = await openFeedback({ stage: 'waiting_for_ai' });

  setFeedback(phone, { stage: 'waiting_for_mentor' });
  await advanceTime(3_000);

  expect(screen.getByText('Waiting for your mentor')).toBeOnTheScreen();
});

test('a rating that is saved between two requests is not shown as pending', async () => {
  const phone = await openFeedback({ stage: 'waiting_for_ai' });
  const attempt = buildEssayAttempt({ rating: buildAiRating() });
  phone.api.setResponse('GET /attempts/attempt-1', () => {
    setFeedback(phone, { ...COMPLETE, attempt, aiRating: attempt.rating });
    return attempt;
  });

  await advanceTime(3_000);

  expect(screen.getByText('AI rated')).toBeOnTheScreen();
  expect(screen.queryByText('The AI is rating your answer')).toBeNull();
});

test("a review's event replaces the waiting state with bands and a comment", async () => {
  const phone = await openFeedback();

  setFeedback(phone, { ...COMPLETE, attempt: buildEssayAttempt({ rating: buildRating() }) });
  await receiveReviewEvent();

  expect(screen.getByText('Mentor rated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lexical Resource, 5.0')).toBeOnTheScreen();
  expect(screen.getByText('A clear position.')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for your mentor')).toBeNull();
});

test("a review's event refetches Home", async () => {
  const phone = new FakePhone();
  phone.api.setResponse('GET /home', buildHome());
  await phone.signIn();
  await phone.openApp();
  await advanceTime(100);
  const requestCount = phone.api.getRequests('GET /home').length;

  await receiveReviewEvent();

  expect(phone.api.getRequests('GET /home')).toHaveLength(requestCount + 1);
});

test("a mentor's comment alone leaves the AI's bands, labelled as the AI's", async () => {
  const attempt = buildEssayAttempt({ rating: buildRating({ band: null, criterionBands: [] }) });

  await openFeedback({ ...COMPLETE, attempt, aiRating: buildAiRating() });

  expect(screen.getByText('AI rated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Task Achievement, 7.0')).toBeOnTheScreen();
  expect(screen.getByText('A clear position.')).toBeOnTheScreen();
});

test('a student can ask a mentor to review an AI-rated answer', async () => {
  const aiRating = buildAiRating();
  const state = { attempt: buildEssayAttempt({ rating: aiRating }), aiRating };
  const phone = await openFeedback({ ...state, stage: 'complete' });
  phone.api.setResponse('PUT /attempts/attempt-1/review-request', () => {
    setFeedback(phone, { ...state, canRequestReview: false });
    return buildFeedback();
  });

  await pressElementAndWait('button', 'Ask for a mentor’s review');

  expect(screen.getByText('Waiting for your mentor')).toBeOnTheScreen();
  expect(screen.queryByText('Ask for a mentor’s review')).toBeNull();
});

test('overlapping annotations open together, before the next sentence', async () => {
  const text = 'Charging drivers is a good thing. Buses must improve.';
  const rating = buildRating({ annotations: [buildAnnotation()] });
  const aiRating = buildAiRating({
    annotations: [buildAnnotation({ start: 20, comment: 'Too vague.' })],
  });
  await openFeedback({
    attempt: buildEssayAttempt({ text, rating }),
    aiRating,
    essayAnalysis: buildEssayAnalysis(),
  });

  fireEvent.press(screen.getByRole('link', { name: 'good' }));

  const texts = screen.getAllByText(/^(Too vague|Name what|You use this|Buses must)/);
  expect(texts.map(({ children }) => children.join(''))).toEqual([
    'Too vague.',
    'Name what kind of thing it is.',
    'You use this word 9 times. Try other words for some of them.',
    'Buses must improve.',
  ]);
});

test('the list of annotations links to a drill', async () => {
  const phone = await openFeedback({ essayAnalysis: buildEssayAnalysis() });

  await pressElementAndWait('button', 'List 1 note');
  await pressElementAndWait('button', 'Practise this');

  expect(phone.api.getRequests('GET /drills/writing-collocations')).toHaveLength(1);
});

test("a built-in annotation is translated, and its criterion's name is not", async () => {
  await openFeedback({ essayAnalysis: buildEssayAnalysis() }, buildStudent({ uiLanguage: 'es' }));

  fireEvent.press(screen.getByRole('link', { name: 'good' }));

  expect(screen.getByText(/^Usas esta palabra 9 veces/)).toBeOnTheScreen();
  expect(screen.getByText('Lexical Resource · Análisis automático')).toBeOnTheScreen();
});

test('the built-in counts come with their limits and no band', async () => {
  await openFeedback({ essayAnalysis: buildEssayAnalysis() });

  expect(screen.getByLabelText('Paragraphs: 4')).toBeOnTheScreen();
  expect(screen.getByText(/misses most grammar errors/)).toBeOnTheScreen();
  expect(screen.queryByText('Estimated band')).toBeNull();
});

test.each([
  ['Play from 0:38', 38],
  ['Hear the longest pause, at 1:00', 58],
])('"%s" plays the recording from %d seconds', async (name, currentTime) => {
  const rating = buildRating({
    annotations: [buildAnnotation({ start: null, end: null, audioSeconds: 38 })],
  });
  await openFeedback({
    attempt: buildRecordingAttempt({ rating }),
    recordingAnalysis: buildRecordingAnalysis(),
  });

  await pressElementAndWait('button', name);

  expect(fakeAudio.players).toMatchObject([{ playing: true, currentTime }]);
});

test.each([
  ['silence', { durationSeconds: 114, speech: null, segments: [] }, /^We heard no speech/],
  ['noise', buildRecordingAnalysis({ isNoisy: true }), /^Background noise/],
])('%s in a recording is reported', async (_name, recordingAnalysis, text) => {
  await openFeedback({ attempt: buildRecordingAttempt(), recordingAnalysis });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an AI-rated recording has an annotated transcript and no Pronunciation band', async () => {
  const aiRating = buildAiRating({
    band: null,
    criterionBands: buildCriterionBands([6, 6, 6], 'S'),
    annotations: [buildAnnotation({ start: 4, end: 11 })],
  });
  const attempt = buildRecordingAttempt({
    rating: aiRating,
    recordingTranscript: 'She teached me.',
  });

  await openFeedback({ ...COMPLETE, attempt, aiRating });

  expect(screen.getByRole('link', { name: 'teached' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Pronunciation, Not rated')).toBeOnTheScreen();
});

test('"Rewrite and compare" submits a rewrite of the attempt', async () => {
  const phone = await openFeedback();
  const drill = buildDrill({ id: 'writing-traffic', group: buildEssayGroup() });
  phone.api.setResponse('GET /drills/writing-traffic', drill);

  await pressElementAndWait('button', 'Rewrite and compare');
  fireEvent.press(await screen.findByRole('button', { name: 'Submit' }));
  await advanceTime(100);

  expect(phone.api.getRequests('POST /attempts')[0].body.rewriteOfId).toBe('attempt-1');
});

test('a rewrite opens beside the old answer, with word counts and bands', async () => {
  const rewriteOf = buildEssayAttempt({
    id: 'attempt-0',
    text: 'It is good.',
    wordCount: 3,
    rating: buildRating(),
  });

  await openFeedback({ attempt: buildEssayAttempt({ rewriteOf }) });

  expect(screen.getByLabelText('Words: before 3, now 6')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimated band: before 5.5, now Not rated')).toBeOnTheScreen();
  expect(screen.getByLabelText('Before: It is good.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Now: Charging drivers is a good thing.')).toBeOnTheScreen();
});

test('playing one recording of a comparison pauses the other', async () => {
  const rewriteOf = buildRecordingAttempt({ id: 'attempt-0' });
  await openFeedback({ attempt: buildRecordingAttempt({ rewriteOf }) });

  for (const playButton of screen.getAllByRole('button', { name: 'Play' })) {
    fireEvent.press(playButton);
    await advanceTime(1_000);
  }

  expect(fakeAudio.players.map(({ playing }) => playing)).toEqual([false, true]);
});

test("an assessment's answer leads to its report", async () => {
  const attempt = buildEssayAttempt({ drillId: null, assessmentId: 'assessment-1' });
  const phone = await openFeedback({ attempt });

  await pressElementAndWait('button', 'Open your report');

  expect(phone.api.getRequests('GET /reports/assessment-1')).toHaveLength(1);
});

test("a mentor gets the review action and none of the student's", async () => {
  await openFeedback({}, buildMentor());

  expect(screen.getByRole('button', { name: 'Review this answer' })).toBeOnTheScreen();
  expect(screen.queryByText(/Rewrite and compare|Ask for a mentor/)).toBeNull();
});
