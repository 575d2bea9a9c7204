import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useIsRegeneratingReading, useRegenerateReadingMutation } from "../../../api/messages";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";

/** The caller remounts for each new reading, so every attempt at one reading shares a requestId. */
export const useRegenerateReading = (relationshipId, message, { swapsAuthors } = {}) => {
  const { requireConsent, showAnalysisError } = useAnalysisAccess();
  const mutation = useRegenerateReadingMutation(relationshipId, message);
  const isRegenerating = useIsRegeneratingReading(message.id);
  const [requestId] = useState(randomUUID);

  const regenerateReading = async () => {
    if (await requireConsent())
      mutation.mutate({ requestId, swapsAuthors }, { onError: showAnalysisError });
  };

  return { regenerateReading, isRegenerating };
};
