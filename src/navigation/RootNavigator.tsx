import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { UserContext, UserServicesContext, useServices } from '@/contexts/ServicesContext';
import { usePreference } from '@/hooks/usePreference';
import { useSession } from '@/hooks/useSession';
import { useStartup } from '@/hooks/useStartup';
import { createQueryClient } from '@/lib/query-client';
import { LanguagePickerScreen } from '@/screens/account/LanguagePickerScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';

import { SignedInNavigator } from './SignedInNavigator';

export function RootNavigator() {
  const isReady = useStartup();
  const session = useSession();
  const user = useStore(useServices().account, (state) => state.user);
  const [hasConfirmedLanguage] = usePreference('hasConfirmedLanguage');
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  if (session.status === 'signedIn' && user) {
    return (
      <UserServicesContext value={session.userServices}>
        <UserContext value={user}>
          <QueryClientProvider client={session.userServices.queryClient}>
            <SignedInNavigator />
          </QueryClientProvider>
        </UserContext>
      </UserServicesContext>
    );
  }

  return (
    <QueryClientProvider client={signedOutQueryClient}>
      {hasConfirmedLanguage ? <SignInScreen /> : <LanguagePickerScreen />}
    </QueryClientProvider>
  );
}
