import { EMPTY_DRAFT } from '@/domain/group-draft';
import { createTranslator } from '@/lib/i18n';
import { buildSpeakingGroup } from '@test/factories/content';

import { describeIncompleteAnswer } from './incomplete-answer';

function describeRecording({ durationSeconds, isTimed }) {
  const draft = {
    ...EMPTY_DRAFT,
    recording: { id: 'take', fileName: 'take.m4a', durationSeconds },
  };
  return describeIncompleteAnswer(createTranslator('en'), buildSpeakingGroup(), draft, isTimed);
}

test('a timed recording under a quarter of its speaking time needs confirmation', () => {
  expect(describeRecording({ durationSeconds: 29.6, isTimed: true })).toBe(
    'You spoke for only 0:29. Under 0:30, your provisional band stops at 4.0. Record again if you have time.',
  );
});

test('a timed recording of a quarter of its speaking time needs no confirmation', () => {
  expect(describeRecording({ durationSeconds: 30, isTimed: true })).toBeNull();
});

test('a short recording in a drill needs no confirmation', () => {
  expect(describeRecording({ durationSeconds: 3, isTimed: false })).toBeNull();
});
