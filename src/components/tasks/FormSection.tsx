import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { AppText, Notice } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

export function FormSection({
  title,
  error,
  children,
}: PropsWithChildren<{ title: string; error?: string | false }>) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2.5 pb-1.5`}>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {error ? <Notice tone="danger" message={error} /> : null}
      {children}
    </View>
  );
}
