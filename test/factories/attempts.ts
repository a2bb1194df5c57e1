import type { Attempt, AttemptSummary, ItemResult } from '@/api';

import { buildEssayGroup, buildGroup, buildListeningGroup } from './content';

export function buildAttemptSummary(overrides: Partial<AttemptSummary> = {}): AttemptSummary {
  return {
    id: 'attempt-1',
    userId: 'student-1',
    kind: 'drill',
    skill: 'R',
    drillId: 'reading-bees',
    assessmentId: null,
    title: 'Urban beekeeping',
    isProductive: false,
    status: 'done',
    score: 1,
    maxScore: 2,
    band: null,
    createdAt: '2027-01-06T12:00:00Z',
    ...overrides,
  };
}

function buildItemResult(overrides: Partial<ItemResult> = {}): ItemResult {
  return {
    itemId: 'reading-bees.q1',
    isCorrect: false,
    score: 0,
    maxScore: 1,
    answerTexts: ['Not Given'],
    correctAnswerTexts: ['False'],
    errorType: 'false_vs_not_given',
    explanation: 'The passage says the opposite.',
    evidence: {
      excerpt: 'rooftop colonies often out-produce those on farmland',
      text: buildGroup().passage[0].text,
      paragraphLabel: 'A',
      speaker: null,
      clip: null,
    },
    ...overrides,
  };
}

/** A Reading attempt whose first answer is wrong and whose second is right. */
export function buildAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return {
    ...buildAttemptSummary(),
    versionId: 'version-1',
    group: buildGroup(),
    answers: { 'reading-bees.q1': ['C'], 'reading-bees.q2': ['parks'] },
    itemResults: [
      buildItemResult(),
      buildItemResult({
        itemId: 'reading-bees.q2',
        isCorrect: true,
        score: 1,
        answerTexts: ['parks'],
        correctAnswerTexts: ['parks'],
        errorType: null,
        explanation: 'The flowers are in parks.',
        evidence: null,
      }),
    ],
    errorTypeCounts: [{ errorType: 'false_vs_not_given', errorCount: 1 }],
    transcript: [],
    text: null,
    wordCount: null,
    recording: null,
    recordingTranscript: null,
    rating: null,
    modelAnswer: null,
    selfCheck: [],
    audioUri: null,
    aiFeedback: null,
    rewriteOf: null,
    reviewRequestedAt: null,
    ...overrides,
  };
}

/** A Listening attempt whose only answer is wrong. Its evidence is from 64 to 69 seconds. */
export function buildListeningAttempt(): Attempt {
  const line = {
    speaker: 'Clerk',
    text: 'Sorry, it is free from half past four.',
    clip: { startSeconds: 64, endSeconds: 69 },
  };
  return buildAttempt({
    skill: 'L',
    drillId: 'listening-hall',
    title: 'Booking a hall',
    score: 0,
    maxScore: 1,
    group: buildListeningGroup(),
    answers: { 'listening-hall.q1': ['4 pm'] },
    transcript: [line],
    errorTypeCounts: [{ errorType: 'missed_correction', errorCount: 1 }],
    itemResults: [
      buildItemResult({
        itemId: 'listening-hall.q1',
        answerTexts: ['4 pm'],
        correctAnswerTexts: ['4.30 pm', '16:30'],
        errorType: 'missed_correction',
        explanation: 'The clerk corrects the time.',
        evidence: { ...line, excerpt: 'half past four', paragraphLabel: null },
      }),
    ],
  });
}

export function buildEssayAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return buildAttempt({
    skill: 'W',
    drillId: 'writing-traffic',
    title: 'City traffic',
    isProductive: true,
    status: 'feedback_pending',
    score: null,
    maxScore: null,
    group: buildEssayGroup(),
    answers: {},
    itemResults: [],
    errorTypeCounts: [],
    text: 'Charging drivers is a good thing.',
    wordCount: 6,
    modelAnswer: { text: 'Congestion charges are a sensible policy.', annotations: [] },
    selfCheck: ['I gave my opinion in the introduction.'],
    ...overrides,
  });
}
