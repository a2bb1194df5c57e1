import { create, type TailwindFn } from 'twrnc';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/theme';

export interface Theme {
  /** Tailwind classes whose colours are the keys of `colors`: tw`bg-primaryTint`. */
  tw: TailwindFn;
  colors: ThemeColors;
  isDark: boolean;
}

function createTheme(colors: ThemeColors, isDark: boolean): Theme {
  return { tw: create({ theme: { colors } }), colors, isDark };
}

export const THEMES = {
  light: createTheme(LIGHT_COLORS, false),
  dark: createTheme(DARK_COLORS, true),
};
