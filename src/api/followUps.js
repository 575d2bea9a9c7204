import { useMutation, useQuery } from "@tanstack/react-query";

import { client } from "./client";
import { queryKeys } from "./queryKeys";

/** @type {() => Promise<import("./schema").FollowUpList>} */
const listFollowUps = () => client.get("/follow-ups");

/** @type {(sessionId: string, input: import("./schema").OutcomeInput) => Promise<import("./schema").OutcomeResult>} */
const setOutcome = (sessionId, input) => client.put(`/sessions/${sessionId}/outcome`, input);

/** @type {(sessionId: string) => Promise<void>} */
const dismissFollowUp = (sessionId) => client.delete(`/sessions/${sessionId}/follow-up`);

export const useFollowUpsQuery = () =>
  useQuery({
    queryKey: queryKeys.followUps,
    queryFn: listFollowUps,
    refetchOnWindowFocus: "always",
  });

const isDue = (followUp) => followUp.isDue || Date.parse(followUp.followUpAt) <= Date.now();

/** Includes a cached follow-up that became due while the app was offline. */
export const useDueFollowUps = () => useFollowUpsQuery().data?.items.filter(isDue) ?? [];

export const useSetOutcomeMutation = (sessionId) =>
  useMutation({ mutationFn: (input) => setOutcome(sessionId, input) });

export const useDismissFollowUpMutation = (sessionId) =>
  useMutation({ mutationFn: () => dismissFollowUp(sessionId) });
