import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';

export interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Screen readers skip the bar, so its value must also be in nearby text. */
export function ProgressBar({ progress, color = 'primary', trackColor = 'track' }: ProgressProps) {
  const { tw } = useTheme();
  const animatedProgress = useAnimatedProgress(progress);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedProgress.get() * 100}%` }));

  return (
    <View aria-hidden style={tw`h-2 overflow-hidden rounded-full bg-${trackColor}`}>
      <Animated.View style={[tw`h-full rounded-full bg-${color}`, fillStyle]} />
    </View>
  );
}
