import { fireEvent, screen } from '@testing-library/react-native';

import { buildLesson, buildMenteeSummary, buildTaskDetail } from '@test/factories/classroom';
import { buildMentor } from '@test/factories/users';
import { createNetworkError } from '@test/fake-api';
import { advanceTime, FakePhone } from '@test/fake-phone';
import { pressButton, pressElement, pressElementAndWait } from '@test/interactions';

const CRITERION = 'reading_inference';
const DRILL = { id: 'reading-bees', title: 'Urban beekeeping', band: 6 };

const RESPONSES = {
  'GET /assigned-tasks': { items: [], nextCursor: null },
  'GET /classes': [{ id: 'class-1', name: 'Evening', menteeIds: ['student-1', 'student-2'] }],
  'GET /drills': { sections: [{ criterion: CRITERION, drills: [{ ...DRILL, estMinutes: 8 }] }] },
  'GET /lessons': [buildLesson(), buildLesson({ id: 'lesson-2', title: 'Linking ideas' })],
  'GET /lessons/lesson-1': buildLesson(),
  'GET /mentees': [
    buildMenteeSummary(),
    buildMenteeSummary({ id: 'student-2', displayName: 'Jiho Park', searchName: 'jiho park' }),
    buildMenteeSummary({ id: 'student-3', displayName: 'Yui Sato', searchName: 'yui sato' }),
  ],
  'GET /shared-weak-points': [
    { criterion: CRITERION, studentIds: ['student-1', 'student-3'], mustCount: 1, drill: DRILL },
  ],
  'GET /tasks/task-1': buildTaskDetail({ classId: 'class-1' }),
};

// It is Monday 15 March in Seoul, and still Sunday in UTC.
beforeEach(() => jest.setSystemTime(new Date('2027-03-14T16:00:00Z')));

async function openMentorApp(path: string) {
  const phone = new FakePhone(buildMentor());
  Object.entries(RESPONSES).forEach(([route, body]) => phone.api.setResponse(route, body));
  await phone.signIn();
  await phone.openApp(path);
  return phone;
}

function listSaveRequests(phone: FakePhone) {
  return phone.api.getRequests().filter(({ route }) => route.startsWith('PUT /tasks/'));
}

test('a shared weak point assigns its drill to exactly its students', async () => {
  const phone = await openMentorApp('tasks');

  await pressButton(/Inference/);
  await pressButton('Assign task');

  expect(listSaveRequests(phone)[0].body).toEqual({
    drillId: 'reading-bees',
    assigneeIds: ['student-1', 'student-3'],
    dueDate: '2027-03-18',
  });
});

test("a previewed lesson goes to a class, due on the school's today", async () => {
  const phone = await openMentorApp('assign');
  await pressElement('radio', 'Evening');
  await pressElement('radio', 'Today');

  await pressButton('Choose a lesson or drill');
  await pressElement('tab', 'Lessons');
  await pressButton('Preview Choosing precise words');
  await pressButton('Assign this lesson');
  await pressButton('Assign task');

  expect(listSaveRequests(phone)[0].body).toEqual({
    lessonId: 'lesson-1',
    classId: 'class-1',
    dueDate: '2027-03-15',
  });
});

test('the picker searches by title', async () => {
  await openMentorApp('assign/material');
  await pressElement('tab', 'Lessons');

  fireEvent.changeText(screen.getByLabelText('Search by title or criterion'), 'LINK');

  expect(screen.getByText('Linking ideas')).toBeOnTheScreen();
  expect(screen.queryByText('Choosing precise words')).toBeNull();
});

test('an incomplete form names what is missing and sends nothing', async () => {
  const phone = await openMentorApp('assign');

  await pressButton('Assign task');

  expect(screen.getByText('Choose what to assign.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one mentee.')).toBeOnTheScreen();
  expect(listSaveRequests(phone)).toEqual([]);
});

test('a retry after a failure sends the same task under the same id', async () => {
  const phone = await openMentorApp('assign?materialId=reading-bees');
  await pressElement('radio', 'All mentees');
  await pressButton('Assign task');
  await screen.findByRole('alert');

  await pressButton('Assign task');

  const [firstRequest, secondRequest] = listSaveRequests(phone);
  expect(secondRequest).toEqual(firstRequest);
});

test('the calendar disables a date that has ended at the school', async () => {
  await openMentorApp('assign');

  await pressButton(/18 March 2027/);

  expect(screen.getByRole('radio', { name: 'Sunday, 14 March 2027' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Monday, 15 March 2027' })).toBeEnabled();
});

test("changing a class task's date does not add a student who joined the class later", async () => {
  const phone = await openMentorApp('tasks/task-1');
  await pressButton('Change task');

  await pressButton(/15 March 2027/);
  await pressButton('Next month');
  await pressElement('radio', 'Friday, 2 April 2027');
  await pressButton('Save');

  expect(phone.api.getRequests('PUT /tasks/task-1')[0].body).toEqual({
    lessonId: 'lesson-1',
    assigneeIds: ['student-1'],
    dueDate: '2027-04-02',
  });
});

test('a form that opened on a cached task does not restore its old values', async () => {
  const phone = await openMentorApp('tasks/task-1');
  await screen.findByText('Change task');
  await advanceTime(20_000);
  const changes = { dueDate: '2027-03-20', assigneeIds: ['student-1', 'student-3'] };
  phone.api.setResponse('GET /tasks/task-1', buildTaskDetail(changes));

  await pressElementAndWait('button', 'Change task');
  await pressButton('Save');

  expect(listSaveRequests(phone)[0].body).toMatchObject(changes);
});

test('a failed withdrawal shows its error in the sheet', async () => {
  const phone = await openMentorApp('tasks/task-1');
  phone.api.setResponse('DELETE /tasks/task-1', () => Promise.reject(createNetworkError()));

  await pressButton('Withdraw task');
  await pressButton('Withdraw');

  expect(await screen.findByRole('alert')).toHaveTextContent(/We cannot reach the server/);
});
