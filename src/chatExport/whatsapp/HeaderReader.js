import { WHATSAPP_STRINGS } from "../localeStrings.js";
import { createCodeTest, findTextStart, getDigitValue, isMarkCode } from "../unicode.js";
import { createHeaderRegExp, inferHeaderShape } from "./headerGrammar.js";

// Indexes into HeaderReader.numbers.
const HOUR = 3;
const MINUTE = 4;
const SECOND = 5;

const isAfterNoonCode = createCodeTest(["P", "p", ...WHATSAPP_STRINGS.afterNoon]);

/**
 * Matches the headers of one shape. The getters describe the last match. It reads the numbers
 * itself because capture groups would allocate a string for each of them.
 */
export class HeaderReader {
  /** The three date numbers as written, then hour, minute and second. */
  numbers = [0, 0, 0, 0, 0, 0];
  isAfterNoon = false;

  /** @param {import("./headerGrammar.js").HeaderShape} shape */
  constructor(shape) {
    this.hasDayPeriod = shape.hasDayPeriod;
    this.headerRegExp = createHeaderRegExp(shape);
  }

  /** Returns whether a header with a valid time is at index `start` of `text`. */
  matchHeader(text, start) {
    this.headerRegExp.lastIndex = start;
    if (!this.headerRegExp.test(text)) return false;
    this.readFields(text, start, this.getEndIndex());
    const { numbers, hasDayPeriod } = this;
    return (
      numbers[HOUR] <= (hasDayPeriod ? 12 : 23) && numbers[MINUTE] < 60 && numbers[SECOND] < 60
    );
  }

  readFields(text, start, end) {
    let numberIndex = 0;
    let value = -1;
    this.isAfterNoon = false;
    for (let index = start; index < end; index += 1) {
      const code = text.charCodeAt(index);
      const digit = getDigitValue(code);
      if (digit !== -1) {
        value = Math.max(value, 0) * 10 + digit;
        continue;
      }
      if (isAfterNoonCode(code)) this.isAfterNoon = true;
      if (value !== -1 && !isMarkCode(code)) {
        this.numbers[numberIndex] = value;
        numberIndex += 1;
        value = -1;
      }
    }
  }

  getEndIndex() {
    return this.headerRegExp.lastIndex;
  }

  getSecondOfDay() {
    const { numbers, hasDayPeriod, isAfterNoon } = this;
    const hour = hasDayPeriod ? (numbers[HOUR] % 12) + (isAfterNoon ? 12 : 0) : numbers[HOUR];
    return hour * 3600 + numbers[MINUTE] * 60 + numbers[SECOND];
  }

  getDateNumbers() {
    return this.numbers.slice(0, 3);
  }

  hasDate(dateNumbers) {
    const { numbers } = this;
    return (
      numbers[0] === dateNumbers[0] &&
      numbers[1] === dateNumbers[1] &&
      numbers[2] === dateNumbers[2]
    );
  }
}

/** Returns the shape of the first non-blank line, or null when that line is not a header. */
export function detectHeaderShape(text) {
  const lineStart = text.lastIndexOf("\n", findTextStart(text)) + 1;
  const [line] = text.slice(lineStart).split("\n", 1);
  const shape = inferHeaderShape(line);
  return shape && new HeaderReader(shape).matchHeader(line, 0) ? shape : null;
}
