import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/contexts/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting whose whole row is the switch's tap target. */
export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps) {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={tw`w-13 rounded-full p-0.5 ${isOn ? 'bg-primary' : 'bg-inputBorder'}`}>
          <Animated.View style={[tw`size-7 rounded-full bg-onHero`, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}
