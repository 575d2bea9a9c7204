import Constants from "expo-constants";

import { useEnrolPasskeyMutation } from "../../../api/passkeys";
import { useServices } from "../../../context/ServicesContext";
import { useToast } from "../../../context/ToastContext";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";

export const useEnrolPasskey = () => {
  const t = useTranslate();
  const showToast = useToast();
  const showError = useErrorToast();
  const mutation = useEnrolPasskeyMutation(useServices().passkeyBrowser);

  const enrolPasskey = () =>
    mutation.mutate(Constants.deviceName ?? "", {
      onSuccess: () => showToast(t("passkeys.added")),
      onError: (error) => error.code !== "passkey_cancelled" && showError(error),
    });

  return { enrolPasskey, isEnrolling: mutation.isPending };
};
