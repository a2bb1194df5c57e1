import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAiRating,
  buildAnnotation,
  buildCriterionBands,
  buildFeedback,
  buildRating,
  buildRecordingAttempt,
} from '@test/factories/feedback';
import { fakeAudio } from '@test/fake-audio';
import { advanceTime } from '@test/fake-phone';
import { pressElementAndWait } from '@test/interactions';
import { openReview, SEND_ROUTE } from '@test/review-screen';

const RATED_DRAFT = {
  criterionBands: buildCriterionBands([6, 6, 6, 6]),
  comment: '',
  annotations: [],
};

async function sendReview(phone) {
  await pressElementAndWait('button', /^Send /);
  return phone.api.getRequests(SEND_ROUTE)[0]?.body;
}

describe('rating', () => {
  test('five taps rate an answer and open the next', async () => {
    const phone = await openReview();

    await pressElementAndWait('radio', 'Task Achievement, Band 6');
    await pressElementAndWait('radio', 'Coherence and Cohesion, Band 6');
    await pressElementAndWait('radio', 'Lexical Resource, Band 5');
    await pressElementAndWait('radio', 'Grammatical Range and Accuracy, Band 6');
    await pressElementAndWait('button', 'Send band 5.5 and open next');

    expect(phone.api.getRequests(SEND_ROUTE)[0].body.criterionBands).toEqual(
      buildCriterionBands([6, 6, 5, 6]),
    );
    expect(await screen.findByText('Jiho Park · Writing')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  test("one tap accepts complete AI bands, without the AI's comment", async () => {
    const phone = await openReview({ feedback: buildFeedback({ aiRating: buildAiRating() }) });

    expect(screen.getByText('Bands suggested by the AI')).toBeOnTheScreen();
    await pressElementAndWait('button', 'Send band 6.5 and open next');

    expect(phone.api.getRequests(SEND_ROUTE)[0].body).toEqual({
      criterionBands: buildCriterionBands([7, 6.5, 6.5, 6.5]),
      comment: '',
      annotations: [],
    });
  });

  test("the AI's three Speaking bands cannot be sent without Pronunciation", async () => {
    const aiRating = buildAiRating({ criterionBands: buildCriterionBands([6, 6, 6], 'S') });

    await openReview({ attempt: buildRecordingAttempt(), feedback: buildFeedback({ aiRating }) });

    expect(screen.getByRole('button', { name: 'Choose 1 more band' })).toBeDisabled();
  });

  test('a double tap cannot send the next answer', async () => {
    const phone = await openReview({ draft: RATED_DRAFT });

    await sendReview(phone);

    expect(await screen.findByText('Sent to Linh Tran')).toBeOnTheScreen();
    expect(screen.queryByText('Send band 6.5')).toBeNull();
    expect(await screen.findByText('Send band 6.5')).toBeOnTheScreen();
  });

  test('the half toggle changes the band and its descriptor', async () => {
    const phone = await openReview({ draft: RATED_DRAFT });

    await pressElementAndWait('checkbox', 'Lexical Resource, Add half a band');

    expect(screen.getByText('Enough topic words; some misused. Partly band 7.')).toBeOnTheScreen();
    expect((await sendReview(phone)).criterionBands).toContainEqual({
      criterion: 'writing_lexical_resource',
      band: 6.5,
    });
  });

  test('band 9 has no half', async () => {
    await openReview();

    await pressElementAndWait('radio', 'Lexical Resource, Band 9');

    expect(screen.getByLabelText('Lexical Resource, Add half a band')).toBeDisabled();
  });

  test('other practice can be closed with reusable comments alone', async () => {
    const phone = await openReview({ requiresBands: false });

    await pressElementAndWait('button', 'Fewer fillers.');
    await pressElementAndWait('button', 'Give an example.');

    expect(await sendReview(phone)).toEqual({
      criterionBands: [],
      comment: 'Fewer fillers. Give an example.',
      annotations: [],
    });
  });

  test('a saved reusable comment becomes a chip', async () => {
    const phone = await openReview();
    phone.api.setResponse('POST /reusable-comments', ({ body }) => {
      phone.api.setResponse('GET /reusable-comments', [{ id: 'comment-2', ...body }]);
      return { id: 'comment-2', ...body };
    });

    await pressElementAndWait('button', 'Reusable comments');
    fireEvent.changeText(screen.getByLabelText('New reusable comment'), 'Add an overview.');
    await pressElementAndWait('button', 'Save');

    expect(screen.getByRole('button', { name: 'Add an overview.' })).toBeOnTheScreen();
  });

  test('Skip opens the next answer and sends nothing', async () => {
    const phone = await openReview({ draft: RATED_DRAFT });

    await pressElementAndWait('button', 'Skip');

    expect(await screen.findByText('Jiho Park · Writing')).toBeOnTheScreen();
    expect(phone.api.getRequests(SEND_ROUTE)).toEqual([]);
  });

  test('the last review leads to the all-done state', async () => {
    const phone = await openReview({ draft: RATED_DRAFT });
    phone.api.setResponse(SEND_ROUTE, { number: null, waitingCount: 0, nextAttemptId: null });

    await sendReview(phone);

    expect(screen.getByText('You sent 1 review. Nothing else is waiting here.')).toBeOnTheScreen();
  });

  test('sending a correction is confirmed', async () => {
    const position = { number: null, waitingCount: 0, nextAttemptId: null };
    const phone = await openReview({ review: buildRating(), position });

    await sendReview(phone);

    expect(screen.getByRole('heading', { name: 'Sent to Linh Tran' })).toBeOnTheScreen();
  });

  test('a correction starts from the sent review and opens no other answer', async () => {
    const position = { number: null, waitingCount: 1, nextAttemptId: 'attempt-2' };
    const phone = await openReview({ review: buildRating(), position });

    await pressElementAndWait('radio', 'Lexical Resource, Band 6');
    await pressElementAndWait('button', 'Send band 6.0');

    expect(phone.api.getRequests(SEND_ROUTE)[0].body.comment).toBe('A clear position.');
    expect(phone.api.getRequests('GET /reviews/attempt-2')).toEqual([]);
  });
});

describe('annotating', () => {
  test('a tapped word starts an annotation that extends word by word', async () => {
    const phone = await openReview({ draft: RATED_DRAFT });

    fireEvent.press(screen.getByText('good'));
    await pressElementAndWait('button', 'End one word later');
    await pressElementAndWait('radio', 'Lexical Resource');
    fireEvent.changeText(screen.getByLabelText('What to notice'), 'Name what kind of thing it is.');
    fireEvent.changeText(screen.getByLabelText('Better wording (optional)'), 'sensible policy');
    await pressElementAndWait('button', 'Save note');

    expect((await sendReview(phone)).annotations).toEqual([buildAnnotation()]);
  });

  test('annotated words open their annotation, which can be deleted', async () => {
    const phone = await openReview({ draft: { ...RATED_DRAFT, annotations: [buildAnnotation()] } });

    await pressElementAndWait('link', 'good thing');
    await pressElementAndWait('button', 'Delete');

    expect((await sendReview(phone)).annotations).toEqual([]);
  });

  test('an annotation past the limit is refused before it is written', async () => {
    const annotations = Array.from({ length: 100 }, () => buildAnnotation());
    await openReview({ draft: { ...RATED_DRAFT, annotations } });

    fireEvent.press(screen.getByText('drivers'));

    expect(screen.getByText(/^A review can have 100 notes/)).toBeOnTheScreen();
  });

  test('an annotation on a recording pauses it and takes its position', async () => {
    const draft = { ...RATED_DRAFT, criterionBands: buildCriterionBands([6, 6, 6, 6], 'S') };
    const phone = await openReview({ attempt: buildRecordingAttempt(), draft });
    await pressElementAndWait('button', 'Play');
    await advanceTime(3_000);

    await pressElementAndWait('button', 'Add a note at 0:03');
    fireEvent.changeText(screen.getByLabelText('What to notice'), 'Stress the second syllable.');
    await pressElementAndWait('button', 'Save note');

    expect(fakeAudio.players[0].playing).toBe(false);
    expect((await sendReview(phone)).annotations).toMatchObject([
      { audioSeconds: 3, start: null, end: null },
    ]);
  });
});
