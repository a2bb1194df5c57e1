import { View } from 'react-native';

import { AppText } from '@/components/ui';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function Legend({ entries }: { entries: { label: string; color: ColorName }[] }) {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`flex-row flex-wrap gap-x-4 gap-y-1`}>
      {entries.map(({ label, color }) => (
        <View key={label} style={tw`flex-row items-center gap-1.5`}>
          <View style={tw`size-3.5 rounded border border-inputBorder bg-${color}`} />
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
