import { formatDate } from "../../utils/dates";

export const getSignName = (sign, t) => t(`horoscope.signs.${sign.id}.name`);

export const formatSignDates = ({ firstDay, lastDay }) =>
  [firstDay, lastDay].map((day) => formatDate(`${new Date().getFullYear()}-${day}`)).join(" – ");

/** Describes two people by a trait of each sign, and then by the pairing of their elements. */
export const getPairingText = ({ mySign, theirSign, theirGender }, t) => {
  const pairingId = [mySign.element, theirSign.element].sort().join("_");
  const traits = t(mySign === theirSign ? "horoscope.sameSign" : "horoscope.traits", {
    myTrait: t(`horoscope.signs.${mySign.id}.myTrait`),
    theirTrait: t(`horoscope.signs.${theirSign.id}.theirTrait.${theirGender}`),
  });
  return {
    title: t(`horoscope.pairings.${pairingId}.title`),
    body: `${traits} ${t(`horoscope.pairings.${pairingId}.body`)}`,
    agreement: t(`horoscope.pairings.${pairingId}.agreement`),
    difference: t(`horoscope.pairings.${pairingId}.difference`),
  };
};
