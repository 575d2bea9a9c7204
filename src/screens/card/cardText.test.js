import { renderHook } from "@testing-library/react-native";

import { useTranslate } from "../../i18n";
import { listComparisons } from "./cardText";

const listTexts = (card) => {
  const t = renderHook(useTranslate).result.current;
  return listComparisons({ shareMe: 0.5, initiationsMe: 1, initiationsThem: 0, ...card }, t).map(
    ({ me, them }) => [me.text, them.text],
  );
};

test("the displayed shares sum to 100 when both would round up", () => {
  expect(listTexts({ shareMe: 0.625, shareThem: 0.375 })[0]).toEqual(["63%", "37%"]);
});

test.each([
  [undefined, "ما فيه ردود"],
  [0, "أقل من دقيقة"],
  [2.4, "دقيقتين"],
  [90, "90 دقيقة"],
  [185, "3 ساعات"],
])("formats a median reply time of %s minutes", (medianReplyMinMe, expected) => {
  expect(listTexts({ medianReplyMinMe })[1][0]).toBe(expected);
});
