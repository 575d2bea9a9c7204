import { useUpdateUserMutation, useUser } from "../../../api/user";
import BirthDateSheet from "../../../components/BirthDateSheet";
import { useSheet } from "../../../context/SheetContext";
import { useErrorToast } from "../../../hooks/useErrorToast";

export const useBirthDateSetting = () => {
  const showSheet = useSheet();
  const showError = useErrorToast();
  const updateUser = useUpdateUserMutation();
  const { birthDate } = useUser();

  const changeBirthDate = async () => {
    const selection = await showSheet(BirthDateSheet, { birthDate });
    if (selection !== undefined)
      updateUser.mutate({ birthDate: selection }, { onError: showError });
  };

  return { birthDate, changeBirthDate };
};
