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

/** Returns the card's three comparisons. Only one share is rounded, so the two sum to 100. */
export const listComparisons = (card, t) => {
  const createComparison = (title, [me, them], formatValue) => ({
    title,
    me: { value: me ?? 0, text: formatValue(me) },
    them: { value: them ?? 0, text: formatValue(them) },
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
