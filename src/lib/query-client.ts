import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isRetryableError } from './request-error';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 2;
const MAX_PERSISTED_QUERY_COUNT = 50;
// Android cannot read an AsyncStorage value above 2 MB, and a character takes up to 3 bytes.
const MAX_PERSISTED_CHARACTER_COUNT = 650_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
      },
      // An offline mutation fails at once, so its screen can say so. Services own the queues.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Returns a query client with userId's saved responses. Aborting signal deletes them. */
export async function openQueryCache(userId: string, signal: AbortSignal): Promise<QueryClient> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    key: `bandstep:${userId}:query-cache`,
    serialize: serializeRecentQueries,
    storage: {
      getItem: AsyncStorage.getItem,
      removeItem: AsyncStorage.removeItem,
      // Writes are throttled, so one can be due after sign-out.
      setItem: async (key, value) => signal.aborted || AsyncStorage.setItem(key, value),
    },
  });
  const options = { queryClient, persister, buster: Constants.expoConfig?.version };

  // The library deletes a cache that it cannot read, and the server has all of its data.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(console.warn);
  await queryClient.invalidateQueries();
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: hasData },
  });

  signal.addEventListener('abort', () => {
    unsubscribe();
    queryClient.clear();
    void persister.removeClient();
  });
  return queryClient;
}

/** Unlike the library's default, this keeps the data of a query whose last refetch failed. */
function hasData(query: Query): boolean {
  return query.state.data !== undefined;
}

function serializeRecentQueries(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    // An axios error contains its request's headers, and so the access token.
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }));
  const clientState = { mutations: [], queries: selectQueriesWithinSize(queries) };
  return JSON.stringify({ ...client, clientState });
}

/** Skips each query that would take the total above MAX_PERSISTED_CHARACTER_COUNT. */
function selectQueriesWithinSize(queries: object[]): object[] {
  let remainingCharacterCount = MAX_PERSISTED_CHARACTER_COUNT;
  return queries.filter((query) => {
    const characterCount = JSON.stringify(query).length;
    if (characterCount > remainingCharacterCount) return false;
    remainingCharacterCount -= characterCount;
    return true;
  });
}

/** The options that every cursor-paginated infinite query shares. */
export const CURSOR_PAGINATION = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
