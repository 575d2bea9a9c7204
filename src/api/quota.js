import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { queryKeys } from "./queryKeys";

const MIN_REFETCH_INTERVAL_MS = 60_000;

/** @type {() => Promise<import("./schema").Quota>} */
const getQuota = () => client.get("/me/quota");

/** @type {(receipt: string) => Promise<import("./schema").Quota>} */
const submitReceipt = (receipt) => client.post("/purchases", { receipt });

const getTimeUntilLimitsChange = ({ state }) => {
  if (!state.data) return false;
  const { resetsAt, plusExpiresAt = resetsAt } = state.data;
  const changesAt = Math.min(Date.parse(resetsAt), Date.parse(plusExpiresAt));
  return Math.max(changesAt - state.dataUpdatedAt, MIN_REFETCH_INTERVAL_MS);
};

export const useQuotaQuery = () =>
  useQuery({
    queryKey: queryKeys.quota,
    queryFn: getQuota,
    refetchInterval: getTimeUntilLimitsChange,
  });

export const useSubmitReceiptMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: submitReceipt,
    onSuccess: (quota) => queryClient.setQueryData(queryKeys.quota, quota),
  });
};
