import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useRegenerateReadingMutation } from "../../../api/messages";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";

/** The caller remounts for each new reading, so every attempt at one reading shares a requestId. */
export const useRegenerateReading = (relationshipId, message) => {
  const { requireConsent, showAnalysisError } = useAnalysisAccess();
  const mutation = useRegenerateReadingMutation(relationshipId, message);
  const [requestId] = useState(randomUUID);

  const regenerateReading = async () => {
    if (await requireConsent()) mutation.mutate({ requestId }, { onError: showAnalysisError });
  };

  return { regenerateReading, isRegenerating: mutation.isPending };
};
