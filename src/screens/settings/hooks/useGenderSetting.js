import { useUpdateUserMutation, useUser } from "../../../api/user";
import OptionSheet from "../../../components/OptionSheet";
import { useSheet } from "../../../context/SheetContext";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";
import { GENDERS } from "../../../utils/relationships";

export const useGenderSetting = () => {
  const t = useTranslate();
  const showSheet = useSheet();
  const showError = useErrorToast();
  const updateUser = useUpdateUserMutation();
  const gender = useUser().grammaticalGender;

  const changeGender = async () => {
    const grammaticalGender = await showSheet(OptionSheet, {
      title: t("consent.genderQuestion"),
      options: GENDERS.map((value) => ({ value, title: t(`consent.genders.${value}`) })),
      selectedValue: gender,
    });
    if (grammaticalGender) updateUser.mutate({ grammaticalGender }, { onError: showError });
  };

  return { gender, changeGender };
};
