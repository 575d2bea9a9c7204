import { useEffect, useEffectEvent } from "react";

import { useAccount } from "../../../context/AuthContext";
import { useDraft } from "../../../hooks/useDraft";
import { useComposerActions } from "./useComposerDraft";

/**
 * Stores a sent message until the server has it. `messages` is the session's list, in which it
 * appears if only the response was lost.
 */
export const usePendingMessage = (relationshipId, messages) => {
  const { draftStore, imageContents } = useAccount();
  const composer = useComposerActions(relationshipId);
  const draftKey = `${relationshipId}:pendingMessage`;
  const [message, setMessage] = useDraft(draftKey);
  // A request outlives the render that started it, so it reads the store.
  const getMessage = () => draftStore.getDraft(draftKey);

  const confirmDelivery = (userMessage) => {
    if (getMessage()?.requestId !== userMessage.requestId) return;
    const { attachments } = getMessage();
    setMessage(undefined);
    // Text that needed support was sent without its attachments.
    if (!userMessage.images) composer.appendAttachments(attachments);
    else attachments.forEach(({ requestId }) => imageContents.delete(requestId));
  };

  const returnToComposer = () => {
    composer.prependText(getMessage().text);
    composer.appendAttachments(getMessage().attachments);
    setMessage(undefined);
  };

  const deliveredMessage =
    message && messages?.find(({ requestId }) => requestId === message.requestId);
  const onDelivered = useEffectEvent(confirmDelivery);
  useEffect(() => {
    if (deliveredMessage) onDelivered(deliveredMessage);
  }, [deliveredMessage]);

  return {
    message: deliveredMessage ? undefined : message,
    getMessage,
    setMessage,
    confirmDelivery,
    returnToComposer,
  };
};
