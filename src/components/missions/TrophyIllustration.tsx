import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';

const CONFETTI = [
  { x: 14, y: 40, angle: 25, color: 'accent' },
  { x: 46, y: 8, angle: -35, color: 'onHero' },
  { x: 30, y: 92, angle: 70, color: 'onHero' },
  { x: 8, y: 132, angle: -20, color: 'accent' },
  { x: 52, y: 150, angle: 45, color: 'accent' },
  { x: 182, y: 6, angle: 40, color: 'accent' },
  { x: 222, y: 34, angle: -25, color: 'onHero' },
  { x: 206, y: 80, angle: -65, color: 'accent' },
  { x: 226, y: 124, angle: 30, color: 'accent' },
  { x: 186, y: 148, angle: -45, color: 'onHero' },
] as const;

/** A trophy for a HeroCard, with confetti that expands from it. */
export function TrophyIllustration() {
  const { tw, colors } = useTheme();
  const progress = useAnimatedProgress(1);
  const expansionStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));

  return (
    <View aria-hidden style={tw`items-center justify-center`}>
      <Animated.View style={expansionStyle}>
        <Svg width={240} height={172}>
          <Circle cx={120} cy={86} r={76} fill={colors.onHero} opacity={0.08} />
          <Circle cx={120} cy={86} r={62} fill={colors.onHero} opacity={0.12} />
          {CONFETTI.map(({ x, y, angle, color }) => (
            <Rect
              key={`${x} ${y}`}
              width={6}
              height={14}
              rx={3}
              fill={colors[color]}
              transform={`translate(${x} ${y}) rotate(${angle} 3 7)`}
            />
          ))}
        </Svg>
      </Animated.View>
      <View style={tw`absolute size-24 items-center justify-center rounded-full bg-accent`}>
        <Icon name="trophy" size={48} color="onAccent" />
      </View>
    </View>
  );
}
