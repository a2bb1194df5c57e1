import { MAX_BAND } from './bands';

export const CHART_HEIGHT = 190;

const MARGINS = { top: 26, bottom: 26, left: 26 };
const POINT_INSET = 28;
const MIN_LABEL_SPACING = 56;
const BAND_PADDING = 0.5;
const LABEL_GAP = 14;
const LABEL_HEIGHT = 14;

interface ChartPoint {
  x: number;
  y: number;
  /** The baseline of the band's label. */
  labelY: number;
  /** False where a label would overlap its neighbour's. The last point always has one. */
  hasLabel: boolean;
}

export interface ChartLayout<Entry> {
  plot: { left: number; right: number; bottom: number };
  gridLines: { band: number; y: number }[];
  targetY: number;
  points: (Entry & ChartPoint)[];
}

/** Spaces entries evenly over width, on a scale of whole bands that covers them and targetBand. */
export function layOutChart<Entry extends { band: number }>(
  entries: Entry[],
  targetBand: number,
  width: number,
): ChartLayout<Entry> {
  const plot = { left: MARGINS.left, right: width, bottom: CHART_HEIGHT - MARGINS.bottom };
  const bands = [targetBand, ...entries.map(({ band }) => band)];
  const minBand = Math.floor(Math.min(...bands) - BAND_PADDING);
  const maxBand = Math.min(Math.ceil(Math.max(...bands) + BAND_PADDING), MAX_BAND);
  const bandHeight = (plot.bottom - MARGINS.top) / (maxBand - minBand);
  const calculateY = (band: number) => plot.bottom - (band - minBand) * bandHeight;

  const lastIndex = entries.length - 1;
  const spacing = (plot.right - plot.left - 2 * POINT_INSET) / Math.max(lastIndex, 1);
  const firstX = lastIndex === 0 ? (plot.left + plot.right) / 2 : plot.left + POINT_INSET;
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / spacing);

  return {
    plot,
    targetY: calculateY(targetBand),
    gridLines: Array.from({ length: maxBand - minBand + 1 }, (_, index) => ({
      band: minBand + index,
      y: calculateY(minBand + index),
    })),
    points: entries.map((entry, index) => ({
      ...entry,
      x: firstX + index * spacing,
      y: calculateY(entry.band),
      labelY: calculateLabelY(calculateY(entry.band), calculateY(targetBand)),
      hasLabel: (lastIndex - index) % labelInterval === 0,
    })),
  };
}

/** Puts a label above its point, or below it if the target line would cross the label. */
function calculateLabelY(pointY: number, targetY: number): number {
  const isTargetJustAbove = targetY < pointY && pointY - targetY <= LABEL_GAP + LABEL_HEIGHT;
  return isTargetJustAbove ? pointY + LABEL_GAP + LABEL_HEIGHT / 2 : pointY - LABEL_GAP;
}
