import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon, type IconName } from './Icon';

export interface IllustrationProps {
  icon: IconName;
  tone?: Tone;
}

/** A card that shows icon, beside the logo's rising steps. */
export function Illustration({ icon, tone = 'primary' }: IllustrationProps) {
  const { tw, colors } = useTheme();
  return (
    <View aria-hidden style={tw`self-center`}>
      <Svg width={200} height={150}>
        <Path
          d="M22 84C14 44 52 8 100 10c46 2 88 26 84 72-3 40-34 58-82 58-44 0-73-18-80-56Z"
          fill={colors[`${tone}Tint`]}
        />
        <G fill={colors[tone]}>
          <Rect x={114} y={102} width={16} height={26} rx={7} opacity={0.35} />
          <Rect x={134} y={86} width={16} height={42} rx={7} opacity={0.6} />
          <Rect x={154} y={68} width={16} height={60} rx={7} />
          <Path d="M18 30l2.5 6.5L27 39l-6.5 2.5L18 48l-2.5-6.5L9 39l6.5-2.5Z" opacity={0.5} />
        </G>
        <Circle cx={162} cy={55} r={8} fill={colors.accent} />
        <Rect
          x={34}
          y={36}
          width={74}
          height={92}
          rx={16}
          fill={colors.surface}
          stroke={colors.border}
        />
        <G fill={colors.track}>
          <Rect x={47} y={98} width={48} height={6} rx={3} />
          <Rect x={56} y={109} width={30} height={6} rx={3} />
        </G>
      </Svg>
      <View style={tw`absolute left-[34px] top-[48px] w-[74px] items-center`}>
        <Icon name={icon} size={38} color={tone} />
      </View>
    </View>
  );
}
