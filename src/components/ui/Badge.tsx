import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  /** "hero" is for a badge on a HeroCard. */
  tone?: Tone | 'hero';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, tone = 'primary', icon, style }: BadgeProps) {
  const { tw } = useTheme();
  const color = tone === 'hero' ? 'onHero' : tone;
  const background = tone === 'hero' ? 'heroPill' : `${tone}Tint`;
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1 bg-${background}`,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant="label" color={color} style={tw`shrink`}>
        {label}
      </AppText>
    </View>
  );
}
