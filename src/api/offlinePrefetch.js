import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { createDeepReportsQuery } from "./deepReports";
import { createLatestImportQuery, useLatestImportQuery } from "./imports";
import { createIndicatorsQuery } from "./indicators";
import { createMemoryQuery } from "./memory";
import { createMessagesQuery } from "./messages";
import { queryKeys } from "./queryKeys";
import { useRelationshipsQuery } from "./relationships";
import { createSessionsQuery } from "./sessions";

const PREFETCHED_RELATIONSHIP_COUNT = 10;
const PREFETCHED_SESSION_COUNT = 5;

const prefetchRelationship = async (queryClient, { id, updatedAt }) => {
  const prefetchIfOutdated = (query) => {
    const fetchedAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
    if (fetchedAt >= Date.parse(updatedAt)) return undefined;
    const options = { ...query, staleTime: 0 };
    return query.getNextPageParam
      ? queryClient.prefetchInfiniteQuery(options)
      : queryClient.prefetchQuery(options);
  };

  const sessionsQuery = createSessionsQuery(id);
  await Promise.all(
    [
      sessionsQuery,
      createIndicatorsQuery(id),
      createMemoryQuery(id),
      createDeepReportsQuery(id),
      createLatestImportQuery(id),
    ].map(prefetchIfOutdated),
  );
  const sessions = queryClient.getQueryData(sessionsQuery.queryKey)?.pages[0].items ?? [];
  await Promise.all(
    sessions
      .slice(0, PREFETCHED_SESSION_COUNT)
      .map((session) => prefetchIfOutdated(createMessagesQuery(id, session.id))),
  );
};

const synchronizeCache = async (queryClient, relationships, signal) => {
  queryClient.removeQueries({
    queryKey: queryKeys.content,
    predicate: ({ queryKey }) => !relationships.some(({ id }) => queryKey.includes(id)),
  });
  for (const relationship of relationships.slice(0, PREFETCHED_RELATIONSHIP_COUNT)) {
    if (!signal.aborted) await prefetchRelationship(queryClient, relationship);
  }
};

/** Caches recent content for offline use, and drops the content of deleted relationships. */
export const useOfflinePrefetch = () => {
  const queryClient = useQueryClient();
  const { data: relationships, dataUpdatedAt } = useRelationshipsQuery();
  useLatestImportQuery();
  useEffect(() => {
    const controller = new AbortController();
    if (relationships) synchronizeCache(queryClient, relationships, controller.signal);
    return () => controller.abort();
  }, [queryClient, relationships, dataUpdatedAt]);
};
