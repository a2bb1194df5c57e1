import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const DURATION_MS = 450;

/** Follows progress, clamped to 0–1. Reanimated skips the animation when motion is reduced. */
export function useAnimatedProgress(progress: number): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    animatedProgress.set(withTiming(Math.min(Math.max(progress, 0), 1), { duration: DURATION_MS }));
  }, [animatedProgress, progress]);
  return animatedProgress;
}
