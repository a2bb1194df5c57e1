import { act, fireEvent, screen } from '@testing-library/react-native';

import { LIGHT_COLORS } from '@/constants/theme';
import { buildMenteeSummary } from '@test/factories/classroom';
import { buildDiagnosingCycle } from '@test/factories/reports';
import { buildMentor } from '@test/factories/users';
import { createApiError, createNetworkError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';

const EMPTY_PAGE = { items: [], nextCursor: null };

async function openMentee() {
  const phone = new FakePhone(buildMentor());
  phone.api.setResponse('GET /mentees/student-1', {
    id: 'student-1',
    displayName: 'Linh Tran',
    targetBand: 7,
    testDate: '2027-05-08',
    classNames: [],
    cycle: buildDiagnosingCycle(),
    bands: null,
    weakPoints: [],
  });
  phone.api.setResponse('GET /reports', EMPTY_PAGE);
  phone.api.setResponse('GET /review-queue', { ...EMPTY_PAGE, waitingCount: 0 });
  phone.api.setResponse('GET /tasks', []);
  await phone.signIn();
  await phone.openApp('mentees/student-1');
  await screen.findByText('Linh Tran');
  return phone;
}

test('a target band that failed to save stays selected beside its error', async () => {
  const phone = await openMentee();
  phone.api.setResponse('PATCH /mentees/student-1', () => Promise.reject(createNetworkError()));

  fireEvent.press(screen.getByRole('button', { name: /Target band/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Band 8/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/We cannot reach the server/);
  expect(screen.getByRole('radio', { name: /Band 8/ })).toBeChecked();
});

test('removing the test date sends only a null date', async () => {
  const phone = await openMentee();

  fireEvent.press(screen.getByRole('button', { name: /8 May 2027/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove test date' }));
  await advanceTime(0);

  expect(phone.api.getRequests('PATCH /mentees/student-1')[0].body).toEqual({ testDate: null });
});

test("a former mentee's cached details are hidden", async () => {
  const phone = await openMentee();
  phone.api.setResponse('GET /mentees/student-1', () =>
    Promise.reject(createApiError(404, 'not_found')),
  );

  await act(() => phone.userServices.queryClient.invalidateQueries());

  expect(await screen.findByText('This is no longer available to you.')).toBeOnTheScreen();
  expect(screen.queryByText('Linh Tran')).toBeNull();
});

test('the list does not highlight a gain whose reliability is unknown', async () => {
  const phone = new FakePhone(buildMentor());
  phone.api.setResponse('GET /mentees', [buildMenteeSummary({ bandChange: 0.5 })]);
  await phone.signIn();

  await phone.openApp();

  expect(await screen.findByText('+0.5')).toHaveStyle({ color: LIGHT_COLORS.muted });
});
