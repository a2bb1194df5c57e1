import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { Chart } from '@/api';
import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

import { SeriesArea, SeriesLine } from './Series';

export function AreaSwatch({ index }: { index: number }) {
  return (
    <Svg width={18} height={18}>
      <SeriesArea index={index} outline="M1 1h16v16h-16Z" />
    </Svg>
  );
}

function LineSwatch({ index }: { index: number }) {
  return (
    <Svg width={32} height={18}>
      <SeriesLine index={index} points={['0 9', '32 9']} markerPoints={['16 9']} />
    </Svg>
  );
}

export function ChartLegend({ chart, kind }: { chart: Chart; kind: 'area' | 'line' }) {
  const { tw } = useTheme();
  const Swatch = kind === 'area' ? AreaSwatch : LineSwatch;
  return (
    <View aria-hidden style={tw`flex-row flex-wrap gap-x-4 gap-y-1.5`}>
      {chart.series.map(({ name }, index) => (
        <View key={name} style={tw`flex-row items-center gap-1.5`}>
          <Swatch index={index} />
          <AppText variant="caption" style={tw`shrink`}>
            {name}
          </AppText>
        </View>
      ))}
    </View>
  );
}
