import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  badge?: ReactNode;
  action?: Action;
}

export function SectionHeader({ title, badge, action }: SectionHeaderProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`-mb-2 -mt-1 min-h-11 flex-row items-center gap-2`}>
      <AppText role="heading" variant="subheading" style={tw`shrink`}>
        {title}
      </AppText>
      {badge}
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={tw`ml-auto min-h-11 min-w-11 items-end justify-center`}
        >
          <AppText variant="captionStrong" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}
