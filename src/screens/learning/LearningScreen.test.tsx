import { act, screen } from '@testing-library/react-native';

import { getLessonOptions } from '@/api';
import { buildCourse, buildLesson, buildTask } from '@test/factories/classroom';
import { createApiError, createNetworkError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { pressButton } from '@test/interactions';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'completion-1' }));

const COMPLETION_ROUTE = 'PUT /lessons/lesson-1/completions/completion-1';

// It is Monday 15 March in Seoul, and still Sunday in UTC.
beforeEach(() => jest.setSystemTime(new Date('2027-03-14T16:00:00Z')));

async function openLearning({ tasks = [buildTask()], courses = [], lesson = buildLesson() } = {}) {
  const phone = new FakePhone();
  phone.api.setResponse('GET /tasks', tasks);
  phone.api.setResponse('GET /courses', courses);
  phone.api.setResponse('GET /lessons/lesson-1', lesson);
  phone.api.setResponse(COMPLETION_ROUTE, null);
  await phone.signIn();
  await phone.openApp('learning');
  await advanceTime(100);
  return phone;
}

async function finishLesson() {
  await pressButton(/Choosing precise words/);
  await pressButton('Finish lesson');
}

function countUnsentCompletions(phone: FakePhone) {
  return phone.userServices.stores.lessonCompletions.getState().unsentCompletions.length;
}

test.each([[[]], [[buildCourse()]]])('no tasks shows the empty text (%#)', async (courses) => {
  await openLearning({ tasks: [], courses });

  expect(await screen.findByText('No school tasks right now')).toBeOnTheScreen();
});

test.each([
  [{ dueDate: '2027-03-10' }, /Was due 10 Mar/],
  [{ dueDate: '2027-03-14' }, /Was due yesterday/],
  [{ dueDate: '2027-03-15' }, /Due today/],
  [{ dueDate: '2027-03-19' }, /Due Friday/],
  [{ dueDate: '2027-03-22' }, /Due 22 Mar/],
  [{ doneAt: '2027-03-14T14:00:00+00:00' }, /Done yesterday/],
])("a task with %j is dated in the school's time zone", async (overrides, expectedText) => {
  await openLearning({ tasks: [buildTask(overrides)] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a task on screen becomes overdue at midnight in Seoul', async () => {
  jest.setSystemTime(new Date('2027-03-15T14:59:30Z'));
  await openLearning();
  expect(await screen.findByText('Due today')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.getByText('Was due yesterday')).toBeOnTheScreen();
});

test("a task's lesson opens and shows as done without a connection", async () => {
  const phone = await openLearning();
  await phone.setOnline(false);

  await finishLesson();
  await pressButton('Done');

  expect(screen.getByText('Done today')).toBeOnTheScreen();
});

test('a lesson finished offline advances its course', async () => {
  const phone = await openLearning({ tasks: [], courses: [buildCourse()] });
  await phone.setOnline(false);

  await finishLesson();
  await pressButton('Close');

  expect(screen.getByLabelText('Academic Writing, 1 of 2 finished')).toBeOnTheScreen();
});

test('a lesson finished offline is sent once after a restart', async () => {
  const phone = await openLearning();
  await phone.setOnline(false);
  await finishLesson();
  await phone.killApp();
  await phone.openApp('learning');

  await phone.setOnline(true);
  await advanceTime(60_000);

  expect(phone.api.getRequests(COMPLETION_ROUTE)).toHaveLength(1);
  expect(countUnsentCompletions(phone)).toBe(0);
});

test('a completion whose response was lost is sent again', async () => {
  const phone = await openLearning();
  phone.api.setResponse(COMPLETION_ROUTE, jest.fn().mockRejectedValueOnce(createNetworkError()));

  await finishLesson();
  await advanceTime(60_000);

  expect(phone.api.getRequests(COMPLETION_ROUTE)).toHaveLength(2);
});

test('the completion of a deleted lesson is dropped', async () => {
  const phone = await openLearning();
  phone.api.setResponse(COMPLETION_ROUTE, () => Promise.reject(createApiError(404, 'not_found')));

  await finishLesson();

  expect(phone.api.getRequests(COMPLETION_ROUTE)).toHaveLength(1);
  expect(countUnsentCompletions(phone)).toBe(0);
});

test('a lesson that was read before its task was assigned can be finished again', async () => {
  const phone = await openLearning({ lesson: buildLesson({ isDone: true }) });

  await finishLesson();

  expect(phone.api.getRequests(COMPLETION_ROUTE)).toHaveLength(1);
});

test('a lesson that a reminder opens over a finished one is unfinished', async () => {
  const phone = await openLearning();
  phone.api.setResponse('GET /lessons/lesson-2', buildLesson({ id: 'lesson-2' }));
  await phone.userServices.queryClient.prefetchQuery(
    getLessonOptions({ path: { lesson_id: 'lesson-2' } }),
  );
  await finishLesson();

  act(() => phone.notificationScheduler.tapNotification({ path: '/lessons/lesson-2' }));

  expect(await screen.findByRole('button', { name: 'Finish lesson' })).toBeOnTheScreen();
});
