import { questionnaires } from "../../i18n/ar";
import { CONTEXT_BADGES, listQuestions, TOPIC_ICONS } from "./questionnaires";

const contexts = Object.keys(CONTEXT_BADGES);
const questions = contexts.flatMap(listQuestions);
const topics = Object.values(questionnaires).flatMap(Object.values);

test.each(contexts)("the %s context has 6 topics of 2 statements", (context) => {
  const actual = Object.values(questionnaires[context]).map(({ statements }) => statements.length);

  expect(actual).toEqual([2, 2, 2, 2, 2, 2]);
});

test("the 48 statements are distinct", () => {
  expect(new Set(topics.flatMap(({ statements }) => statements)).size).toBe(48);
});

test("the 24 openers are distinct questions", () => {
  const openers = topics.map(({ opener }) => opener);

  expect(new Set(openers.filter((opener) => opener.endsWith("؟"))).size).toBe(24);
});

test("every topic has an icon", () => {
  expect(new Set(questions.map(({ topic }) => topic))).toEqual(new Set(Object.keys(TOPIC_ICONS)));
});
