import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps extends Action {
  icon?: IconName;
  trailingIcon?: IconName;
  color?: ColorName;
}

/** A secondary action inside a card. */
export function TextButton({
  label,
  onPress,
  icon,
  trailingIcon,
  color = 'primary',
}: TextButtonProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      onPress={() => onPress()}
      style={tw`min-h-11 min-w-11 max-w-full flex-row items-center gap-1.5 self-start`}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} style={tw`shrink`}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}
