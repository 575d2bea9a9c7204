import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useCreateDeepReportMutation } from "../../../api/deepReports";
import { useQuotaQuery } from "../../../api/quota";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";

/** `missingMaterial` is the details of an insufficient_material refusal. */
export const useStartReport = (relationshipId) => {
  const navigation = useNavigation();
  const quotaQuery = useQuotaQuery();
  const { requireConsent, requirePlus, showAnalysisError } = useAnalysisAccess();
  const { mutate, isPending, error } = useCreateDeepReportMutation(relationshipId);
  const [requestId, setRequestId] = useState(randomUUID);

  const showError = async (refusal) => {
    if (refusal.code === "insufficient_material") return;
    // A plan that expired since the last fetch is also refused as an exhausted quota.
    if (refusal.code === "quota_exceeded" && !(await quotaQuery.refetch()).data.isPlus) {
      navigation.navigate("Paywall", { reason: "reportsLocked" });
    } else {
      showAnalysisError(refusal);
    }
  };

  const startReport = async () => {
    if (!(await requirePlus("reportsLocked")) || !(await requireConsent())) return;
    mutate({ requestId }, { onSuccess: () => setRequestId(randomUUID()), onError: showError });
  };

  return {
    startReport,
    isStarting: isPending,
    missingMaterial: error?.code === "insufficient_material" ? error.details : null,
  };
};
