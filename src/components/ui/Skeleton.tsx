import { useEffect } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';

import { Card, CardList } from './Card';

/** A pulsing block. style gives it the size and shape of the content that is loading. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const { tw } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View style={[tw`rounded-2xl bg-track`, style, pulseStyle]} />;
}

export function ListSkeleton({ rowCount }: { rowCount: number }) {
  const { tw } = useTheme();
  return (
    <CardList>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={tw`flex-row items-center gap-3 py-3`}>
          <Skeleton style={tw`size-11 rounded-xl`} />
          <View style={tw`flex-1 gap-2`}>
            <Skeleton style={tw`h-4 w-3/4`} />
            <Skeleton style={tw`h-3 w-2/5`} />
          </View>
        </View>
      ))}
    </CardList>
  );
}

/** A card with a title above labelled bars. */
export function BarChartSkeleton({ barCount }: { barCount: number }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-5`}>
      <Skeleton style={tw`h-5 w-2/5`} />
      {Array.from({ length: barCount }, (_, index) => (
        <View key={index} style={tw`gap-2.5`}>
          <Skeleton style={tw`h-4 w-1/2`} />
          <Skeleton style={tw`h-2`} />
        </View>
      ))}
    </Card>
  );
}
