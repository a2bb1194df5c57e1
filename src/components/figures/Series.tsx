import { useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

// Each series has its own hatching, dashes and marker, so that colour is never the only cue.
const SERIES_STYLES = [
  {
    tone: 'reading',
    hatching: 'M0 0h6v6h-6Z',
    dashes: undefined,
    marker: 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  },
  {
    tone: 'writing',
    hatching: 'M0 6L6 0M-1 1L1-1M5 7L7 5',
    dashes: '7 4',
    marker: 'm-4-4h8v8h-8Z',
  },
  { tone: 'listening', hatching: 'M2.5 2.5h1v1h-1Z', dashes: '2 3', marker: 'm0-5.5l5 9.5h-10Z' },
  {
    tone: 'speaking',
    hatching: 'M0 3H6',
    dashes: '9 3 2 3',
    marker: 'm0-5.5l5.5 5.5l-5.5 5.5l-5.5-5.5Z',
  },
  { tone: 'primary', hatching: 'M0 0L6 6M0 6L6 0', dashes: '12 4', marker: 'm0 5.5l5-9.5h-10Z' },
  { tone: 'muted', hatching: 'M3 0V6', dashes: '4 6', marker: 'm-2-5h4v10h-4Z' },
] as const;

function getSeriesStyle(index: number) {
  return SERIES_STYLES[index] ?? SERIES_STYLES[0];
}

/** A bar, slice or swatch with the hatching of series `index`. outline is SVG path data. */
export function SeriesArea({ index, outline }: { index: number; outline: string }) {
  const { colors } = useTheme();
  const patternId = useId();
  const { tone, hatching } = getSeriesStyle(index);
  return (
    <>
      <Defs>
        <Pattern id={patternId} width={6} height={6} patternUnits="userSpaceOnUse">
          <Rect width={6} height={6} fill={colors[`${tone}Tint`]} />
          <Path d={hatching} fill={colors[tone]} stroke={colors[tone]} strokeWidth={1.5} />
        </Pattern>
      </Defs>
      <Path d={outline} fill={`url(#${patternId})`} stroke={colors[tone]} strokeLinejoin="round" />
    </>
  );
}

interface SeriesLineProps {
  index: number;
  /** Each is "x y". */
  points: string[];
  markerPoints?: string[];
}

export function SeriesLine({ index, points, markerPoints = points }: SeriesLineProps) {
  const { colors } = useTheme();
  const { tone, dashes, marker } = getSeriesStyle(index);
  return (
    <>
      <Path
        d={`M${points.join('L')}`}
        fill="none"
        stroke={colors[tone]}
        strokeDasharray={dashes}
        strokeWidth={2}
      />
      <Path d={markerPoints.map((point) => `M${point}${marker}`).join('')} fill={colors[tone]} />
    </>
  );
}
