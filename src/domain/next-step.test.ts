import { buildDrillSummary, buildMission } from '@test/factories/drills';

import { selectNextStep } from './next-step';

const finishedMission = buildMission({ drills: [{ ...buildDrillSummary(), isDone: true }] });
const drillAction = { kind: 'drill', drill: buildDrillSummary({ id: 'writing-traffic' }) };

function selectStep(overrides) {
  return selectNextStep('reading-bees', {
    missions: [],
    acknowledgedMissionIds: [],
    nextAction: drillAction,
    canStartDrill: () => true,
    ...overrides,
  });
}

test("the finished drill's mission comes before Home's next action", () => {
  expect(selectStep({ missions: [buildMission()] })).toEqual({
    kind: 'drill',
    drillId: 'reading-fog',
  });
});

test('a finished mission leads to its completion screen', () => {
  expect(selectStep({ missions: [finishedMission] })).toEqual({
    kind: 'missionComplete',
    missionId: 'mission-1',
  });
});

test("a mission whose completion was shown gives way to Home's next action", () => {
  const step = selectStep({ missions: [finishedMission], acknowledgedMissionIds: ['mission-1'] });

  expect(step).toEqual({ kind: 'drill', drillId: 'writing-traffic' });
});

test('a next action that is not a drill leads to Home', () => {
  expect(selectStep({ nextAction: { kind: 'remeasure' } })).toEqual({ kind: 'home' });
});

test('a stale next action does not repeat the finished drill', () => {
  const nextAction = { kind: 'drill', drill: buildDrillSummary() };

  expect(selectStep({ nextAction })).toEqual({ kind: 'catalogue' });
});

test('a drill that cannot start is not offered', () => {
  const step = selectStep({ missions: [buildMission()], canStartDrill: () => false });

  expect(step).toEqual({ kind: 'catalogue' });
});
