import type {
  Annotation,
  AttemptFeedback,
  Criterion,
  LinkedRuleAnnotation,
  ModelAnswer,
  Rating,
} from '@/api';

import type { TextRange } from './text-ranges';

export type AnnotationSource = 'mentor' | 'ai' | 'analysis' | 'modelAnswer';

/** An annotation on a text range, from any source. */
export interface TextAnnotation extends TextRange {
  source: AnnotationSource;
  criterion: Criterion;
  comment: string;
  suggestion: string | null;
}

export type AudioAnnotation = Annotation & { audioSeconds: number };

export function hasTextRange(annotation: Annotation): annotation is Annotation & TextRange {
  return annotation.start !== null && annotation.end !== null;
}

/** Returns the annotations that have a timestamp, earliest first. */
export function listAudioAnnotations(annotations: Annotation[]): AudioAnnotation[] {
  return annotations
    .filter((annotation): annotation is AudioAnnotation => annotation.audioSeconds !== null)
    .sort((first, second) => first.audioSeconds - second.audioSeconds);
}

/** Returns the mentor's, the AI's and the built-in annotations, in text order. */
export function collectTextAnnotations(
  review: Rating | null,
  { aiRating, essayAnalysis }: AttemptFeedback,
  describeRule: (annotation: LinkedRuleAnnotation) => string,
): TextAnnotation[] {
  const ruleAnnotations = (essayAnalysis?.annotations ?? []).map((annotation): TextAnnotation => ({
    ...annotation,
    source: 'analysis',
    comment: describeRule(annotation),
  }));
  return [
    ...listRatingAnnotations(review, 'mentor'),
    ...listRatingAnnotations(aiRating, 'ai'),
    ...ruleAnnotations,
  ].sort((first, second) => first.start - second.start);
}

export function locateModelAnnotations({ text, annotations }: ModelAnswer): TextAnnotation[] {
  return annotations.map(({ quote, criterion, comment }) => {
    const start = text.indexOf(quote);
    const end = start + quote.length;
    return { source: 'modelAnswer', start, end, criterion, comment, suggestion: null };
  });
}

function listRatingAnnotations(rating: Rating | null, source: AnnotationSource): TextAnnotation[] {
  return (rating?.annotations ?? [])
    .filter(hasTextRange)
    .map((annotation) => ({ ...annotation, source }));
}
