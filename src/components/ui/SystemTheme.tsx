import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { usePreference } from '@/hooks/usePreference';

/** Applies the theme to what the system draws: its bars, scroll indicators, menus and root view. */
export function SystemTheme() {
  const { colors, isDark } = useTheme();
  const [appearance] = usePreference('appearance');
  const barStyle = isDark ? 'light' : 'dark';

  useEffect(() => {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(console.warn);
  }, [colors]);

  return (
    <>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
    </>
  );
}
