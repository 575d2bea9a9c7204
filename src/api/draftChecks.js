import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { useRelationshipsQuery } from "./relationships";

/** @typedef {import("./schema").DraftCheck} DraftCheck */

const QUERY_KEY = ["draftChecks"];

/** @type {() => Promise<DraftCheck[]>} */
const listDraftChecks = async () => (await client.get("/draft-checks")).items;

/** @type {(input: import("./schema").DraftCheckInput) => Promise<DraftCheck>} */
const createDraftCheck = (input) => client.post("/draft-checks", input);

/** @type {() => Promise<void>} */
const deleteDraftChecks = () => client.delete("/draft-checks");

/** @returns {DraftCheck | undefined} The one check that the server keeps. */
export const useLatestDraftCheck = () => {
  const relationships = useRelationshipsQuery().data;
  const draftChecks = useQuery({ queryKey: QUERY_KEY, queryFn: listDraftChecks }).data;
  // Until its next refetch, the cache still holds a check that was deleted with its relationship.
  return draftChecks?.find(
    ({ relationshipId }) =>
      !relationshipId || relationships?.some(({ id }) => id === relationshipId),
  );
};

export const useCreateDraftCheckMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createDraftCheck,
    onSuccess: (draftCheck) => queryClient.setQueryData(QUERY_KEY, [draftCheck]),
  });
};

export const useDeleteDraftChecksMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteDraftChecks,
    onSuccess: () => queryClient.setQueryData(QUERY_KEY, []),
  });
};
