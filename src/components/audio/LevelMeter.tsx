import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '@/contexts/ThemeContext';
import { LEVEL_COUNT, type Recorder } from '@/services/recorder';

const MIN_BAR_HEIGHT = 6;

/** The microphone's level over the last few seconds. */
export function LevelMeter({ recorder, height }: { recorder: Recorder; height: number }) {
  const { tw } = useTheme();
  const levels = useStore(recorder.state, (state) => state.levels);

  return (
    <View aria-hidden style={[tw`flex-row items-center justify-between self-stretch`, { height }]}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            tw`w-1 rounded-full ${index < levels.length ? 'bg-speaking' : 'bg-track'}`,
            { height: Math.max(MIN_BAR_HEIGHT, (levels[index] ?? 0) * height) },
          ]}
        />
      ))}
    </View>
  );
}
