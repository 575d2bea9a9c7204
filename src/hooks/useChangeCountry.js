import { useUpdateUserMutation, useUser } from "../api/user";
import OptionSheet from "../components/OptionSheet";
import { HELPLINES_BY_COUNTRY } from "../components/support/helplines";
import { useSheet } from "../context/SheetContext";
import { useTranslate } from "../i18n";
import { useErrorToast } from "./useErrorToast";

/** A chosen country applies at once, even offline, since it selects the emergency numbers. */
export const useChangeCountry = () => {
  const t = useTranslate();
  const user = useUser();
  const showSheet = useSheet();
  const showError = useErrorToast();
  const updateUser = useUpdateUserMutation();
  const unsavedCountry = updateUser.isSuccess ? undefined : updateUser.variables?.country;
  const country = unsavedCountry ?? user.country;

  const changeCountry = async () => {
    const selectedCountry = await showSheet(OptionSheet, {
      title: t("support.country"),
      body: t("support.countryHint"),
      selectedValue: country,
      options: Object.keys(HELPLINES_BY_COUNTRY).map((value) => ({
        value,
        title: t(`support.countries.${value}`),
      })),
    });
    if (selectedCountry) updateUser.mutate({ country: selectedCountry }, { onError: showError });
  };

  return { country, changeCountry };
};
