import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

import { Touchable } from './Touchable';

export function Card({ onPress, style, ...props }: ViewProps & { onPress?: () => void }) {
  const { tw } = useTheme();
  const cardStyle = [tw`gap-3 rounded-2xl border border-border bg-surface p-4`, style];
  if (onPress) return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

export function Divider() {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-border`} />;
}

/** A card of a few rows, with dividers between them. */
export function CardList({ children, ...props }: Omit<ViewProps, 'style'>) {
  const { tw } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={tw`gap-0 py-0`} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a CardList, for virtualised lists. */
export function CardListItem({
  index,
  count,
  children,
}: PropsWithChildren<{ index: number; count: number }>) {
  const { tw } = useTheme();
  return (
    <View
      style={[
        tw`border-l border-r border-border bg-surface px-4`,
        index === 0 && tw`rounded-t-2xl border-t`,
        index === count - 1 && tw`rounded-b-2xl border-b`,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}
