import { fireEvent, screen } from '@testing-library/react-native';

import { createApiError } from '@test/fake-api';
import { advanceTime } from '@test/fake-phone';
import { pressElementAndWait } from '@test/interactions';
import { DRAFT_ROUTE, openReview, SEND_ROUTE } from '@test/review-screen';

async function typeComment(comment) {
  fireEvent.changeText(screen.getByLabelText('Comment'), comment);
  await advanceTime(0);
}

function listDraftComments(phone) {
  return phone.api.getRequests(DRAFT_ROUTE).map(({ body }) => body.comment);
}

test('a draft is uploaded once, after the typing stops', async () => {
  const phone = await openReview();

  await typeComment('Good');
  await typeComment('Good start.');

  expect(screen.getByText('Draft saved on this phone')).toBeOnTheScreen();
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(listDraftComments(phone)).toEqual(['Good start.']);
});

test("an offline draft outlives a restart, replaces the server's, and uploads later", async () => {
  const phone = await openReview({
    draft: { criterionBands: [], comment: 'Old.', annotations: [] },
  });
  await phone.setOnline(false);
  await typeComment('New.');
  // The query cache is written at most once a second.
  await advanceTime(1_000);

  await phone.killApp();
  await phone.openApp('reviews/attempt-1');
  expect(await screen.findByLabelText('Comment')).toHaveDisplayValue('New.');
  await phone.setOnline(true);

  expect(listDraftComments(phone)).toEqual(['New.']);
});

test('a review waits for the draft upload in progress', async () => {
  const phone = await openReview({ requiresBands: false });
  let finishUpload;
  phone.api.setResponse(DRAFT_ROUTE, () => new Promise((resolve) => (finishUpload = resolve)));
  await typeComment('Good start.');
  await advanceTime(1_000);

  await pressElementAndWait('button', 'Send comment and open next');
  expect(phone.api.getRequests(SEND_ROUTE)).toHaveLength(0);
  finishUpload(null);
  await advanceTime(50);

  expect(phone.api.getRequests(SEND_ROUTE)).toHaveLength(1);
});

test('no draft is uploaded after its review is sent', async () => {
  const phone = await openReview({ requiresBands: false });
  await typeComment('Good start.');

  await pressElementAndWait('button', 'Send comment and open next');
  await advanceTime(5_000);

  expect(listDraftComments(phone)).toEqual([]);
});

test('a review that fails to send stays in the form and is saved as a draft', async () => {
  const phone = await openReview({ requiresBands: false });
  phone.api.setResponse(SEND_ROUTE, () => Promise.reject(createApiError(500, 'server_error')));
  await typeComment('Good start.');

  await pressElementAndWait('button', 'Send comment and open next');
  await advanceTime(1_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/The server has a problem/);
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Good start.');
  expect(listDraftComments(phone)).toEqual(['Good start.']);
});

test('a draft is deleted from the phone when the mentor has lost access', async () => {
  const phone = await openReview();
  phone.api.setResponse(DRAFT_ROUTE, () => Promise.reject(createApiError(404, 'not_found')));

  await typeComment('Good start.');
  await advanceTime(1_000);

  expect(phone.userServices.stores.reviewDrafts.getState().unsentDrafts).toEqual({});
});
