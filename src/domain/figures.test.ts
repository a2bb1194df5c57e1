import { calculateAxisTicks } from './figures';

test.each([
  { values: [20, 90], expected: [0, 20, 40, 60, 80, 100] },
  { values: [0.1, 0.4], expected: [0, 0.1, 0.2, 0.3, 0.4] },
  { values: [-4, 12], expected: [-5, 0, 5, 10, 15] },
])('the axis for $values has the ticks $expected', ({ values, expected }) => {
  expect(calculateAxisTicks(values)).toEqual(expected);
});
