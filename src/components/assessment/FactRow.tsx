import { View } from 'react-native';

import { AppText, Icon, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface FactRowProps {
  icon: IconName;
  text: string;
  tone?: Tone;
}

export function FactRow({ icon, text, tone = 'primary' }: FactRowProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-start gap-3`}>
      <Icon name={icon} size={21} color={tone} />
      <AppText style={tw`flex-1`}>{text}</AppText>
    </View>
  );
}
