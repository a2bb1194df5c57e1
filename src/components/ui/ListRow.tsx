import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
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
  subtitleColor = 'muted',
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
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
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
