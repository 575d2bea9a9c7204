import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client, uploadBytes } from "./client";
import { getJobPollInterval } from "./events";
import { createContentKey, queryKeys } from "./queryKeys";

/** @typedef {import("./schema").ChatImport} ChatImport */

/** @type {(relationshipId?: string) => Promise<ChatImport | null>} */
const getLatestImport = async (relationshipId) =>
  (await client.get("/imports", { params: { relationshipId, limit: 1 } })).items[0] ?? null;

/** @type {(importId: string) => Promise<ChatImport>} */
const getImport = (importId) => client.get(`/imports/${importId}`);

/** @type {(input: { relationshipId: string, requestId: string, archive: Uint8Array }) => Promise<ChatImport>} */
const createImport = ({ relationshipId, requestId, archive }) =>
  uploadBytes(`/relationships/${relationshipId}/imports`, archive, { requestId });

/** @type {(importId: string) => Promise<ChatImport>} */
const retryImport = (importId) => client.post(`/imports/${importId}/retries`);

export const isImportRunning = ({ status }) => status === "ready" || status === "analysing";

/** Without a relationshipId it selects the latest import of any relationship. */
export const createLatestImportQuery = (relationshipId) => ({
  queryKey: relationshipId
    ? createContentKey(relationshipId, "latestImport")
    : queryKeys.latestImport,
  queryFn: () => getLatestImport(relationshipId),
});

export const useLatestImportQuery = (relationshipId) =>
  useQuery(createLatestImportQuery(relationshipId));

/**
 * Follows the job of chatImport, and refetches its results when the job ends.
 *
 * @returns {ChatImport}
 */
export const useImportProgress = (chatImport) => {
  const queryClient = useQueryClient();
  const queryKey = ["importProgress", chatImport.id];
  const { data } = useQuery({
    queryKey,
    queryFn: async () => {
      const wasRunning = isImportRunning(queryClient.getQueryData(queryKey));
      const current = await getImport(chatImport.id);
      if (wasRunning && !isImportRunning(current)) {
        queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== queryKey[0] });
      }
      return current;
    },
    initialData: chatImport,
    enabled: chatImport.status !== "done",
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => isImportRunning(state.data) && getJobPollInterval(),
    meta: { isPersisted: false },
  });
  return chatImport.status === "done" ? chatImport : data;
};

export const useCreateImportMutation = () => useMutation({ mutationFn: createImport });

export const useRetryImportMutation = () => useMutation({ mutationFn: retryImport });
