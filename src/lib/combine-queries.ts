/** The part of a query that QueryBoundary and pull to refresh use. */
interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** Returns one query whose data, keyed like queries, is there once each of them has data. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, state]) => state);
  const data = Object.fromEntries(entries.map(([name, state]) => [name, state.data])) as Data;
  return {
    data: states.every((state) => state.data !== undefined) ? data : undefined,
    error: states.find((state) => state.error)?.error ?? null,
    isPaused: states.some((state) => state.isPaused),
    refetch: () => Promise.all(states.map((state) => state.refetch())),
  };
}
