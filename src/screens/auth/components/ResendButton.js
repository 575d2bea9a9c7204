import { useEffect, useState } from "react";

import { useRequestCodeMutation } from "../../../api/auth";
import AppText from "../../../components/AppText";
import TextButton from "../../../components/TextButton";
import { useToast } from "../../../context/ToastContext";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";

const RESEND_DELAY_SECONDS = 45;

/** Counts against the clock, since timers pause while the user is in the mail app. */
const useResendCountdown = () => {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.max(Math.round((now - startedAt) / 1000), 0);
  return [RESEND_DELAY_SECONDS - elapsedSeconds, () => setStartedAt(Date.now())];
};

const ResendButton = ({ email }) => {
  const t = useTranslate();
  const showToast = useToast();
  const showError = useErrorToast();
  const requestCode = useRequestCodeMutation();
  const [remainingSeconds, restartCountdown] = useResendCountdown();

  const handleSuccess = () => {
    restartCountdown();
    showToast(t("auth.code.resent"));
  };

  if (remainingSeconds > 0) {
    const time = `0:${String(remainingSeconds).padStart(2, "0")}`;
    return (
      <AppText color={colors.textMuted} style={layout.shrink}>
        {t("auth.code.resendIn", { time })}
      </AppText>
    );
  }
  return (
    <TextButton
      label={t("auth.code.resend")}
      isDisabled={requestCode.isPending}
      onPress={() =>
        requestCode.mutate({ email }, { onSuccess: handleSuccess, onError: showError })
      }
    />
  );
};

export default ResendButton;
