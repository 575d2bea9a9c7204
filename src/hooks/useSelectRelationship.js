import { useQueryClient } from "@tanstack/react-query";

import { queryKeys } from "../api/queryKeys";
import RelationshipPickerSheet, { NEW_RELATIONSHIP } from "../components/RelationshipPickerSheet";
import { useSheet } from "../context/SheetContext";
import { useNavigateAndWait } from "./useNavigateAndWait";

/**
 * Returns a function that asks for a relationship, through the editor when there is none. It
 * resolves to the relationship's ID, or to undefined when the user backs out.
 */
export const useSelectRelationship = () => {
  const queryClient = useQueryClient();
  const showSheet = useSheet();
  const navigateAndWait = useNavigateAndWait();
  const listRelationshipIds = () =>
    queryClient.getQueryData(queryKeys.relationships)?.map(({ id }) => id);

  return async () => {
    const selection =
      listRelationshipIds()?.length === 0
        ? NEW_RELATIONSHIP
        : await showSheet(RelationshipPickerSheet);
    if (selection !== NEW_RELATIONSHIP) return selection;

    const existingIds = listRelationshipIds();
    await navigateAndWait("RelationshipEditor", { returnsOnSave: true });
    return listRelationshipIds().find((id) => !existingIds.includes(id));
  };
};
