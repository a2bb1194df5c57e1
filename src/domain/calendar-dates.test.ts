import {
  addCalendarDays,
  buildMonthGrid,
  countDaysBetween,
  getDateInTimeZone,
  getMonthStart,
} from './calendar-dates';

test.each([
  ['2027-03-15T14:59:59Z', 'Asia/Seoul', '2027-03-15'],
  ['2027-03-15T15:00:00Z', 'Asia/Seoul', '2027-03-16'],
  ['2027-03-15T06:59:59Z', 'America/Los_Angeles', '2027-03-14'],
])('at %s the date in %s is %s', (instant, timeZone, expectedDate) => {
  expect(getDateInTimeZone(new Date(instant), timeZone)).toBe(expectedDate);
});

test('adding days crosses the end of a year', () => {
  expect(addCalendarDays('2027-12-29', 7)).toBe('2028-01-05');
});

test('the day count to an earlier date is negative', () => {
  expect(countDaysBetween('2027-03-15', '2027-03-13')).toBe(-2);
});

test('the month after 31 January is February', () => {
  expect(getMonthStart('2027-01-31', 1)).toBe('2027-02-01');
});

test.each([
  [0, [1, 2, 3, 4, 5, 6, 7]],
  [1, [null, null, null, null, null, null, 1]],
])('a month that starts on Sunday is aligned to first weekday %i', (firstWeekday, expectedDays) => {
  const [firstWeek] = buildMonthGrid('2027-08-01', firstWeekday);

  expect(firstWeek.map((cell) => cell.dayOfMonth)).toEqual(expectedDays);
});

test('the grid of a leap February has 29 days', () => {
  const cells = buildMonthGrid('2028-02-01', 1).flat();

  expect(cells.filter((cell) => cell.dayOfMonth)).toHaveLength(29);
});
