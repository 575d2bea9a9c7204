import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { Keyboard } from "react-native";

import { useCreateMessageMutation, useIsSendingMessage } from "../../../api/messages";
import { useAccount } from "../../../context/AuthContext";
import { isAccessError, useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import {
  findAttachmentError,
  markExpiredUploads,
  markLostAttachments,
  uploadAttachments,
} from "../attachments";
import { useComposerActions } from "./useComposerDraft";
import { usePendingMessage } from "./usePendingMessage";

/** Sends the composer's content. Retry reuses its requestId and its finished uploads. */
export const useSendMessage = (relationshipId, sessionId, messages) => {
  const navigation = useNavigation();
  const { imageContents } = useAccount();
  const { requireConsent, showAnalysisError } = useAnalysisAccess();
  const composer = useComposerActions(relationshipId);
  const pending = usePendingMessage(relationshipId, messages);
  const createMessage = useCreateMessageMutation(relationshipId);
  const isSending = useIsSendingMessage(relationshipId);

  const uploadImages = (message) =>
    uploadAttachments(message, {
      relationshipId,
      imageContents,
      onSettled: (attachments) => pending.setMessage({ ...message, attachments }),
    });

  const handleFailure = (message, { code, details }) => {
    const error = { code, details };
    const attachments = markExpiredUploads(message.attachments, error);
    pending.setMessage({ ...message, attachments, error });
    if (isAccessError(error) || findAttachmentError(attachments)) pending.returnToComposer();
    if (isAccessError(error) && navigation.isFocused()) showAnalysisError(error);
  };

  const submitMessage = async ({ error: previousError, ...message }) => {
    const { attachments, ...input } = message;
    const response = createMessage.mutateAsync({
      input,
      uploadImages: () => uploadImages(message),
    });
    pending.setMessage(message);
    try {
      pending.confirmDelivery((await response).userMessage);
    } catch (error) {
      // The session's list can confirm the delivery before the response times out.
      const current = pending.getMessage();
      if (current?.requestId === message.requestId) handleFailure(current, error);
    }
  };

  // The quota is not checked here, because the server answers a risk with support even at the limit.
  const sendMessage = async (content) => {
    if (!(await requireConsent())) return;
    Keyboard.dismiss();
    submitMessage({ ...content, sessionId, requestId: randomUUID() });
    composer.clearContent();
  };

  const retryMessage = () =>
    findAttachmentError(markLostAttachments(pending.message.attachments, imageContents))
      ? pending.returnToComposer()
      : submitMessage({ ...pending.message, sessionId });

  return {
    pendingMessage: pending.message,
    isSending: isSending || createMessage.isPending,
    sendMessage,
    retryMessage,
    editMessage: pending.returnToComposer,
  };
};
