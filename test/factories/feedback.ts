import type {
  Annotation,
  Attempt,
  AttemptFeedback,
  CriterionBand,
  LinkedEssayAnalysis,
  Rating,
  RecordingAnalysis,
  Skill,
  SpeechMetrics,
} from '@/api';
import { listSkillCriteria } from '@/domain/criteria';

import { buildEssayAttempt } from './attempts';
import { buildSpeakingGroup } from './content';

export function buildRecordingAttempt(overrides: Partial<Attempt> = {}): Attempt {
  return buildEssayAttempt({
    skill: 'S',
    drillId: 'speaking-skill',
    title: 'A skill you learned',
    group: buildSpeakingGroup(),
    text: null,
    wordCount: null,
    recording: { id: 'recording-1', durationSeconds: 114, fileFormat: 'm4a' },
    ...overrides,
  });
}

/** bands are in the order of skill's criteria. */
export function buildCriterionBands(bands: number[], skill: Skill = 'W'): CriterionBand[] {
  return bands.map((band, index) => ({ criterion: listSkillCriteria(skill)[index], band }));
}

/** An annotation on "good thing" in buildEssayAttempt's text. */
export function buildAnnotation(overrides: Partial<Annotation> = {}): Annotation {
  return {
    criterion: 'writing_lexical_resource',
    comment: 'Name what kind of thing it is.',
    suggestion: 'sensible policy',
    start: 22,
    end: 32,
    audioSeconds: null,
    ...overrides,
  };
}

export function buildRating(overrides: Partial<Rating> = {}): Rating {
  return {
    source: 'mentor',
    band: 5.5,
    criterionBands: buildCriterionBands([6, 6, 5, 6]),
    comment: 'A clear position.',
    annotations: [],
    rater: { id: 'mentor-1', displayName: 'Emma Walsh' },
    ratedAt: '2027-01-07T12:00:00Z',
    ...overrides,
  };
}

export function buildAiRating(overrides: Partial<Rating> = {}): Rating {
  return buildRating({
    source: 'ai',
    band: 6.5,
    criterionBands: buildCriterionBands([7, 6.5, 6.5, 6.5]),
    comment: 'Add a second reason.',
    rater: null,
    ...overrides,
  });
}

/** Its one annotation is on "good" in buildEssayAttempt's text. */
export function buildEssayAnalysis(): LinkedEssayAnalysis {
  return {
    annotations: [
      {
        start: 22,
        end: 26,
        ruleCode: 'overused_word',
        criterion: 'writing_lexical_resource',
        suggestion: null,
        occurrenceCount: 9,
        drillId: 'writing-collocations',
      },
    ],
    paragraphCount: 4,
    sentenceCount: 11,
    sentenceVariety: { shortCount: 2, mediumCount: 8, longCount: 1, complexCount: 6 },
    linkingDevices: [{ phrase: 'however', occurrenceCount: 2 }],
    copiedWordCount: 0,
  };
}

export function buildRecordingAnalysis(
  speechOverrides: Partial<SpeechMetrics> = {},
): RecordingAnalysis {
  return {
    durationSeconds: 114,
    speech: {
      speakingSeconds: 107,
      syllablesPerMinute: 181.6,
      pauseRatio: 0.04,
      pauseCount: 2,
      longestPauseSeconds: 3,
      isNoisy: false,
      ...speechOverrides,
    },
    segments: [
      { kind: 'speech', startSeconds: 1, endSeconds: 20 },
      { kind: 'pause', startSeconds: 20, endSeconds: 21 },
      { kind: 'speech', startSeconds: 21, endSeconds: 60 },
      { kind: 'pause', startSeconds: 60, endSeconds: 63 },
      { kind: 'speech', startSeconds: 63, endSeconds: 112 },
    ],
  };
}

/** The feedback of other practice that waits for a mentor. */
export function buildFeedback(overrides: Partial<AttemptFeedback> = {}): AttemptFeedback {
  return {
    attemptId: 'attempt-1',
    stage: 'waiting_for_mentor',
    reviewReason: 'practice',
    canRequestReview: true,
    essayAnalysis: null,
    recordingAnalysis: null,
    aiRating: null,
    unratedComment: null,
    drillIdByCriterion: { writing_lexical_resource: 'writing-collocations' },
    ...overrides,
  };
}
