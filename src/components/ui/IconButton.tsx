import { useTheme } from '@/contexts/ThemeContext';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { classes: 'border border-border bg-surface', color: 'text' },
  primary: { classes: 'bg-primary', color: 'onSolid' },
  plain: { classes: '', color: 'muted' },
} as const;

interface IconButtonProps extends Action {
  icon: IconName;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

/** A round button. Only screen readers get its label. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled = false,
}: IconButtonProps) {
  const { tw } = useTheme();
  const { classes, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        tw`size-11 items-center justify-center rounded-full ${classes}`,
        isDisabled && tw`opacity-40`,
      ]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
