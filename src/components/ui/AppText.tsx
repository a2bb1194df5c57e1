import { Children, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, FONTS, TEXT_VARIANTS, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const CJK_PATTERN = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps) {
  const { colors } = useTheme();
  const { font, ...size } = TEXT_VARIANTS[variant];
  const fontStyle: TextStyle = hasCjkText(props.children)
    ? { fontWeight: FONTS[font].systemWeight }
    : { fontFamily: FONTS[font].family };

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={font === 'heading' ? 1.5 : 2}
      style={[fontStyle, size, { color: colors[color] }, style]}
      {...props}
    />
  );
}

function hasCjkText(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && CJK_PATTERN.test(child),
  );
}
