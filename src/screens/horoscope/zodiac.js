/** The tropical zodiac in order. Days are MM-DD. */
export const SIGNS = [
  { id: "aries", element: "fire", firstDay: "03-21", lastDay: "04-19" },
  { id: "taurus", element: "earth", firstDay: "04-20", lastDay: "05-20" },
  { id: "gemini", element: "air", firstDay: "05-21", lastDay: "06-20" },
  { id: "cancer", element: "water", firstDay: "06-21", lastDay: "07-22" },
  { id: "leo", element: "fire", firstDay: "07-23", lastDay: "08-22" },
  { id: "virgo", element: "earth", firstDay: "08-23", lastDay: "09-22" },
  { id: "libra", element: "air", firstDay: "09-23", lastDay: "10-22" },
  { id: "scorpio", element: "water", firstDay: "10-23", lastDay: "11-21" },
  { id: "sagittarius", element: "fire", firstDay: "11-22", lastDay: "12-21" },
  { id: "capricorn", element: "earth", firstDay: "12-22", lastDay: "01-19" },
  { id: "aquarius", element: "air", firstDay: "01-20", lastDay: "02-18" },
  { id: "pisces", element: "water", firstDay: "02-19", lastDay: "03-20" },
];

// The traditional aspects: a trine (4 signs apart) and a sextile (2) score most, a square (3) least.
const SCORES_BY_DISTANCE = [80, 65, 85, 55, 90, 60, 75];

/** Compares the text of a YYYY-MM-DD date, so that no time zone can shift its day. */
export const getSign = (birthDate) => {
  const day = birthDate.slice("YYYY-".length);
  return SIGNS.find(({ firstDay, lastDay }) =>
    firstDay < lastDay ? day >= firstDay && day <= lastDay : day >= firstDay || day <= lastDay,
  );
};

/** Returns a percentage that does not depend on the order of the signs. */
export const computeScore = (firstSign, secondSign) => {
  const distance = Math.abs(SIGNS.indexOf(firstSign) - SIGNS.indexOf(secondSign));
  return SCORES_BY_DISTANCE[Math.min(distance, SIGNS.length - distance)];
};
