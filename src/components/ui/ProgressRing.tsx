import { View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName, TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAnimatedProgress } from '@/hooks/useAnimatedProgress';

import { AppText } from './AppText';
import type { ProgressProps } from './ProgressBar';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZES = {
  compact: { diameter: 52, strokeWidth: 4, variant: 'subheading' },
  small: { diameter: 58, strokeWidth: 5, variant: 'subheading' },
  medium: { diameter: 76, strokeWidth: 7, variant: 'heading' },
  large: { diameter: 92, strokeWidth: 8, variant: 'title' },
} as const;

interface ProgressRingProps extends ProgressProps {
  /** The text in the centre. */
  label: string;
  labelColor?: ColorName;
  /** Overrides the size's text style, for a label that would touch the ring. */
  labelVariant?: TextVariant;
  size?: keyof typeof SIZES;
}

export function ProgressRing({
  progress,
  label,
  size = 'small',
  color = 'primary',
  trackColor = 'track',
  labelColor = 'text',
  labelVariant,
}: ProgressRingProps) {
  const { tw, colors } = useTheme();
  const { diameter, strokeWidth, variant } = SIZES[size];
  const radius = (diameter - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: diameter / 2, cy: diameter / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedProgress = useAnimatedProgress(progress);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedProgress.get()),
  }));

  return (
    <View style={[tw`items-center justify-center`, { width: diameter, height: diameter }]}>
      <View aria-hidden style={[tw`absolute`, { transform: [{ rotate: '-90deg' }] }]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circleProps}
            animatedProps={animatedProps}
            stroke={colors[color]}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText variant={labelVariant ?? variant} color={labelColor} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </View>
  );
}
