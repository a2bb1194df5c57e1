import type { Chart, FigureTable } from '@/api';

const BLANK_PATTERN = /\{(\d+)\}/g;
const MAX_AXIS_INTERVAL_COUNT = 5;

/** Splits a cell or step at each `{3}`. Odd indexes hold the blanks' item numbers. */
export function splitAtBlanks(text: string): string[] {
  return text.split(BLANK_PATTERN);
}

export function replaceBlanks(text: string, describeBlank: (itemNumber: string) => string): string {
  return text.replace(BLANK_PATTERN, (_match, itemNumber: string) => describeBlank(itemNumber));
}

/** Returns every value of chart as text: "2004: Car 55, Bus 20. 2024: Car 38, Bus 24". */
export function describeChart({ categories, series }: Chart): string {
  const describeValues = (values: number[]) =>
    values.map((value, index) => `${categories[index]} ${value}`).join(', ');
  return series.map(({ name, values }) => `${name}: ${describeValues(values)}`).join('. ');
}

export function listChartValues(chart: Chart): number[] {
  return chart.series.flatMap(({ values }) => values);
}

export function convertChartToTable({ categories, series }: Chart): FigureTable {
  return {
    columns: ['', ...series.map(({ name }) => name)],
    rows: categories.map((category, index) => [
      category,
      ...series.map(({ values }) => String(values[index])),
    ]),
  };
}

/** Returns evenly spaced round numbers that cover 0 and all of values. */
export function calculateAxisTicks(values: number[]): number[] {
  const minimum = Math.min(0, ...values);
  const range = Math.max(0, ...values) - minimum || 1;
  const minInterval = range / MAX_AXIS_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const interval =
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minInterval) ?? 10);
  const firstIndex = Math.floor(minimum / interval);
  const tickCount = Math.ceil((minimum + range) / interval) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) =>
    Number(((firstIndex + index) * interval).toPrecision(12)),
  );
}
