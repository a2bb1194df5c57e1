import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { FONTS, TEXT_VARIANTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { AlertText } from './AlertText';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed text input with no frame, for editors that draw their own. */
export function AppTextInput({ style, ...props }: AppTextInputProps) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[
        {
          color: colors.text,
          fontFamily: FONTS.regular.family,
          fontSize: TEXT_VARIANTS.body.fontSize,
        },
        // The frame shows the focus.
        { outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
      {...props}
    />
  );
}

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Gives the label to screen readers only. */
  isLabelHidden?: boolean;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  trailing,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { tw } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={tw`gap-1.5`}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="muted">
          {label}
        </AppText>
      )}
      <View
        style={[
          tw`flex-row items-center gap-2.5 rounded-xl border border-inputBorder bg-surface pl-3.5 pr-1`,
          isFocused && tw`border-primary`,
          Boolean(error) && tw`border-danger`,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <AppTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[tw`min-h-12.5 min-w-0 flex-1 py-3 pr-2.5`, style]}
          {...props}
        />
        {trailing}
      </View>
      {error ? <AlertText color="danger" message={error} /> : null}
    </View>
  );
}
