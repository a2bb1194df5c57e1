import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { tw } = useTheme();
  return (
    <View role="tablist" style={tw`flex-row rounded-2xl bg-track p-0.5`}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[
              tw`min-h-11 flex-1 justify-center rounded-[14px] border border-transparent px-2`,
              isSelected && tw`border-inputBorder bg-surface`,
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'text' : 'muted'}
              style={tw`text-center`}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
