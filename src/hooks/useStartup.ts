import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { FONTS } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';

import { useSession } from './useSession';

const FONT_SOURCES = {
  ...Ionicons.font,
  [FONTS.heading.family]: require('../../assets/fonts/Nunito-ExtraBold.ttf'),
  [FONTS.strong.family]: require('../../assets/fonts/HankenGrotesk-SemiBold.ttf'),
  [FONTS.regular.family]: require('../../assets/fonts/HankenGrotesk-Regular.ttf'),
};

/** Loads the fonts and the saved session. Returns whether the first screen can be drawn. */
export function useStartup(): boolean {
  const { session } = useServices();
  const { showBoundary } = useErrorBoundary();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const isRestoring = useSession().status === 'restoring';

  useEffect(() => {
    if (isRestoring) session.restoreSession().catch(showBoundary);
  }, [isRestoring, session, showBoundary]);

  return !isRestoring && (areFontsLoaded || fontError !== null);
}
