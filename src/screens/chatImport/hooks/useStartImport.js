import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useRef, useState } from "react";

import { useCreateImportMutation } from "../../../api/imports";
import { createImportArchive } from "../../../chatExport/createImportArchive";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import { useSelectRelationship } from "../../../hooks/useSelectRelationship";

/** The only place where chat text leaves the phone. */
export const useStartImport = (knownRelationshipId, quota) => {
  const navigation = useNavigation();
  const { requireConsent, showAnalysisError } = useAnalysisAccess();
  const selectRelationship = useSelectRelationship();
  const createImport = useCreateImportMutation();
  const [isUploading, setIsUploading] = useState(false);
  const lastAttempt = useRef({});

  // Repeating an upload whose response was lost must not create a second import.
  const getRequestId = (relationshipId, messages) => {
    if (
      lastAttempt.current.relationshipId !== relationshipId ||
      lastAttempt.current.messages !== messages
    ) {
      lastAttempt.current = { relationshipId, messages, requestId: randomUUID() };
    }
    return lastAttempt.current.requestId;
  };

  const startImport = async (selection) => {
    // An earlier attempt may itself hold today's import, so only the server can refuse its retry.
    if (quota.remaining.imports === 0 && !lastAttempt.current.requestId) {
      navigation.navigate("Paywall", { reason: "imports" });
      return;
    }
    if (!(await requireConsent())) return;
    const relationshipId = knownRelationshipId ?? (await selectRelationship());
    if (!relationshipId) return;
    setIsUploading(true);
    try {
      const archive = await createImportArchive(selection);
      const chatImport = await createImport.mutateAsync({
        relationshipId,
        archive,
        requestId: getRequestId(relationshipId, selection.messages),
      });
      if (navigation.isFocused()) navigation.replace("ImportProgress", { chatImport });
    } catch (error) {
      setIsUploading(false);
      showAnalysisError(error);
    }
  };

  return { startImport, isUploading };
};
