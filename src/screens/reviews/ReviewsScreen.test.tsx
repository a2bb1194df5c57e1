import { fireEvent, screen } from '@testing-library/react-native';

import { buildRating } from '@test/factories/feedback';
import { buildQueueItem, buildQueuePage, buildReviewDetail } from '@test/factories/reviews';
import { buildMentor } from '@test/factories/users';
import { createApiError } from '@test/fake-api';
import { FakePhone } from '@test/fake-phone';
import { pressElementAndWait } from '@test/interactions';

function setQueue(phone, reasons) {
  const items = reasons.map((reason, index) => buildQueueItem(`attempt-${index + 1}`, reason));
  phone.api.setResponse('GET /review-queue', buildQueuePage(items));
}

async function openQueue(reasons) {
  const phone = new FakePhone(buildMentor());
  setQueue(phone, reasons);
  await phone.signIn();
  await phone.openApp('reviews');
  await screen.findByText(/to review$|^All caught up$/);
  return phone;
}

async function closeAllPractice() {
  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await pressElementAndWait('button', 'Select all practice');
  await pressElementAndWait('button', 'Close 2 with a comment');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Keep going.');
  await pressElementAndWait('button', 'Send comment');
}

test('a row shows its reason and waiting time', async () => {
  await openQueue(['assessment']);

  expect(screen.getByRole('button', { name: /Linh Tran/ })).toHaveTextContent(
    /AssessmentWaiting 1 day/,
  );
  expect(screen.getByText('The oldest has waited 1 day')).toBeOnTheScreen();
});

test('"Start reviewing" opens the first answer', async () => {
  const phone = await openQueue(['task', 'practice']);
  phone.api.setResponse('GET /reviews/attempt-1', buildReviewDetail());

  await pressElementAndWait('button', 'Start reviewing');

  expect(await screen.findByText('Linh Tran · Writing')).toBeOnTheScreen();
});

test('an empty queue has no start button', async () => {
  await openQueue([]);

  expect(screen.queryByText('Start reviewing')).toBeNull();
});

test('one comment closes the selected other practice, and nothing else', async () => {
  const phone = await openQueue(['requested', 'practice', 'practice']);
  phone.api.setResponse('POST /reviews', () => setQueue(phone, ['requested']));

  await closeAllPractice();

  expect(phone.api.getRequests('POST /reviews')[0].body).toEqual({
    attemptIds: ['attempt-2', 'attempt-3'],
    comment: 'Keep going.',
  });
  expect(await screen.findByText('1 answer to review')).toBeOnTheScreen();
});

test('an answer whose review was requested meanwhile leaves the selection', async () => {
  const phone = await openQueue(['practice', 'practice']);
  setQueue(phone, ['requested', 'practice']);
  phone.api.setResponse('POST /reviews', () =>
    Promise.reject(createApiError(422, 'bands_required')),
  );

  await closeAllPractice();

  expect(screen.getByRole('alert')).toHaveTextContent(/A student has just asked for bands/);
  expect(screen.getByRole('heading', { name: 'Close 1 with a comment' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Keep going.');
});

test('a sent review opens for correction', async () => {
  const phone = await openQueue([]);
  const review = buildRating();
  const { answer } = buildQueueItem('attempt-1', 'task');
  phone.api.setResponse('GET /reviews', {
    items: [{ answer, band: 5.5, ratedAt: review.ratedAt }],
    nextCursor: null,
  });
  phone.api.setResponse('GET /reviews/attempt-1', buildReviewDetail({ review }));

  await pressElementAndWait('tab', 'Sent');
  await pressElementAndWait('button', /Linh Tran/);

  expect(await screen.findByText(/^This review was sent on 7 January/)).toBeOnTheScreen();
});
