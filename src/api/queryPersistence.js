import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";

import { queryKeys } from "./queryKeys";

export const QUERY_CACHE_KEY = "queryCache";

// Android's AsyncStorage cannot read a value above 2 MB, and base64 adds a third.
const MAX_CACHE_BYTES = 1_200_000;

const isContent = (query) => query.queryKey[0] === queryKeys.content[0];

/** Keeps the account's lists, then the most recently fetched content that fits in MAX_CACHE_BYTES. */
export const selectQueriesToPersist = (queries) => {
  const prioritizedQueries = [...queries].sort(
    (first, second) =>
      isContent(first) - isContent(second) ||
      second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  let remainingBytes = MAX_CACHE_BYTES;
  return prioritizedQueries.filter((query) => {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) return false;
    remainingBytes -= byteCount;
    return true;
  });
};

const serializeCache = ({ clientState, ...metadata }) =>
  JSON.stringify({
    ...metadata,
    clientState: { mutations: [], queries: selectQueriesToPersist(clientState.queries) },
  });

/** A query opts out with `meta: { isPersisted: false }`. */
export const createPersistOptions = (storage) => ({
  persister: createAsyncStoragePersister({
    storage,
    key: QUERY_CACHE_KEY,
    serialize: serializeCache,
  }),
  maxAge: Infinity,
  dehydrateOptions: {
    // The default drops a query whose refetch failed, which would empty the cache during an outage.
    shouldDehydrateQuery: (query) =>
      query.state.data !== undefined && query.meta?.isPersisted !== false,
  },
});
