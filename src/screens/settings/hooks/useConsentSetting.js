import { useNavigation } from "@react-navigation/native";

import { useUpdateUserMutation, useUser } from "../../../api/user";
import { useConfirmedMutation } from "../../../hooks/useConfirmedMutation";
import { useTranslate } from "../../../i18n";

/** Consent is given only on the screen that explains it, and withdrawn after saying what that does. */
export const useConsentSetting = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const updateUser = useConfirmedMutation(useUpdateUserMutation(), {
    title: t("settings.withdrawTitle"),
    body: t("settings.withdrawBody"),
    confirmLabel: t("settings.withdraw"),
  });

  return {
    isOn: useUser().consentAnalysis,
    onChange: (isOn) =>
      isOn ? navigation.navigate("Consent") : updateUser({ consentAnalysis: false }),
  };
};
