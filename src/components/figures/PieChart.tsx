import { View } from 'react-native';

import type { Chart, ChartSeries } from '@/api';
import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { describeChart } from '@/domain/figures';

import { AreaSwatch } from './ChartLegend';
import { FigureCanvas } from './FigureCanvas';
import { SeriesArea } from './Series';

const SIZE = 130;
const CENTER = SIZE / 2;
const RADIUS = CENTER - 1;

/** One pie for each series. */
export function PieChart({ chart }: { chart: Chart }) {
  return chart.series.map((series) => <Pie key={series.name} chart={chart} series={series} />);
}

function Pie({ chart, series }: { chart: Chart; series: ChartSeries }) {
  const { tw } = useTheme();
  const sumFirstValues = (count: number) =>
    series.values.slice(0, count).reduce((sum, value) => sum + value, 0);
  const getStartTurn = (index: number) =>
    sumFirstValues(index) / sumFirstValues(series.values.length);

  return (
    <View style={tw`flex-row items-center gap-4`}>
      <View style={tw`flex-1`}>
        <FigureCanvas
          width={SIZE}
          height={SIZE}
          description={describeChart({ ...chart, series: [series] })}
        >
          {chart.categories.map((category, index) => (
            <SeriesArea
              key={category}
              index={index}
              outline={buildSliceOutline(getStartTurn(index), getStartTurn(index + 1))}
            />
          ))}
        </FigureCanvas>
      </View>
      <View aria-hidden style={tw`flex-1 gap-1.5`}>
        <AppText variant="subheading">{series.name}</AppText>
        {chart.categories.map((category, index) => (
          <View key={category} style={tw`flex-row items-center gap-1.5`}>
            <AreaSwatch index={index} />
            <AppText variant="caption" style={tw`flex-1`}>
              {category}
            </AppText>
            <AppText variant="captionStrong">{series.values[index]}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Turns run clockwise from 0 at the top to 1. Two arcs, unlike one, can also draw a full circle. */
function buildSliceOutline(startTurn: number, endTurn: number): string {
  const getPoint = (turn: number) => {
    const angle = 2 * Math.PI * turn;
    return `${CENTER + RADIUS * Math.sin(angle)} ${CENTER - RADIUS * Math.cos(angle)}`;
  };
  const buildArc = (turn: number) => `A${RADIUS} ${RADIUS} 0 0 1 ${getPoint(turn)}`;
  const arcs = buildArc((startTurn + endTurn) / 2) + buildArc(endTurn);
  return `M${CENTER} ${CENTER}L${getPoint(startTurn)}${arcs}Z`;
}
