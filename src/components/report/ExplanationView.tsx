import { View } from 'react-native';

import type { Explanation } from '@/api';
import { AppText, Icon } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

export function ExplanationView({ explanation }: { explanation: Explanation }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2.5`}>
      <View style={tw`gap-1`}>
        <AppText>{explanation.level}</AppText>
        <AppText variant="caption" color="muted">
          {explanation.result}
        </AppText>
      </View>
      <AdviceView advice={explanation.advice} />
    </View>
  );
}

/** What the next band asks for. */
export function AdviceView({ advice }: { advice: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-start gap-2.5 rounded-xl bg-background p-3`}>
      <Icon name="trending-up" color="primary" />
      <AppText style={tw`flex-1`}>{advice}</AppText>
    </View>
  );
}
