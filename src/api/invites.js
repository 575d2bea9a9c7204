import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";

import { client } from "./client";
import { cursorPagination } from "./pagination";

/** @type {() => Promise<import("./schema").InviteSummary>} */
const getInviteSummary = () => client.get("/invites/summary");

/** @type {(cursor: string | null) => Promise<import("./schema").InvitePage>} */
const listInvites = (cursor) => client.get("/invites", { params: { cursor } });

/** @type {() => Promise<void>} */
const recordSentInvite = () => client.post("/invites");

/** @type {(code: string) => Promise<void>} */
const redeemInviteCode = (code) => client.post("/invites/redemptions", { code });

/** @type {() => Promise<void>} */
const dismissRewardNotice = () => client.delete("/invites/reward-notice");

export const useInviteSummaryQuery = () =>
  useQuery({ queryKey: ["invites", "summary"], queryFn: getInviteSummary });

export const useInvitesQuery = () =>
  useInfiniteQuery({
    queryKey: ["invites", "list"],
    queryFn: ({ pageParam }) => listInvites(pageParam),
    ...cursorPagination,
  });

export const useRecordSentInviteMutation = () => useMutation({ mutationFn: recordSentInvite });

export const useRedeemInviteCodeMutation = () => useMutation({ mutationFn: redeemInviteCode });

export const useDismissRewardNoticeMutation = () =>
  useMutation({ mutationFn: dismissRewardNotice });
