import { useUpdateUserMutation, useUser } from "../../../api/user";
import ConfirmSheet from "../../../components/ConfirmSheet";
import { useServices } from "../../../context/ServicesContext";
import { useSheet } from "../../../context/SheetContext";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { usePushPermission } from "../../../hooks/usePushPermission";
import { useTranslate } from "../../../i18n";

/** The switch is on only when both the account and the system allow notifications. */
export const useNotificationSetting = () => {
  const t = useTranslate();
  const { links } = useServices();
  const showSheet = useSheet();
  const showError = useErrorToast();
  const updateUser = useUpdateUserMutation();
  const { permission, requestPermission } = usePushPermission();

  const offerSystemSettings = async () => {
    const isAccepted = await showSheet(ConfirmSheet, {
      variant: "primary",
      title: t("settings.notificationsBlockedTitle"),
      body: t("settings.notificationsBlockedBody"),
      confirmLabel: t("settings.openSystemSettings"),
    });
    if (isAccepted) await links.openSystemSettings();
  };

  const onChange = (notificationsOn) => {
    updateUser.mutate({ notificationsOn }, { onError: showError });
    if (notificationsOn && permission === "undetermined") requestPermission();
    if (notificationsOn && permission === "denied") offerSystemSettings();
  };

  return { isOn: useUser().notificationsOn && permission === "granted", onChange };
};
