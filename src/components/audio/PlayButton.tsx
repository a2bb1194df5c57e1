import { ActivityIndicator } from 'react-native';

import { type Action, Icon, type IconName, Touchable } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface PlayButtonProps extends Action {
  icon: IconName;
  tone: Tone;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function PlayButton({ icon, tone, label, onPress, isLoading, isDisabled }: PlayButtonProps) {
  const { tw, colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      onPress={() => onPress()}
      style={tw`size-12 items-center justify-center rounded-full bg-${tone}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onSolid} />
      ) : (
        <Icon name={icon} size={22} color="onSolid" />
      )}
    </Touchable>
  );
}
