import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';

import { OfflineBanner } from './OfflineBanner';

interface ScreenProps {
  header: ReactNode;
  /** Replaces the offline banner's text. */
  offlineMessage?: string;
}

/** The frame of every screen. Its children are a ScreenBody or a list, then a ScreenFooter. */
export function Screen({ header, offlineMessage, children }: PropsWithChildren<ScreenProps>) {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the children have padded for.
      keyboardVerticalOffset={-bottomInset}
      style={[tw`flex-1 bg-background`, { paddingTop: top }]}
    >
      {header}
      <OfflineBanner message={offlineMessage} />
      {children}
    </KeyboardAvoidingView>
  );
}

/** The bar that holds a screen's primary action, above the keyboard and the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const { tw } = useTheme();
  const bottomInset = useBottomInset();
  return (
    <View
      style={[
        tw`gap-2 border-t border-border bg-surface px-5 pt-3`,
        { paddingBottom: bottomInset + 12 },
      ]}
    >
      {children}
    </View>
  );
}

/** Returns the height that content must keep clear at the bottom. A tab bar covers it itself. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}
