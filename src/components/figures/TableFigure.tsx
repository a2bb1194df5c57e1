import { View } from 'react-native';

import type { FigureTable } from '@/api';
import { AppText } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

import { TextWithBlanks } from './TextWithBlanks';

const MIN_COLUMN_CHARACTER_COUNT = 7;
const BOLD_WIDTH_FACTOR = 1.2;

export function TableFigure({ table }: { table: FigureTable }) {
  const { tw } = useTheme();
  const cellStyles = table.columns.map((_, index) => ({ flex: measureColumn(table, index) }));
  const rowStyle = tw`flex-row gap-1.5 p-2`;

  return (
    <View style={tw`overflow-hidden rounded-xl border border-border`}>
      <View aria-hidden style={[rowStyle, tw`bg-track`]}>
        {table.columns.map((column, index) => (
          <AppText key={index} variant="captionStrong" style={cellStyles[index]}>
            {column}
          </AppText>
        ))}
      </View>
      {table.rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[rowStyle, tw`border-t border-border`]}>
          {row.map((cell, index) => (
            <TextWithBlanks
              key={index}
              text={cell}
              context={table.columns[index] ?? ''}
              variant={index === 0 ? 'captionStrong' : 'caption'}
              style={cellStyles[index]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

/** Returns the length of a column's longest word, so that its share of the width fits that word. */
function measureColumn({ columns, rows }: FigureTable, index: number): number {
  const words = [columns, ...rows].flatMap((row) => row[index]?.split(' ') ?? []);
  const widthFactor = index === 0 ? BOLD_WIDTH_FACTOR : 1;
  return Math.max(MIN_COLUMN_CHARACTER_COUNT, ...words.map((word) => word.length * widthFactor));
}
