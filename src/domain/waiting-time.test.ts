import { calculateWaitingTime } from './waiting-time';

test.each([
  ['2027-01-09T12:05:00Z', 1, 'minutes'],
  ['2027-01-09T11:01:00Z', 59, 'minutes'],
  ['2027-01-08T12:01:00Z', 23, 'hours'],
  ['2027-01-07T11:00:00Z', 2, 'days'],
])('an answer queued at %s has waited %d %s', (queuedAt, count, unit) => {
  expect(calculateWaitingTime(queuedAt, new Date('2027-01-09T12:00:00Z'))).toEqual({ unit, count });
});
