import { createContext, type PropsWithChildren, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Theme, THEMES } from '@/lib/theme';
import type { AppearancePreference } from '@/store/preferences.store';

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({
  appearance,
  children,
}: PropsWithChildren<{ appearance: AppearancePreference }>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemScheme : appearance];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
