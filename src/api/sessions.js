import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { createMessagesQuery, removeInactiveContent } from "./messages";
import { cursorPagination, updatePageItems } from "./pagination";
import { createContentKey, queryKeys } from "./queryKeys";

/** @type {(relationshipId: string, cursor: string | null) => Promise<import("./schema").SessionPage>} */
const listSessions = (relationshipId, cursor) =>
  client.get(`/relationships/${relationshipId}/sessions`, { params: { cursor } });

/** @type {(sessionId: string) => Promise<import("./schema").Session>} */
const getSession = (sessionId) => client.get(`/sessions/${sessionId}`);

/** @type {(sessionId: string) => Promise<void>} */
const deleteSession = (sessionId) => client.delete(`/sessions/${sessionId}`);

export const createSessionsQuery = (relationshipId) => ({
  queryKey: createContentKey(relationshipId, "sessions"),
  queryFn: ({ pageParam }) => listSessions(relationshipId, pageParam),
  ...cursorPagination,
});

export const useSessionsQuery = (relationshipId) =>
  useInfiniteQuery(createSessionsQuery(relationshipId));

const findListedSession = (queryClient, sessionId) =>
  queryClient
    .getQueriesData({
      queryKey: queryKeys.content,
      predicate: ({ queryKey }) => queryKey.includes("sessions"),
    })
    .flatMap(([, data]) => (data ? cursorPagination.select(data) : []))
    .find(({ id }) => id === sessionId);

/** Fetches a session of which only the ID is known. Until then, or offline, History's copy is shown. */
export const useSessionQuery = (sessionId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["session", sessionId],
    queryFn: () => getSession(sessionId),
    placeholderData: () => findListedSession(queryClient, sessionId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
};

export const useDeleteSessionMutation = (relationshipId, sessionId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteSession(sessionId),
    onSuccess: () => {
      queryClient.setQueryData(createSessionsQuery(relationshipId).queryKey, (data) =>
        updatePageItems(data, (items) => items.filter(({ id }) => id !== sessionId)),
      );
      removeInactiveContent(queryClient, relationshipId);
      queryClient.removeQueries({
        queryKey: createMessagesQuery(relationshipId, sessionId).queryKey,
      });
    },
  });
};
