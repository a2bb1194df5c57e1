import Svg, { Circle, G, Rect } from 'react-native-svg';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface LogoProps {
  size: number;
  color?: ColorName;
  dotColor?: ColorName;
}

export function Logo({ size, color = 'onHero', dotColor = 'accent' }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <G fill={colors[color]}>
        <Rect x={6} y={75} width={30} height={45} rx={13} />
        <Rect x={45} y={55} width={30} height={65} rx={13} />
        <Rect x={84} y={37} width={30} height={83} rx={13} />
      </G>
      <Circle cx={99} cy={15} r={15} fill={colors[dotColor]} />
    </Svg>
  );
}
