import { View } from 'react-native';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getInitials } from '@/domain/names';

import { AppText } from './AppText';

const TONES: Tone[] = ['primary', 'listening', 'reading', 'writing', 'speaking'];

const SIZES = {
  medium: { classes: 'size-11', variant: 'subheading' },
  large: { classes: 'size-20', variant: 'title' },
} as const;

export function Avatar({ name, size = 'medium' }: { name: string; size?: keyof typeof SIZES }) {
  const { tw } = useTheme();
  const { classes, variant } = SIZES[size];
  const tone = selectTone(name);
  return (
    <View
      aria-hidden
      style={tw`items-center justify-center rounded-full bg-${tone}Tint ${classes}`}
    >
      <AppText variant={variant} color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

function selectTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TONES[checksum % TONES.length] ?? 'primary';
}
