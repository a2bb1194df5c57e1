import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Option } from '@/api';
import { AppText, Touchable, type TouchableProps } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

interface OptionRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  option: Option;
  isSelected: boolean;
  trailing?: ReactNode;
}

export function OptionRow({ option, isSelected, trailing, ...props }: OptionRowProps) {
  const { tw } = useTheme();
  return (
    <Touchable
      aria-label={`${option.letter}. ${option.text}`}
      style={[
        tw`min-h-14 flex-row items-center gap-3 rounded-2xl`,
        // The padding offsets the wider border, so that selecting never rewraps the text.
        isSelected
          ? tw`border-2 border-primary bg-primaryTint px-[11px] py-[9px]`
          : tw`border border-border bg-surface px-3 py-2.5`,
      ]}
      {...props}
    >
      <View
        style={[
          tw`size-8 items-center justify-center border`,
          props.role === 'checkbox' ? tw`rounded-lg` : tw`rounded-full`,
          isSelected ? tw`border-primary bg-primary` : tw`border-inputBorder`,
        ]}
      >
        <AppText
          variant="subheading"
          color={isSelected ? 'onSolid' : 'text'}
          allowFontScaling={false}
        >
          {option.letter}
        </AppText>
      </View>
      <AppText style={tw`flex-1`}>{option.text}</AppText>
      {trailing}
    </Touchable>
  );
}
