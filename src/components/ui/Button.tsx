import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onSolid' },
  accent: { classes: 'bg-accent', color: 'onAccent' },
  secondary: { classes: 'border border-inputBorder bg-surface', color: 'text' },
  danger: { classes: 'bg-danger', color: 'onSolid' },
  plain: { classes: '', color: 'primary' },
} as const;

export type ButtonVariant = keyof typeof VARIANTS;

/** A labelled callback, for components that draw their own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const { tw, colors } = useTheme();
  const { classes, color } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        tw`min-h-13 flex-row items-center justify-center gap-2 rounded-2xl px-4 py-2 ${classes}`,
        isDisabled && tw`opacity-40`,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText variant="subheading" color={color} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </Touchable>
  );
}
