import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "../api/queryKeys";
import { useErrorToast } from "./useErrorToast";
import { useNavigateAndWait } from "./useNavigateAndWait";

/** Reports whether the server refused an analysis for lack of consent or quota. */
export const isAccessError = ({ code }) => code === "consent_required" || code === "quota_exceeded";

/** The consent screen and the paywall, as steps that an action can wait for. */
export const useAnalysisAccess = () => {
  const queryClient = useQueryClient();
  const navigateAndWait = useNavigateAndWait();
  const showError = useErrorToast();
  const hasConsent = () => queryClient.getQueryData(queryKeys.user).consentAnalysis;
  const hasPlus = () => Boolean(queryClient.getQueryData(queryKeys.quota)?.isPlus);

  return {
    /** Call before any upload. Resolves to whether the action may continue. */
    requireConsent: async () => {
      if (!hasConsent()) await navigateAndWait("Consent");
      return hasConsent();
    },
    /** Opens the paywall with `reason` for a free user. Resolves to whether the user has Plus. */
    requirePlus: async (reason) => {
      if (!hasPlus()) await navigateAndWait("Paywall", { reason });
      return hasPlus();
    },
    /** Opens the consent screen or the paywall for an access error, and shows any other as a toast. */
    showAnalysisError: (error) => {
      if (error.code === "consent_required") return navigateAndWait("Consent");
      if (error.code === "quota_exceeded")
        return navigateAndWait("Paywall", { reason: error.details.quotaKind });
      return showError(error);
    },
  };
};
