import { type ComponentProps, type ReactNode, useState } from 'react';

import { QueryBoundary, Screen, ScreenBody, ScreenHeader, Skeleton } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

interface PlayerBoundaryProps<Data> {
  title: string;
  query: ComponentProps<typeof QueryBoundary<Data | null>>['query'];
  /** Shown when the query's data is null. */
  emptyState?: ReactNode;
  /** Draws the whole screen. */
  children: (data: Data) => ReactNode;
}

/** Keeps the first data that query yields, so that a refetch never swaps the open questions. */
export function PlayerBoundary<Data>({
  title,
  query,
  emptyState,
  children,
}: PlayerBoundaryProps<Data>) {
  const { tw } = useTheme();
  const [firstData, setFirstData] = useState(query.data);
  if (firstData) return children(firstData);
  if (query.data) setFirstData(query.data);

  const skeleton = (
    <>
      <Skeleton style={tw`h-8 w-3/4`} />
      <Skeleton style={tw`h-32`} />
      <Skeleton style={tw`h-14`} />
      <Skeleton style={tw`h-14`} />
      <Skeleton style={tw`h-14`} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryBoundary query={query} skeleton={skeleton}>
        {() => <ScreenBody>{emptyState}</ScreenBody>}
      </QueryBoundary>
    </Screen>
  );
}
