import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, type QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@/constants/durations';
import { keepFirstPage, restorePageParams } from './paging';
import { isRetryable } from './request-error';
import { RestartingQueryClient } from './restarting-query-client';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` keeps the query's data, or its first page, on the device for offline use. */
    queryMeta: { isPersisted?: boolean };
  }
}

/** Increase it when a persisted response changes shape. The server holds the original data. */
const CACHE_VERSION = '1';
const MAX_QUERIES_PER_PREFIX = 20;
const CACHE_MAX_AGE_MS = 7 * DAY_MS;

export function createQueryClient(beforeMutation: () => Promise<void>): QueryClient {
  return new RestartingQueryClient({
    mutationCache: new MutationCache({ onMutate: beforeMutation }),
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        gcTime: DAY_MS,
        retry: (failureCount, error) => failureCount < 1 && isRetryable(error),
      },
      // The outbox is the only queue: an offline mutation fails at once.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Android limits a storage entry to about 2 MB, so each key prefix keeps only its newest queries. */
export function serializeRecentQueries(client: PersistedClient): string {
  const countByPrefix = new Map<unknown, number>();
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [prefix] }) => {
      const count = (countByPrefix.get(prefix) ?? 0) + 1;
      countByPrefix.set(prefix, count);
      return count <= MAX_QUERIES_PER_PREFIX;
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

export type QueryPersistence = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createQueryPersistence(): QueryPersistence {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'lapel.queries',
      serialize: serializeRecentQueries,
    }),
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
      serializeData: keepFirstPage,
    },
    hydrateOptions: { defaultOptions: { deserializeData: restorePageParams } },
  };
}
