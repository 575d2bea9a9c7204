import { memoize } from "../memoize.js";
import { trimText } from "../unicode.js";
import { formatTimeSuffix } from "./dates.js";
import { extractMessageText, isPlainLine } from "./extractMessageText.js";
import { HeaderReader } from "./HeaderReader.js";

/**
 * Consecutive records with the same date.
 * @typedef {object} DateGroup
 * @property {number[]} dateNumbers The three numbers of the date, as written.
 * @property {number} recordCount Includes dropped records.
 * @property {import("../parseChatExport.js").ChatMessage[]} messages Their `sentAt` is only
 *   `THH:MM:SS`, since the date order is unknown until the whole file is read.
 */

const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

/** Returns the index of the first ": " or line-ending ":" between `start` and `end`, or -1. */
function findAuthorEnd(block, start, end) {
  let index = block.indexOf(":", start);
  while (index !== -1 && index < end) {
    if (index + 1 === end || block.charCodeAt(index + 1) === SPACE) return index;
    index = block.indexOf(":", index + 1);
  }
  return -1;
}

/** Returns null when a quote is still open: the colon was inside a system line's group name. */
function parseAuthor(authorText) {
  const straightQuoteCount = authorText.split('"').length - 1;
  const hasOpenCurlyQuote = authorText.lastIndexOf("“") > authorText.lastIndexOf("”");
  return straightQuoteCount % 2 === 1 || hasOpenCurlyQuote ? null : trimText(authorText);
}

/** Splits a transcript into records, and keeps what their authors typed. */
export class TranscriptReader {
  /** @type {DateGroup[]} */
  groups = [];
  /** The record that the next line may continue; null for a system record. */
  record = null;
  continuationLines = [];
  getAuthor = memoize(parseAuthor);

  /**
   * @param {import("./headerGrammar.js").HeaderShape} shape
   * @param {(dateNumbers: number[]) => boolean} isValidDate A line that fails it is not a header.
   */
  constructor(shape, isValidDate) {
    this.isIos = shape.isIos;
    this.isValidDate = isValidDate;
    this.headerReader = new HeaderReader(shape);
  }

  /** @param {string} block Whole lines that end in LF or CRLF. */
  readBlock(block) {
    let start = 0;
    while (start < block.length) {
      const lineFeedIndex = block.indexOf("\n", start);
      const end = lineFeedIndex === -1 ? block.length : lineFeedIndex;
      this.readLine(block, start, block.charCodeAt(end - 1) === CARRIAGE_RETURN ? end - 1 : end);
      start = end + 1;
    }
    this.appendContinuationLines();
  }

  /** @returns {DateGroup[]} */
  finishTranscript() {
    this.finishRecord();
    return this.groups;
  }

  readLine(block, start, end) {
    const group = this.headerReader.matchHeader(block, start) ? this.resolveGroup() : null;
    if (group) {
      group.recordCount += 1;
      this.finishRecord();
      this.startRecord(group, block, end);
    } else if (this.record) {
      this.continuationLines.push(block.slice(start, end));
    }
  }

  /** Joins lines in bulk, since appending each one would allocate a string node per line. */
  appendContinuationLines() {
    if (this.continuationLines.length === 0) return;
    this.record.body += `\n${this.continuationLines.join("\n")}`;
    this.record.isMultiline = true;
    this.continuationLines = [];
  }

  /** Returns the group of the matched header, or null when its date is invalid. */
  resolveGroup() {
    const lastGroup = this.groups[this.groups.length - 1];
    if (lastGroup && this.headerReader.hasDate(lastGroup.dateNumbers)) return lastGroup;
    const dateNumbers = this.headerReader.getDateNumbers();
    if (!this.isValidDate(dateNumbers)) return null;
    const group = { dateNumbers, recordCount: 0, messages: [] };
    this.groups.push(group);
    return group;
  }

  startRecord(group, block, lineEnd) {
    const authorStart = this.headerReader.getEndIndex();
    const authorEnd = findAuthorEnd(block, authorStart, lineEnd);
    const author = authorEnd === -1 ? null : this.getAuthor(block.slice(authorStart, authorEnd));
    if (author === null) return;
    const body = block.slice(authorEnd + ": ".length, lineEnd);
    const secondOfDay = this.headerReader.getSecondOfDay();
    this.record = { group, author, secondOfDay, body, isMultiline: false };
  }

  finishRecord() {
    if (!this.record) return;
    this.appendContinuationLines();
    const { group, author, secondOfDay, body, isMultiline } = this.record;
    const text =
      !isMultiline && isPlainLine(body) ? trimText(body) : extractMessageText(body, this.isIos);
    if (text !== "") group.messages.push({ author, sentAt: formatTimeSuffix(secondOfDay), text });
    this.record = null;
  }
}
