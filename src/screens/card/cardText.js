import { formatDateRange } from "../../utils/dates";

export const getVerdictText = ({ moreInterested }, { grammaticalGender }, t) =>
  t(
    moreInterested === "them"
      ? `card.verdicts.them.${grammaticalGender}`
      : `card.verdicts.${moreInterested}`,
  );

const formatReplyTime = (minutes, t) => {
  if (minutes === undefined) return t("card.noReply");
  if (minutes < 1) return t("common.minutes", { count: 0 });
  return Math.round(minutes) < 120
    ? t("common.minutes", { count: Math.round(minutes) })
    : t("common.hours", { count: Math.round(minutes / 60) });
};

const computeBarPercent = (value = 0, otherValue = 0) =>
  value + otherValue === 0 ? 50 : (100 * value) / (value + otherValue);

/** Returns the card's three comparisons. Only one share is rounded, so the two sum to 100. */
export const listComparisons = (card, t) => {
  const createComparison = (title, [me, them], formatValue) => ({
    title,
    me: { barPercent: computeBarPercent(me, them), text: formatValue(me) },
    them: { barPercent: computeBarPercent(them, me), text: formatValue(them) },
  });
  const percentMe = Math.round(card.shareMe * 100);
  return [
    createComparison(t("card.share"), [percentMe, 100 - percentMe], (value) =>
      t("common.percent", { value }),
    ),
    createComparison(
      t("card.replyTime"),
      [card.medianReplyMinMe, card.medianReplyMinThem],
      (minutes) => formatReplyTime(minutes, t),
    ),
    createComparison(t("card.initiations"), [card.initiationsMe, card.initiationsThem], (count) =>
      t("card.times", { count }),
    ),
  ];
};

/** Returns what the card's screen, image and PDF all show. `mixedSignals` can be null. */
export const describeCard = ({ card, messageCount, firstAt, lastAt }, relationship, t) => ({
  verdict: getVerdictText(card, relationship, t),
  mixedSignals: card.hasMixedSignals
    ? t(`card.mixedSignals.${card.moreInterested}.${relationship.grammaticalGender}`)
    : null,
  comparisons: listComparisons(card, t),
  source: `${t("common.messages", { count: messageCount })} · ${formatDateRange(firstAt, lastAt)}`,
});
