import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import type { Drawing, Shape, ShapeBox, ShapePoint } from '@/api';
import { useTheme } from '@/contexts/ThemeContext';

import { FigureCanvas, FigureLabel } from './FigureCanvas';

const GRID_SIZE = 100;
const GRID_MARGIN = 2;
// At this scale a label's characters are about 2.2 grid units wide, as the content assumes.
const SCALE = 2.8;
const CANVAS_SIZE = (GRID_SIZE + 2 * GRID_MARGIN) * SCALE;

const FILL_COLORS = {
  building: { fill: 'writingTint', stroke: 'writing' },
  water: { fill: 'listeningTint', stroke: 'listening' },
  grass: { fill: 'primaryTint', stroke: 'primary' },
  none: { fill: 'transparent', stroke: 'muted' },
} as const;

/** A map, plan or diagram. Labels are drawn last, so that no shape covers one. */
export function DrawingFigure({ drawing }: { drawing: Drawing }) {
  return (
    <FigureCanvas width={CANVAS_SIZE} height={CANVAS_SIZE} description={drawing.description}>
      <G transform={`scale(${SCALE}) translate(${GRID_MARGIN} ${GRID_MARGIN})`}>
        {drawing.shapes.map((shape, index) => (
          <ShapeOutline key={index} shape={shape} />
        ))}
      </G>
      {drawing.shapes.map((shape, index) => (
        <ShapeLabel key={index} shape={shape} />
      ))}
    </FigureCanvas>
  );
}

function ShapeOutline({ shape: { kind, box, center, points } }: { shape: Shape }) {
  const { colors } = useTheme();
  if (box) return <BoxOutline box={box} isEllipse={kind === 'ellipse'} />;
  if (center) {
    return kind === 'marker' && <Circle cx={center.x} cy={center.y} r={4} fill={colors.selected} />;
  }
  const lineData = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  return (
    <Path
      d={kind === 'arrow' ? lineData + buildArrowHead(points) : lineData}
      fill="none"
      stroke={kind === 'path' ? colors.inputBorder : colors.muted}
      strokeLinejoin="round"
      strokeWidth={kind === 'path' ? 3.5 : 0.6}
    />
  );
}

function BoxOutline({ box, isEllipse }: { box: ShapeBox; isEllipse: boolean }) {
  const { colors } = useTheme();
  const { x, y, width, height } = box;
  const { fill, stroke } = FILL_COLORS[box.fill];
  const paint = { fill: colors[fill], stroke: colors[stroke], strokeWidth: 0.4 };
  if (!isEllipse) return <Rect x={x} y={y} width={width} height={height} rx={1} {...paint} />;
  return (
    <Ellipse cx={x + width / 2} cy={y + height / 2} rx={width / 2} ry={height / 2} {...paint} />
  );
}

function ShapeLabel({ shape: { kind, label, box, center } }: { shape: Shape }) {
  const position = box ? { x: box.x + box.width / 2, y: box.y + box.height / 2 } : center;
  if (!label || !position) return null;
  return (
    <FigureLabel
      x={(position.x + GRID_MARGIN) * SCALE}
      y={(position.y + GRID_MARGIN) * SCALE}
      text={label}
      color={kind === 'marker' ? 'onSolid' : 'text'}
      font={kind === 'marker' ? 'heading' : 'regular'}
    />
  );
}

function buildArrowHead(points: ShapePoint[]): string {
  const [tail, tip] = points.slice(-2);
  if (!tail || !tip) return '';
  const angle = Math.atan2(tail.y - tip.y, tail.x - tip.x);
  const getCorner = (offset: number) =>
    `${tip.x + 3 * Math.cos(angle + offset)} ${tip.y + 3 * Math.sin(angle + offset)}`;
  return `M${getCorner(-0.5)}L${tip.x} ${tip.y}L${getCorner(0.5)}`;
}
