import { type Ref, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

import { useBottomInset } from './Screen';

type RefreshHandler = () => Promise<unknown>;

interface ScreenBodyProps extends ScrollViewProps {
  /** Enables pull to refresh. */
  onRefresh?: RefreshHandler;
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling content, with the page margins and the gap between cards. */
export function ScreenBody({ onRefresh, contentContainerStyle, ...props }: ScreenBodyProps) {
  const { tw } = useTheme();
  const scrollProps = useScrollProps(onRefresh);
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        scrollProps.contentContainerStyle,
        tw`gap-3.5`,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Returns the props that make a FlatList or SectionList a screen's body. */
export function useScrollProps(onRefresh?: RefreshHandler) {
  const { tw, colors } = useTheme();
  const bottomInset = useBottomInset();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshControl = onRefresh && (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.primary}
      // An offline refetch stays pending until the phone reconnects.
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );

  return {
    contentContainerStyle: [tw`grow px-5`, { paddingBottom: bottomInset + 24 }],
    keyboardShouldPersistTaps: 'handled',
    refreshControl,
    tabIndex: 0,
  } satisfies ScrollViewProps;
}
