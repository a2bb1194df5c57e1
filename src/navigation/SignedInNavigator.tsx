import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo } from 'react';

import { NotificationHost } from '@/components/notifications/NotificationHost';
import { useUser } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';

import { TabNavigator } from './TabNavigator';
import { createLinkingOptions } from './linking';
import { listStackRoutes } from './routes';
import type { StackParams } from './types';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a rightward drag anywhere, such as on the seek bar, would close the screen.
  fullScreenGestureEnabled: false,
};

export function SignedInNavigator() {
  const { role } = useUser();
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => createLinkingOptions(role), [role]);
  const { background, border, primary, surface, text } = colors;
  const navigationColors = {
    ...DefaultTheme.colors,
    background,
    border,
    card: surface,
    primary,
    text,
  };

  return (
    <NavigationContainer
      documentTitle={{ enabled: false }}
      linking={linking}
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {listStackRoutes(role).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      <NotificationHost />
    </NavigationContainer>
  );
}
