import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { queryKeys } from "./queryKeys";

/** @typedef {import("./schema").Relationship} Relationship */

// An account has at most 100 relationships, so one page holds them all.
/** @type {() => Promise<Relationship[]>} */
const listRelationships = async () =>
  (await client.get("/relationships", { params: { limit: 100 } })).items;

/** @type {(input: import("./schema").RelationshipInput & { id?: string }) => Promise<Relationship>} */
const saveRelationship = ({ id, ...input }) =>
  id ? client.put(`/relationships/${id}`, input) : client.post("/relationships", input);

/** @type {(relationshipId: string) => Promise<void>} */
const deleteRelationship = (relationshipId) => client.delete(`/relationships/${relationshipId}`);

const omitRelationship = (relationships, relationshipId) =>
  (relationships ?? []).filter(({ id }) => id !== relationshipId);

export const useRelationshipsQuery = () =>
  useQuery({ queryKey: queryKeys.relationships, queryFn: listRelationships });

/** @returns {Relationship | undefined} Undefined while loading and after deletion. */
export const useRelationship = (relationshipId) =>
  useRelationshipsQuery().data?.find(({ id }) => id === relationshipId);

export const useSaveRelationshipMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveRelationship,
    onSuccess: (saved) =>
      queryClient.setQueryData(queryKeys.relationships, (relationships) => [
        saved,
        ...omitRelationship(relationships, saved.id),
      ]),
  });
};

export const useDeleteRelationshipMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteRelationship,
    onSuccess: (_result, relationshipId) =>
      queryClient.setQueryData(queryKeys.relationships, (relationships) =>
        omitRelationship(relationships, relationshipId),
      ),
  });
};
