import { G } from 'react-native-svg';

import type { Chart } from '@/api';
import { describeChart, listChartValues } from '@/domain/figures';

import { ChartLegend } from './ChartLegend';
import { FigureCanvas, FigureLabel } from './FigureCanvas';
import { SeriesArea } from './Series';

const WIDTH = 280;
const MAX_BAR_LENGTH = 232;
const BAR_THICKNESS = 14;
const BAR_PITCH = 18;
const CATEGORY_LABEL_HEIGHT = 26;

/** The bars are horizontal, which leaves room for every label and value on a narrow screen. */
export function BarChart({ chart }: { chart: Chart }) {
  const maxValue = Math.max(...listChartValues(chart)) || 1;
  const categoryHeight = CATEGORY_LABEL_HEIGHT + chart.series.length * BAR_PITCH;

  return (
    <>
      <ChartLegend chart={chart} kind="area" />
      <FigureCanvas
        width={WIDTH}
        height={chart.categories.length * categoryHeight}
        description={describeChart(chart)}
      >
        {chart.categories.map((category, categoryIndex) => (
          <G key={category} transform={`translate(1 ${categoryIndex * categoryHeight})`}>
            <FigureLabel x={0} y={14} text={category} anchor="start" font="strong" />
            {chart.series.map(({ name, values }, index) => (
              <Bar
                key={name}
                index={index}
                value={values[categoryIndex] ?? 0}
                maxValue={maxValue}
              />
            ))}
          </G>
        ))}
      </FigureCanvas>
    </>
  );
}

function Bar({ index, value, maxValue }: { index: number; value: number; maxValue: number }) {
  const top = CATEGORY_LABEL_HEIGHT + index * BAR_PITCH;
  const length = (value / maxValue) * MAX_BAR_LENGTH;
  return (
    <>
      <SeriesArea index={index} outline={`M0 ${top}h${length}v${BAR_THICKNESS}H0Z`} />
      <FigureLabel x={length + 6} y={top + BAR_THICKNESS / 2} text={value} anchor="start" />
    </>
  );
}
