import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AppText } from './AppText';

/** A caption that screen readers announce when it appears. On a phone the role alone does not. */
export function AlertText({ message, color }: { message: string; color?: ColorName }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="caption" color={color}>
      {message}
    </AppText>
  );
}
