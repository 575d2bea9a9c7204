import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { createContentKey, queryKeys } from "./queryKeys";

const EMPTY_MEMORY = { memorySummary: "" };

/** @type {(relationshipId: string) => Promise<import("./schema").Memory>} */
const getMemory = (relationshipId) => client.get(`/relationships/${relationshipId}/memory`);

/** @type {(relationshipId: string) => Promise<void>} */
const eraseMemory = (relationshipId) => client.delete(`/relationships/${relationshipId}/memory`);

export const createMemoryQuery = (relationshipId) => ({
  queryKey: createContentKey(relationshipId, "memory"),
  queryFn: () => getMemory(relationshipId),
});

export const clearCachedMemories = (queryClient) =>
  queryClient.setQueriesData(
    { queryKey: queryKeys.content, predicate: ({ queryKey }) => queryKey.includes("memory") },
    EMPTY_MEMORY,
  );

export const useMemoryQuery = (relationshipId) => useQuery(createMemoryQuery(relationshipId));

export const useEraseMemoryMutation = (relationshipId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => eraseMemory(relationshipId),
    onSuccess: () =>
      queryClient.setQueryData(createMemoryQuery(relationshipId).queryKey, EMPTY_MEMORY),
  });
};
