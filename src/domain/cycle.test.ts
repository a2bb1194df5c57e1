import { buildCycle, buildDiagnosingCycle } from '@test/factories/reports';

import { calculateStepProgress } from './cycle';

const DAY_8 = { day: 8, daysUntilRemeasure: 0 };

test.each([
  ['a started diagnostic', buildDiagnosingCycle({ diagnosticId: 'a' }), [0.5, 0, 0]],
  ['day 0', buildCycle({ day: 0, daysUntilRemeasure: 7 }), [1, 0.1, 0]],
  ['day 3', buildCycle({ day: 3, daysUntilRemeasure: 4 }), [1, 3 / 7, 0]],
  ['an open remeasure', buildCycle({ ...DAY_8, state: 'remeasure_due' }), [1, 1, 0.1]],
  [
    'a started remeasure',
    buildCycle({ ...DAY_8, state: 'remeasuring', remeasureId: 'a' }),
    [1, 1, 0.5],
  ],
])('the stage rail shows %s', (_description, cycle, [diagnose, practise, remeasure]) => {
  expect(calculateStepProgress(cycle)).toEqual({ diagnose, practise, remeasure });
});
