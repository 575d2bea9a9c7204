import { useNavigation } from "@react-navigation/native";

import { useAnalysisAccess } from "./useAnalysisAccess";
import { useSelectRelationship } from "./useSelectRelationship";

/** Returns a function that asks for consent and a relationship as needed, then opens a screen for it. */
export const useStartAnalysis = () => {
  const navigation = useNavigation();
  const { requireConsent } = useAnalysisAccess();
  const selectRelationship = useSelectRelationship();

  return async (routeName, knownRelationshipId) => {
    if (!(await requireConsent())) return;
    const relationshipId = knownRelationshipId ?? (await selectRelationship());
    if (relationshipId) navigation.navigate(routeName, { relationshipId });
  };
};
