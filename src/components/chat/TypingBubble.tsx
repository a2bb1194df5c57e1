import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';

import { Bubble } from './MessageRow';

const DOT_DELAYS_MS = [0, 160, 320];

/** Decorative: the thread's header says that the partner is typing. */
export function TypingBubble() {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`items-start pt-1`}>
      <Bubble isOwn={false}>
        <View style={tw`h-5.5 flex-row items-center gap-1`}>
          {DOT_DELAYS_MS.map((delayMs) => (
            <TypingDot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
      </Bubble>
    </View>
  );
}

function TypingDot({ delayMs }: { delayMs: number }) {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true)));
  }, [delayMs, opacity]);

  return <Animated.View style={[tw`size-1.5 rounded-full bg-muted`, pulseStyle]} />;
}
