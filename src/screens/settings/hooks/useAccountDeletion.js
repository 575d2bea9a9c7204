import { useState } from "react";

import { deleteUser } from "../../../api/user";
import { useAuth } from "../../../context/AuthContext";
import { useToast } from "../../../context/ToastContext";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";

export const useAccountDeletion = () => {
  const t = useTranslate();
  const { signOut } = useAuth();
  const showToast = useToast();
  const showError = useErrorToast();
  const [confirmation, setConfirmation] = useState("");
  const [isDeleting, setIsDeleting] = useState(false);

  const deleteAccount = async () => {
    setIsDeleting(true);
    try {
      await signOut(deleteUser);
      showToast(t("accountDeletion.deleted"));
    } catch (error) {
      setIsDeleting(false);
      showError(error);
    }
  };

  // Spaces, quotation marks, diacritics and tatweel do not count.
  const isConfirmed = confirmation.replace(/\P{Lo}/gu, "") === t("accountDeletion.word");
  return { confirmation, setConfirmation, isConfirmed, isDeleting, deleteAccount };
};
