import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text,
} from 'react-native-svg';

import { type ColorName, FONTS } from '@/constants/theme';
import { useI18n } from '@/contexts/I18nContext';
import { useTheme } from '@/contexts/ThemeContext';
import { CHART_HEIGHT, type ChartLayout, layOutChart } from '@/domain/band-history-chart';
import { formatBand, formatBandEstimate } from '@/domain/bands';

const AXIS_FONT = { fontFamily: FONTS.regular.family, fontSize: 12 };
const VALUE_FONT = { fontFamily: FONTS.heading.family, fontSize: 14 };

export interface BandHistoryEntry {
  submittedAt: string;
  band: number;
  isLowerBound: boolean;
}

interface BandHistoryChartProps {
  /** Oldest first. */
  entries: BandHistoryEntry[];
  targetBand: number;
  color: ColorName;
}

type Layout = ChartLayout<BandHistoryEntry>;

export function BandHistoryChart({ entries, targetBand, color }: BandHistoryChartProps) {
  const { formatDate } = useI18n();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = width > 0 ? layOutChart(entries, targetBand, width) : null;
  const textEquivalent = entries
    .map((entry) => `${formatDate(entry.submittedAt, 'long')}: ${formatBandEstimate(entry)}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={textEquivalent}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT }}
    >
      {layout && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Grid layout={layout} />
          <Series layout={layout} color={colors[color]} />
          <PointLabels layout={layout} />
        </Svg>
      )}
    </View>
  );
}

export function TargetLine({ x1, x2, y }: { x1: number; x2: number; y: number }) {
  const { colors } = useTheme();
  return (
    <Line
      x1={x1}
      x2={x2}
      y1={y}
      y2={y}
      stroke={colors.text}
      strokeWidth={1.5}
      strokeDasharray="5 4"
    />
  );
}

function Grid({ layout: { gridLines, plot, targetY } }: { layout: Layout }) {
  const { colors } = useTheme();
  return (
    <>
      {gridLines.map(({ band, y }) => (
        <G key={band}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
          <Text {...AXIS_FONT} x={0} y={y + 4} fill={colors.muted}>
            {formatBand(band)}
          </Text>
        </G>
      ))}
      <TargetLine x1={plot.left} x2={plot.right} y={targetY} />
    </>
  );
}

function Series({ layout: { points, plot }, color }: { layout: Layout; color: string }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return null;

  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const areaPoints = `${firstPoint.x},${plot.bottom} ${linePoints} ${lastPoint.x},${plot.bottom}`;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon points={areaPoints} fill={`url(#${gradientId})`} />
      <Polyline
        points={linePoints}
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={4}
          fill={colors.surface}
          stroke={color}
          strokeWidth={2.5}
        />
      ))}
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={10} fill={color} opacity={0.2} />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={5.5} fill={color} />
    </>
  );
}

function PointLabels({ layout }: { layout: Layout }) {
  const { formatDate } = useI18n();
  const { colors } = useTheme();
  return layout.points
    .filter(({ hasLabel }) => hasLabel)
    .map((point) => (
      <G key={point.x}>
        <Text {...VALUE_FONT} x={point.x} y={point.labelY} textAnchor="middle" fill={colors.text}>
          {formatBandEstimate(point)}
        </Text>
        <Text
          {...AXIS_FONT}
          x={point.x}
          y={CHART_HEIGHT - 5}
          textAnchor="middle"
          fill={colors.muted}
        >
          {formatDate(point.submittedAt, 'short')}
        </Text>
      </G>
    ));
}
