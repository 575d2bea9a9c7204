import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { client } from "./client";
import { cursorPagination, updatePageItems } from "./pagination";

/** @typedef {import("./schema").CompatibilityTest} CompatibilityTest */

const LIST_KEY = ["compatibility", "list"];

// An event reports the partner's answers at once. This poll covers a lost event.
const WAITING_POLL_INTERVAL_MS = 15_000;

/** @type {(cursor: string | null) => Promise<import("./schema").CompatibilityTestPage>} */
const listTests = (cursor) => client.get("/compatibility-tests", { params: { cursor } });

/** @type {(testId: string) => Promise<CompatibilityTest>} */
const getTest = (testId) => client.get(`/compatibility-tests/${testId}`);

/** @type {(input: import("./schema").CompatibilityTestInput) => Promise<CompatibilityTest>} */
const createTest = (input) => client.post("/compatibility-tests", input);

/** @type {(input: { testId: string, label: string }) => Promise<CompatibilityTest>} */
const setLabel = ({ testId, label }) =>
  client.put(`/compatibility-tests/${testId}/label`, { label });

/** @type {(testId: string) => Promise<CompatibilityTest>} */
const renewLink = (testId) => client.post(`/compatibility-tests/${testId}/renewals`);

/** @type {(testId: string) => Promise<void>} */
const deleteTest = (testId) => client.delete(`/compatibility-tests/${testId}`);

/** @type {(token: string) => Promise<import("./schema").CompatibilityLink>} */
const getLink = (token) => client.get(`/compatibility-links/${token}`);

/** @type {(input: { token: string, answers: number[] }) => Promise<CompatibilityTest>} */
const answerLink = ({ token, answers }) =>
  client.post(`/compatibility-links/${token}/answers`, { answers });

export const useCompatibilityTestsQuery = () =>
  useInfiniteQuery({
    queryKey: LIST_KEY,
    queryFn: ({ pageParam }) => listTests(pageParam),
    ...cursorPagination,
  });

/** Starts from the list's copy of the test, which is also what is shown offline. */
export const useCompatibilityTestQuery = (testId) => {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ["compatibility", "test", testId],
    queryFn: () => getTest(testId),
    initialData: () =>
      queryClient
        .getQueryData(LIST_KEY)
        ?.pages.flatMap((page) => page.items)
        .find(({ id }) => id === testId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === "waiting_partner" && WAITING_POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });
};

/** It is never served from the cache, since someone else can use the link at any time. */
export const useCompatibilityLinkQuery = (token) =>
  useQuery({
    queryKey: ["compatibility", "link", token],
    queryFn: () => getLink(token),
    gcTime: 0,
    meta: { isPersisted: false },
  });

export const useCreateTestMutation = () => useMutation({ mutationFn: createTest });

export const useAnswerLinkMutation = () => useMutation({ mutationFn: answerLink });

export const useSetLabelMutation = () => useMutation({ mutationFn: setLabel });

export const useRenewLinkMutation = () => useMutation({ mutationFn: renewLink });

export const useDeleteTestMutation = () => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteTest,
    onSuccess: (_result, testId) =>
      queryClient.setQueryData(LIST_KEY, (data) =>
        updatePageItems(data, (items) => items.filter(({ id }) => id !== testId)),
      ),
  });
};
