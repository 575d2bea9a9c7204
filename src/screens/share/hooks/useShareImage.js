import { useRef, useState } from "react";

import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useTranslate } from "../../../i18n";
import { IMAGE_SIZE } from "../imageSize";

/** `shareImage` captures the view that has `imageRef` and opens the share sheet. */
export const useShareImage = (fileName) => {
  const t = useTranslate();
  const showToast = useToast();
  const { captureImage, fileSharing } = useServices();
  const imageRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);

  const shareImage = async () => {
    setIsSharing(true);
    try {
      await fileSharing.shareFile(fileName, await captureImage(imageRef.current, IMAGE_SIZE));
    } catch {
      showToast(t("share.failed"), { isError: true });
    }
    setIsSharing(false);
  };

  return { imageRef, shareImage, isSharing };
};
