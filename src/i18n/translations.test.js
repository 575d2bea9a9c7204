import { readdirSync, readFileSync } from "node:fs";

import * as translation from "./ar";

const PLURAL_FORMS = ["zero", "one", "two", "few", "many", "other"];
const PLURAL_SUFFIX = new RegExp(`_(${PLURAL_FORMS.join("|")})$`);

const listEntries = (value, path) =>
  typeof value === "string"
    ? [[path.join("."), value]]
    : Object.entries(value).flatMap(([name, child]) => listEntries(child, [...path, name]));

const entries = listEntries(translation, []);
const keys = entries.map(([key]) => key);
const baseKeys = [
  ...new Set(keys.map((key) => key.replace(PLURAL_SUFFIX, "").replace(/_female$/, ""))),
];

const sourceText = readdirSync("src", { recursive: true })
  .filter((filePath) => filePath.endsWith(".js") && !filePath.endsWith(".test.js"))
  .map((filePath) => readFileSync(`src/${filePath}`, "utf8"))
  .join("\n")
  .replace(/\/\*\*.*?\*\//gs, "");

// A reference is a string that starts with a namespace. In a template, ${…} stands for one key segment.
const referencePattern = new RegExp(
  `["\`]((?:${Object.keys(translation).join("|")})\\.(?:[\\w.]|\\$\\{[^}]*\\})+)["\`]`,
  "g",
);
const references = [...sourceText.matchAll(referencePattern)].map(
  ([, reference]) =>
    new RegExp(`^${reference.replace(/\$\{[^}]*\}/g, "\\w+").replaceAll(".", "\\.")}$`),
);

test("every key that the code refers to exists", () => {
  expect(references.filter((reference) => !baseKeys.some((key) => reference.test(key)))).toEqual(
    [],
  );
});

test("every key is used", () => {
  expect(baseKeys.filter((key) => !references.some((reference) => reference.test(key)))).toEqual(
    [],
  );
});

test("every error code of the API has text", () => {
  const [, union] = readFileSync("src/api/schema.d.ts", "utf8").match(/^\s+ErrorCode: (.*);$/m);

  expect(union.match(/\w+/g).filter((code) => !keys.includes(`errors.${code}`))).toEqual([]);
});

test("every count has all six plural forms", () => {
  const expected = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => PLURAL_FORMS.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expected.filter((key) => !keys.includes(key))).toEqual([]);
});

test("every feminine form has a masculine form", () => {
  expect(keys.filter((key) => !keys.includes(key.replace("_female", "")))).toEqual([]);
});

test("no text has an English word other than a file format", () => {
  const removeAllowedLatinText = (text) =>
    text.replace(/\{\{.*?\}\}|result\.json|JSON|HTML|PDF/g, "");

  expect(entries.filter(([, text]) => /[a-z]/i.test(removeAllowedLatinText(text)))).toEqual([]);
});
