import { formatTime } from "../../utils/dates";

const QUOTA_KINDS = ["replies", "images", "imports", "draftChecks", "reports"];
const LOCKED_REASONS_BY_QUOTA_KIND = { images: "imagesLocked", reports: "reportsLocked" };

// The reset is at another hour for one day after the time zone changes.
const formatResetTime = (resetsAt, t) =>
  new Date(resetsAt).getHours() === 0 ? t("paywall.midnight") : formatTime(resetsAt);

export const isAtPlusLimit = (reason, quota) => quota.isPlus && QUOTA_KINDS.includes(reason);

const selectReasonKey = (reason, quota) => {
  if (isAtPlusLimit(reason, quota)) return reason;
  if (quota.isPlus) return "subscribed";
  // The server reports a Plus-only analysis as an exhausted quota, since its free limit is 0.
  return LOCKED_REASONS_BY_QUOTA_KIND[reason] ?? reason;
};

/** Returns the paywall's first line, which says why it opened. */
export const formatReason = (reason, quota, t) =>
  t(`paywall.reasons.${selectReasonKey(reason, quota)}`, {
    time: formatResetTime(quota.resetsAt, t),
  });
