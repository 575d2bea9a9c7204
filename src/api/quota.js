import { useQuery } from "@tanstack/react-query";

import { client } from "./client";
import { queryKeys } from "./queryKeys";

const MIN_REFETCH_INTERVAL_MS = 60_000;

/** @type {() => Promise<import("./schema").Quota>} */
const getQuota = () => client.get("/me/quota");

const getTimeUntilReset = ({ state }) =>
  state.data
    ? Math.max(Date.parse(state.data.resetsAt) - state.dataUpdatedAt, MIN_REFETCH_INTERVAL_MS)
    : false;

export const useQuotaQuery = () =>
  useQuery({ queryKey: queryKeys.quota, queryFn: getQuota, refetchInterval: getTimeUntilReset });
