import {
  useInfiniteQuery,
  useIsMutating,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";

import { client } from "./client";
import { cursorPagination, updatePageItems } from "./pagination";
import { createContentKey, queryKeys } from "./queryKeys";

/** @typedef {import("./schema").Exchange} Exchange */

/** @type {(sessionId: string, cursor: string | null) => Promise<import("./schema").MessagePage>} */
const listMessages = (sessionId, cursor) =>
  client.get(`/sessions/${sessionId}/messages`, { params: { cursor } });

/** @type {(relationshipId: string, input: import("./schema").MessageInput) => Promise<Exchange>} */
const createMessage = (relationshipId, input) =>
  client.post(`/relationships/${relationshipId}/messages`, input);

/** @type {(messageId: string, input: import("./schema").RegenerationInput) => Promise<Exchange>} */
const regenerateReading = (messageId, input) =>
  client.post(`/messages/${messageId}/regenerations`, input);

/** @type {(messageId: string) => Promise<void>} */
const deleteMessage = (messageId) => client.delete(`/messages/${messageId}`);

export const createMessagesQuery = (relationshipId, sessionId) => ({
  queryKey: createContentKey(relationshipId, "messages", sessionId),
  queryFn: ({ pageParam }) => listMessages(sessionId, pageParam),
  ...cursorPagination,
});

const updateCachedMessages = (queryClient, { relationshipId, sessionId }, updateItems) =>
  queryClient.setQueryData(createMessagesQuery(relationshipId, sessionId).queryKey, (data) =>
    updatePageItems(data, updateItems),
  );

/** Lists a session's messages, newest first. It is disabled without a sessionId. */
export const useMessagesQuery = (relationshipId, sessionId) =>
  useInfiniteQuery({
    ...createMessagesQuery(relationshipId, sessionId),
    enabled: Boolean(sessionId),
  });

const createSendingKey = (relationshipId) => ["createMessage", relationshipId];

/** Stays true when the user leaves the screen and returns during a request. */
export const useIsSendingMessage = (relationshipId) =>
  useIsMutating({ mutationKey: createSendingKey(relationshipId) }) > 0;

/** `uploadImages` resolves to the imageIds. It runs inside the mutation, so it counts as sending. */
export const useCreateMessageMutation = (relationshipId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: createSendingKey(relationshipId),
    mutationFn: async ({ input, uploadImages }) =>
      createMessage(relationshipId, { ...input, imageIds: await uploadImages() }),
    onSuccess: ({ userMessage, assistantMessage }) => {
      const { sessionId } = userMessage;
      updateCachedMessages(queryClient, { relationshipId, sessionId }, (items, pageIndex) =>
        pageIndex > 0 || items.some(({ id }) => id === userMessage.id)
          ? items
          : [assistantMessage, userMessage, ...items],
      );
      queryClient.setQueryData(queryKeys.relationships, (relationships) =>
        relationships?.map((item) =>
          item.id === relationshipId ? { ...item, currentSessionId: sessionId } : item,
        ),
      );
    },
  });
};

const createRegenerationKey = (messageId) => ["regenerateReading", messageId];

export const useIsRegeneratingReading = (messageId) =>
  useIsMutating({ mutationKey: createRegenerationKey(messageId) }) > 0;

export const useRegenerateReadingMutation = (relationshipId, { id: messageId, sessionId }) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: createRegenerationKey(messageId),
    mutationFn: (input) => regenerateReading(messageId, input),
    onSuccess: ({ assistantMessage }) =>
      updateCachedMessages(queryClient, { relationshipId, sessionId }, (items) =>
        items.map((item) => (item.id === messageId ? assistantMessage : item)),
      ),
  });
};

/** Drops a relationship's off-screen queries, so that the offline cache keeps nothing deleted. */
export const removeInactiveContent = (queryClient, relationshipId) =>
  queryClient.removeQueries({ queryKey: createContentKey(relationshipId), type: "inactive" });

/** Deletes a user message and its answer, given either. */
export const useDeleteMessageMutation = (relationshipId, { id, replyToId, sessionId }) => {
  const queryClient = useQueryClient();
  const userMessageId = replyToId ?? id;
  return useMutation({
    mutationFn: () => deleteMessage(userMessageId),
    onSuccess: () => {
      updateCachedMessages(queryClient, { relationshipId, sessionId }, (items) =>
        items.filter((item) => (item.replyToId ?? item.id) !== userMessageId),
      );
      removeInactiveContent(queryClient, relationshipId);
    },
  });
};
