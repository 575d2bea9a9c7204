class Markup {
  constructor(source) {
    this.source = source;
  }
}

const escapeText = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.codePointAt(0)};`);

const renderValue = (value) => {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === undefined || value === null || value === false ? "" : escapeText(String(value));
};

/**
 * A template tag that escapes every value except the result of another `html` template, so no
 * string can become markup. It joins arrays and omits undefined, null and false.
 *
 * @returns {{ source: string }}
 */
export const html = (strings, ...values) =>
  new Markup(strings.map((text, index) => text + renderValue(values[index])).join(""));
