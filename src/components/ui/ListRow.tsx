import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface RowTextProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
}

export interface ListRowProps extends RowTextProps, AccessibilityProps {
  leading?: ReactNode;
  /** Defaults to a chevron when the row has onPress. */
  trailing?: ReactNode;
  /** A control with its own tap target, beside the row's. */
  accessory?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  subtitleColor,
  leading,
  onPress,
  accessory,
  trailing = onPress && !accessory && <Icon name="chevron-forward" color="muted" />,
  ...accessibilityProps
}: ListRowProps) {
  const { tw } = useTheme();
  const rowStyle = tw`min-h-14 flex-1 flex-row items-center gap-3 py-3`;
  const content = (
    <>
      {leading}
      <RowText title={title} subtitle={subtitle} subtitleColor={subtitleColor} />
      {trailing}
    </>
  );

  return (
    <View style={tw`flex-row items-center gap-2`}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={rowStyle} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={rowStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {accessory}
    </View>
  );
}

/** A title above a subtitle, in the remaining width of a row. */
export function RowText({ title, subtitle, subtitleColor = 'muted' }: RowTextProps) {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-1 gap-0.5`}>
      <AppText variant="bodyStrong">{title}</AppText>
      {subtitle ? (
        <AppText variant="caption" color={subtitleColor}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
