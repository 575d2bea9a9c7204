import ConfirmSheet from "../../../components/ConfirmSheet";
import { useAuth } from "../../../context/AuthContext";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";

export const useSignOut = () => {
  const t = useTranslate();
  const showSheet = useSheet();
  const { signOut } = useAuth();

  return async () => {
    const sheetProps = {
      title: t("settings.signOutTitle"),
      body: t("settings.signOutBody"),
      confirmLabel: t("settings.signOut"),
    };
    if (await showSheet(ConfirmSheet, sheetProps)) await signOut();
  };
};
