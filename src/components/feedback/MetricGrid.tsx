import { View } from 'react-native';

import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

export function MetricGrid({ metrics }: { metrics: { label: string; value: string | number }[] }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={tw`grow basis-2/5 rounded-xl bg-background p-3`}
        >
          <AppText variant="heading">{value}</AppText>
          <AppText variant="caption" color="muted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}
