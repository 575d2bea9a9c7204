import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { getJobPollInterval } from "./events";
import { cursorPagination, updatePageItems } from "./pagination";
import { createContentKey } from "./queryKeys";

/** @type {(relationshipId: string, cursor: string | null) => Promise<import("./schema").DeepReportPage>} */
const listDeepReports = (relationshipId, cursor) =>
  client.get(`/relationships/${relationshipId}/reports`, { params: { cursor } });

/** @type {(relationshipId: string, input: import("./schema").DeepReportInput) => Promise<import("./schema").DeepReport>} */
const createDeepReport = (relationshipId, input) =>
  client.post(`/relationships/${relationshipId}/reports`, input);

/** @type {(reportId: string) => Promise<void>} */
const deleteDeepReport = (reportId) => client.delete(`/reports/${reportId}`);

export const createDeepReportsQuery = (relationshipId) => ({
  queryKey: createContentKey(relationshipId, "deepReports"),
  queryFn: ({ pageParam }) => listDeepReports(relationshipId, pageParam),
  ...cursorPagination,
});

const updateCachedReports = (queryClient, relationshipId, updateItems) =>
  queryClient.setQueryData(createDeepReportsQuery(relationshipId).queryKey, (data) =>
    updatePageItems(data, updateItems),
  );

/** Lists a relationship's reports with their content, newest first. It polls while one is running. */
export const useDeepReportsQuery = (relationshipId) =>
  useInfiniteQuery({
    ...createDeepReportsQuery(relationshipId),
    refetchInterval: ({ state }) =>
      state.data?.pages[0].items[0]?.status === "analysing" && getJobPollInterval(),
  });

export const useCreateDeepReportMutation = (relationshipId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => createDeepReport(relationshipId, input),
    onSuccess: (report) =>
      updateCachedReports(queryClient, relationshipId, (items, pageIndex) => {
        const pastReports = items.filter(({ id, status }) => id !== report.id && status === "done");
        return pageIndex === 0 ? [report, ...pastReports] : pastReports;
      }),
  });
};

export const useDeleteDeepReportMutation = (relationshipId, reportId) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteDeepReport(reportId),
    onSuccess: () =>
      updateCachedReports(queryClient, relationshipId, (items) =>
        items.filter(({ id }) => id !== reportId),
      ),
  });
};
