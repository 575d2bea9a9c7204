import { renderHook } from "@testing-library/react-native";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";

import { GenderContext, useTranslate } from "../../i18n";
import { formatIsoDay } from "../../utils/dates";
import { getPairingText } from "./horoscopeText";
import { computeScore, getSign, SIGNS } from "./zodiac";

const PAIRINGS = SIGNS.flatMap((mySign) => SIGNS.map((theirSign) => ({ mySign, theirSign })));

const createTranslate = (gender) => {
  const wrapper = ({ children }) => <GenderContext value={gender}>{children}</GenderContext>;
  return renderHook(useTranslate, { wrapper }).result.current;
};

test("every day of a leap year has a sign", () => {
  const days = eachDayOfInterval({ start: new Date(2000, 0, 1), end: new Date(2000, 11, 31) });

  expect(days.map(formatIsoDay).filter((day) => !getSign(day))).toEqual([]);
});

test("both people get the same score", () => {
  for (const { mySign, theirSign } of PAIRINGS) {
    expect(computeScore(mySign, theirSign) - computeScore(theirSign, mySign)).toBe(0);
  }
});

describe.each([
  ["male", "male", "هو يفزع وقت الحاجة، وأنت تعرف توزن الأمور."],
  ["male", "female", "هي تفزع وقت الحاجة، وأنت تعرف توزن الأمور."],
  ["female", "male", "هو يفزع وقت الحاجة، وأنتِ تعرفين توزنين الأمور."],
  ["female", "female", "هي تفزع وقت الحاجة، وأنتِ تعرفين توزنين الأمور."],
])("for a %s user and a %s relationship", (myGender, theirGender, expected) => {
  test("the text follows both genders", () => {
    const pairing = {
      mySign: getSign("1995-10-01"),
      theirSign: getSign("1993-08-02"),
      theirGender,
    };

    expect(getPairingText(pairing, createTranslate(myGender)).body).toContain(expected);
  });

  test("no pairing has an untranslated key", () => {
    const t = createTranslate(myGender);

    const actual = PAIRINGS.flatMap((pairing) =>
      Object.values(getPairingText({ ...pairing, theirGender }, t)),
    );

    expect(actual.join()).not.toMatch(/[a-z]/);
  });
});
