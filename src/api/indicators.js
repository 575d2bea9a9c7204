import { useQuery } from "@tanstack/react-query";

import { client } from "./client";
import { createContentKey } from "./queryKeys";

/** @type {(relationshipId: string) => Promise<import("./schema").IndicatorSnapshot[]>} */
const listSnapshots = async (relationshipId) =>
  (await client.get(`/relationships/${relationshipId}/indicators`)).items;

export const createIndicatorsQuery = (relationshipId) => ({
  queryKey: createContentKey(relationshipId, "indicators"),
  queryFn: () => listSnapshots(relationshipId),
});

/** Lists the last 10 snapshots, newest first. */
export const useIndicatorsQuery = (relationshipId) =>
  useQuery(createIndicatorsQuery(relationshipId));
