import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useUpdateUserMutation, useUser } from "../../../api/user";
import { useErrorToast } from "../../../hooks/useErrorToast";

/** Saving a first gender ends onboarding. Later visits return to the action that needed consent. */
export const useConsentForm = (grammaticalGender) => {
  const navigation = useNavigation();
  const showError = useErrorToast();
  const updateUser = useUpdateUserMutation();
  const isOnboarding = !useUser().grammaticalGender;
  const [consentAnalysis, setConsentAnalysis] = useState(false);

  const submitForm = () =>
    updateUser.mutate(
      { consentAnalysis, grammaticalGender },
      { onSuccess: () => !isOnboarding && navigation.goBack(), onError: showError },
    );

  return {
    isOnboarding,
    consentAnalysis,
    setConsentAnalysis,
    submitForm,
    isSubmitting: updateUser.isPending,
  };
};
