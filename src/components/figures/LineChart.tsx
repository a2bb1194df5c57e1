import { G, Line } from 'react-native-svg';

import type { Chart } from '@/api';
import { useTheme } from '@/contexts/ThemeContext';
import {
  calculateAxisTicks,
  convertChartToTable,
  describeChart,
  listChartValues,
} from '@/domain/figures';

import { ChartLegend } from './ChartLegend';
import { FigureCanvas, FigureLabel } from './FigureCanvas';
import { SeriesLine } from './Series';
import { TableFigure } from './TableFigure';

const WIDTH = 280;
const HEIGHT = 200;
const PLOT = { left: 34, top: 8, bottom: 174 };

/** The exact values are in a table, because labels would overlap where lines cross. */
export function LineChart({ chart }: { chart: Chart }) {
  const { colors } = useTheme();
  const ticks = calculateAxisTicks(listChartValues(chart));
  const minTick = Math.min(...ticks);
  const tickRange = Math.max(...ticks) - minTick;
  const getX = (index: number) =>
    PLOT.left + ((index + 0.5) / chart.categories.length) * (WIDTH - PLOT.left);
  const getY = (value: number) =>
    PLOT.bottom - ((value - minTick) / tickRange) * (PLOT.bottom - PLOT.top);
  const getPoint = (value: number, index: number) => `${getX(index)} ${getY(value)}`;

  return (
    <>
      <ChartLegend chart={chart} kind="line" />
      <FigureCanvas width={WIDTH} height={HEIGHT} description={describeChart(chart)}>
        {ticks.map((tick) => (
          <G key={tick} transform={`translate(0 ${getY(tick)})`}>
            <Line x1={PLOT.left} x2={WIDTH} stroke={tick === 0 ? colors.muted : colors.border} />
            <FigureLabel x={PLOT.left - 6} y={0} text={tick} anchor="end" color="muted" />
          </G>
        ))}
        {chart.categories.map((category, index) => (
          <FigureLabel
            key={category}
            x={getX(index)}
            y={HEIGHT - 12}
            text={category}
            color="muted"
          />
        ))}
        {chart.series.map(({ name, values }, index) => (
          <SeriesLine key={name} index={index} points={values.map(getPoint)} />
        ))}
      </FigureCanvas>
      <TableFigure table={convertChartToTable(chart)} />
    </>
  );
}
