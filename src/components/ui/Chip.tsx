import type { PropsWithChildren } from 'react';
import { ScrollView } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { classes: 'border-border bg-surface', color: 'text' },
  selected: { classes: 'border-selected bg-selected', color: 'onSolid' },
  hero: { classes: 'border-transparent bg-heroPill', color: 'onHero' },
} as const;

interface ChipProps extends Action {
  /** Given for a filter, which screen readers announce as a radio button. Omitted for an action. */
  isSelected?: boolean;
  icon?: IconName;
  variant?: 'outlined' | 'hero';
}

export function Chip({ label, onPress, isSelected, icon, variant = 'outlined' }: ChipProps) {
  const { tw } = useTheme();
  const { classes, color } = VARIANTS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={tw`min-h-11 flex-row items-center gap-1.5 rounded-full border px-4 ${classes}`}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, through the page margins. */
export function ChipRow({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-5 shrink-0 grow-0`}
      contentContainerStyle={tw`gap-2 px-5`}
    >
      {children}
    </ScrollView>
  );
}
