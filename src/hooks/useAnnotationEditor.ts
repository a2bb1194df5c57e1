import { useCallback, useState } from 'react';

import type { Annotation } from '@/api';
import { isAnnotationBlank, REVIEW_LIMITS } from '@/domain/review-content';

interface EditorState {
  annotation: Annotation;
  otherAnnotations: Annotation[];
}

export type AnnotationEditor = ReturnType<typeof useAnnotationEditor>;

/**
 * Edits one annotation, which may be new. Every change goes to onChange at once, so closing the
 * editor loses nothing. A blank annotation is left out.
 */
export function useAnnotationEditor(
  annotations: Annotation[],
  onChange: (annotations: Annotation[]) => void,
) {
  const [state, setState] = useState<EditorState | null>(null);
  const otherAnnotations = state?.otherAnnotations ?? annotations;

  const openAnnotation = useCallback(
    (annotation: Annotation) =>
      setState({
        annotation,
        otherAnnotations: annotations.filter((other) => other !== annotation),
      }),
    [annotations],
  );

  return {
    annotation: state?.annotation,
    isOverLimit: otherAnnotations.length >= REVIEW_LIMITS.annotationCount,
    openAnnotation,
    closeAnnotation: () => setState(null),
    updateAnnotation(annotation: Annotation) {
      setState({ annotation, otherAnnotations });
      onChange(
        isAnnotationBlank(annotation) ? otherAnnotations : [...otherAnnotations, annotation],
      );
    },
    deleteAnnotation() {
      setState(null);
      onChange(otherAnnotations);
    },
  };
}
