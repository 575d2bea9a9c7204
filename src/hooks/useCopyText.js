import { setStringAsync } from "expo-clipboard";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { useToast } from "../context/ToastContext";
import { useTranslate } from "../i18n";

export const useCopyText = () => {
  const t = useTranslate();
  const showToast = useToast();
  return async (text) => {
    await setStringAsync(text);
    showToast(t("common.copied"));
    await notificationAsync(NotificationFeedbackType.Success);
  };
};
