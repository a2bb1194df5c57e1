import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { type Action, Button } from './Button';
import { Illustration, type IllustrationProps } from './Illustration';

interface EmptyStateProps extends IllustrationProps {
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-2 px-2 py-6`}>
      <Illustration icon={icon} tone={tone} />
      <AppText role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText color="muted" style={tw`text-center`}>
        {message}
      </AppText>
      {action && <Button {...action} style={tw`mt-3 min-w-44 max-w-full px-6`} />}
    </View>
  );
}
