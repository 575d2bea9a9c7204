import { useTranslate } from "../i18n";

/** Returns the function that turns any error into text for the user. */
export const useErrorText = () => {
  const t = useTranslate();
  return ({ code, details }) => {
    const minuteCount = Math.ceil((details?.retryAfterSeconds ?? 60) / 60);
    return t([`errors.${code}`, "errors.internal_error"], {
      duration: t("common.minutes", { count: minuteCount }),
    });
  };
};
