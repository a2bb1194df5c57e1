import { Text } from 'react-native';

import { AppText } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { AnnotationSource, TextAnnotation } from '@/domain/annotations';
import { sliceText, splitRange, type TextRange, type TextSegment } from '@/domain/text-ranges';

export const HIGHLIGHT_COLORS: Record<AnnotationSource, ColorName> = {
  mentor: 'highlight',
  ai: 'readingTint',
  analysis: 'dangerTint',
  modelAnswer: 'primaryTint',
};

interface AnnotatedRangeProps {
  text: string;
  range: TextRange;
  annotations: TextAnnotation[];
  openAnnotations: TextAnnotation[];
  onPressSegment: (segment: TextSegment<TextAnnotation>) => void;
}

/** One range of text, in which the annotated words are links. */
export function AnnotatedRange({
  text,
  range,
  annotations,
  openAnnotations,
  onPressSegment,
}: AnnotatedRangeProps) {
  const { tw } = useTheme();
  if (range.start === range.end) return null;

  return (
    <AppText variant="passage">
      {splitRange(range, annotations).map((segment) => {
        const [firstAnnotation] = segment.marks;
        if (!firstAnnotation) return sliceText(text, segment);
        const isOpen = segment.marks.some((annotation) => openAnnotations.includes(annotation));
        const colorClasses = isOpen
          ? 'bg-accent text-onAccent'
          : `bg-${HIGHLIGHT_COLORS[firstAnnotation.source]}`;
        return (
          <Text
            key={segment.start}
            role="link"
            aria-expanded={isOpen}
            onPress={() => onPressSegment(segment)}
            style={tw`underline ${colorClasses}`}
          >
            {sliceText(text, segment)}
          </Text>
        );
      })}
    </AppText>
  );
}
