import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { Keyboard } from "react-native";

import { useCreateMessageMutation, useIsSendingMessage } from "../../../api/messages";
import { isAccessError, useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import { useDraft } from "../../../hooks/useDraft";
import { useComposerActions } from "./useComposerText";

/**
 * A sent message stays stored as `pendingMessage` until the server has it, and Retry reuses its
 * requestId. `messages` is the session's list, in which it appears if only the response was lost.
 */
export const useSendMessage = (relationshipId, sessionId, messages) => {
  const navigation = useNavigation();
  const { requireConsent, showAnalysisError } = useAnalysisAccess();
  const composer = useComposerActions(relationshipId);
  const createMessage = useCreateMessageMutation(relationshipId);
  const isSending = useIsSendingMessage(relationshipId);
  const [pendingMessage, setPendingMessage] = useDraft(`${relationshipId}:pendingMessage`);

  const isDelivered =
    pendingMessage && messages?.some(({ requestId }) => requestId === pendingMessage.requestId);
  useEffect(() => {
    if (isDelivered) setPendingMessage(undefined);
  }, [isDelivered, setPendingMessage]);

  const returnToComposer = (message) => {
    composer.prependText(message.text);
    setPendingMessage(undefined);
  };

  const submitMessage = async ({ error: previousError, ...input }) => {
    const response = createMessage.mutateAsync(input);
    setPendingMessage(input);
    try {
      await response;
      setPendingMessage(undefined);
    } catch (error) {
      if (!isAccessError(error)) {
        setPendingMessage({ ...input, error: { code: error.code, details: error.details } });
        return;
      }
      returnToComposer(input);
      if (navigation.isFocused()) showAnalysisError(error);
    }
  };

  // The quota is not checked here, because the server answers a risk with support even at the limit.
  const sendMessage = async (content) => {
    if (!(await requireConsent())) return;
    Keyboard.dismiss();
    submitMessage({ ...content, sessionId, requestId: randomUUID() });
    composer.clearText();
  };

  return {
    pendingMessage: isDelivered ? undefined : pendingMessage,
    isSending: isSending || createMessage.isPending,
    sendMessage,
    retryMessage: () => submitMessage(pendingMessage),
    editMessage: () => returnToComposer(pendingMessage),
  };
};
