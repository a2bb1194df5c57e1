import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Text, type TextProps } from 'react-native-svg';

import { type ColorName, FONTS } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface FigureCanvasProps {
  width: number;
  height: number;
  /** The text equivalent for screen readers. */
  description: string;
}

/** An SVG of width by height units, scaled to the width of its parent. */
export function FigureCanvas({
  width,
  height,
  description,
  children,
}: PropsWithChildren<FigureCanvasProps>) {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[tw`w-full`, { aspectRatio: width / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface FigureLabelProps {
  x: number;
  /** The vertical centre of the text. */
  y: number;
  text: string | number;
  anchor?: TextProps['textAnchor'];
  color?: ColorName;
  font?: keyof typeof FONTS;
}

export function FigureLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'text',
  font = 'regular',
}: FigureLabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + 4.5}
      fill={colors[color]}
      fontFamily={FONTS[font].family}
      fontSize={13}
      textAnchor={anchor}
    >
      {String(text)}
    </Text>
  );
}
