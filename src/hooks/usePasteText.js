import { getStringAsync } from "expo-clipboard";

import { useToast } from "../context/ToastContext";
import { useTranslate } from "../i18n";
import { isBlank } from "../utils/text";

/** Returns a function that calls onPaste with the clipboard's text, or says that there is none. */
export const usePasteText = (onPaste) => {
  const t = useTranslate();
  const showToast = useToast();
  return async () => {
    // A refused paste permission reads the same as an empty clipboard.
    const text = await getStringAsync().catch(() => "");
    if (isBlank(text)) showToast(t("common.emptyClipboard"), { isError: true });
    else onPaste(text.trim());
  };
};
