import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SystemTheme } from '@/components/ui';
import { I18nProvider } from '@/contexts/I18nContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RecoveryScreen } from '@/screens/account/RecoveryScreen';
import type { Services } from '@/services/create-services';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const { appearance, language } = useStore(services.preferences);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider appearance={appearance}>
              <I18nProvider language={language}>
                <SystemTheme />
                <ErrorBoundary
                  FallbackComponent={RecoveryScreen}
                  onError={() => SplashScreen.hide()}
                >
                  <RootNavigator />
                </ErrorBoundary>
              </I18nProvider>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
