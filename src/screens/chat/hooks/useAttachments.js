import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useAccount } from "../../../context/AuthContext";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import { useTranslate } from "../../../i18n";
import { findAttachmentError, markLostAttachments, MAX_ATTACHMENT_COUNT } from "../attachments";
import { useComposerActions, useComposerAttachments } from "./useComposerDraft";

/** The composer's screenshots. `errorText` is set while they cannot be sent. */
export const useAttachments = (relationshipId) => {
  const t = useTranslate();
  const showToast = useToast();
  const { imagePicker } = useServices();
  const { imageContents } = useAccount();
  const { requirePlus } = useAnalysisAccess();
  const { appendAttachments } = useComposerActions(relationshipId);
  const [storedAttachments, setAttachments] = useComposerAttachments(relationshipId);
  const [isPicking, setIsPicking] = useState(false);
  const attachments = markLostAttachments(storedAttachments, imageContents);

  const createAttachment = ({ base64, width, height }) => {
    const requestId = randomUUID();
    imageContents.set(requestId, base64);
    return { requestId, width, height };
  };

  const pickAttachments = async () => {
    if (!(await requirePlus("imagesLocked"))) return;
    setIsPicking(true);
    try {
      const images = await imagePicker.pickImages(MAX_ATTACHMENT_COUNT - attachments.length);
      appendAttachments(images.map(createAttachment));
    } catch {
      showToast(t("errors.invalid_image"), { isError: true });
    } finally {
      setIsPicking(false);
    }
  };

  const removeAttachment = ({ requestId }) => {
    imageContents.delete(requestId);
    setAttachments(storedAttachments.filter((other) => other.requestId !== requestId));
  };

  const getErrorText = () => {
    if (attachments.length > MAX_ATTACHMENT_COUNT) return t("chat.images.tooMany");
    const errorCode = findAttachmentError(attachments);
    return errorCode && `${t(`errors.${errorCode}`)} ${t("chat.images.removeToContinue")}`;
  };

  return { attachments, errorText: getErrorText(), isPicking, pickAttachments, removeAttachment };
};
