import { buildTask } from '@test/factories/classroom';
import { buildCycle } from '@test/factories/reports';

import { planReminders } from './reminders';

// A timestamp with no offset is in the phone's time zone.
const NOW = '2027-01-09T12:00';

function planKinds(kinds, { cycle = buildCycle(), tasks = [] }, now = NOW) {
  const enabledKinds = Object.fromEntries(kinds.map((kind) => [kind, true]));
  const settings = { enabledKinds, dailyTime: { hour: 7, minute: 30 } };
  return planReminders(settings, { cycle, tasks }, new Date(now));
}

test('nothing is planned while every kind is off', () => {
  expect(planKinds([], { tasks: [buildTask()] })).toEqual([]);
});

test('the daily reminder repeats at the chosen time and opens Home', () => {
  expect(planKinds(['daily'], {})).toEqual([
    { kind: 'daily', trigger: { hour: 7, minute: 30 }, path: '/' },
  ]);
});

test.each([
  ['on a later day', '2027-01-12T23:59', '2027-01-12T09:00'],
  ['tonight', '2027-01-09T23:59', '2027-01-09T18:00'],
  ['at dawn, in a school of another time zone,', '2027-01-12T06:59', '2027-01-11T09:00'],
])('a task that is due %s at %s reminds at %s', (_description, dueAt, expectedTime) => {
  const [reminder] = planKinds(['task'], { tasks: [buildTask({ dueAt })] });

  expect(reminder.trigger).toEqual(new Date(expectedTime));
});

test('an overdue task has no reminder', () => {
  expect(planKinds(['task'], { tasks: [buildTask({ dueAt: '2027-01-08T23:59' })] })).toEqual([]);
});

test('a reminder that is one second away is not planned', () => {
  const tasks = [buildTask({ dueAt: '2027-01-09T23:59' })];

  expect(planKinds(['task'], { tasks }, '2027-01-09T17:59:59')).toEqual([]);
});

test("a task's reminder opens its lesson or its drill", () => {
  const tasks = [buildTask(), buildTask({ lessonId: null, drillId: 'reading-bees' })];

  const paths = planKinds(['task'], { tasks }).map(({ path }) => path);

  expect(paths).toEqual(['/lessons/lesson-1', '/drills/reading-bees']);
});

test.each([
  ['2027-01-13T14:20', '2027-01-13T14:20'],
  ['2027-01-13T01:00', '2027-01-13T09:00'],
  ['2027-01-13T22:30', '2027-01-14T09:00'],
])('a remeasure that opens at %s reminds at %s', (remeasureOpensAt, expectedTime) => {
  const [reminder] = planKinds(['remeasure'], { cycle: buildCycle({ remeasureOpensAt }) });

  expect(reminder.trigger).toEqual(new Date(expectedTime));
});

test('a started remeasure has no reminder', () => {
  expect(planKinds(['remeasure'], { cycle: buildCycle({ state: 'remeasuring' }) })).toEqual([]);
});

test('over 64 reminders, the tasks that are due last are dropped', () => {
  const tasks = Array.from({ length: 70 }, (_, index) => buildTask({ title: `Task ${index + 1}` }));

  const reminders = planKinds(['daily', 'remeasure', 'task'], { tasks });

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1).taskTitle).toBe('Task 62');
});
