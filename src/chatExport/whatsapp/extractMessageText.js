import { WHATSAPP_STRINGS } from "../localeStrings.js";
import { isMarkCode, MARK_PATTERN, MARKS, trimText, trimTextEnd } from "../unicode.js";
import {
  BODY_END_PATTERN,
  createBodyPattern,
  DIACRITIC_RANGE,
  normalizeText,
} from "./bodyMatching.js";
import { isDocumentTitle, matchAndroidMedia, matchIosMedia } from "./media.js";

const EDITED_MARKER = new RegExp(createBodyPattern(WHATSAPP_STRINGS.edited) + BODY_END_PATTERN);
const WHOLE_BODY_PLACEHOLDER = new RegExp(
  `^\\s*${createBodyPattern(WHATSAPP_STRINGS.wholeBody)}\\.?$`,
);
const TIMER_NOTICE = new RegExp(`${createBodyPattern(WHATSAPP_STRINGS.timer)}\\.?$`);
const LOCATION = /: https:\/\/maps\.google\.com\/\?q=-?\d+(?:\.\d+)?,-?\d+(?:\.\d+)?$/;
const POLL_OPTION = /^([^:]+): .*\)$/;
const CALL = new RegExp(`^${createBodyPattern(WHATSAPP_STRINGS.call)}`);
const NOTICE = new RegExp(createBodyPattern(WHATSAPP_STRINGS.notice));
const RIGHT_TO_LEFT_NOTICE = new RegExp(`^\u202B${MARK_PATTERN}[^]+\u202C\\s*$`);

const PLACEHOLDER_SUFFIX = createBodyPattern([
  ...WHATSAPP_STRINGS.iosOmitted,
  ...WHATSAPP_STRINGS.wholeBody,
  ...WHATSAPP_STRINGS.timer,
]);
// Sticky, so that it looks back from the end instead of scanning the body. Edit markers and the
// other media placeholders end in ">" or ")", and locations in a digit.
const GENERATED_SUFFIX = new RegExp(
  `(?<=(?:[>)\\d]|${PLACEHOLDER_SUFFIX})[.\\s${MARKS}${DIACRITIC_RANGE}]*)`,
  "y",
);

/** A fast check that is true only if extractMessageText would just trim this one-line body. */
export function isPlainLine(body) {
  GENERATED_SUFFIX.lastIndex = body.length;
  return !isMarkCode(body.charCodeAt(0)) && !GENERATED_SUFFIX.test(body);
}

function stripEditedMarker(body) {
  const match = EDITED_MARKER.exec(body);
  return match ? trimTextEnd(body.slice(0, match.index)) : body;
}

/** Matches a poll by its structure, since its labels depend on the phone's language. */
function isPoll(normalizedBody) {
  if (!normalizedBody.endsWith(")")) return false;
  const lines = normalizedBody.trimStart().split("\n").map(trimTextEnd);
  if (lines.length < 4 || !lines[0].endsWith(":")) return false;
  const [firstLabel, secondLabel] = lines.slice(-2).map((line) => POLL_OPTION.exec(line)?.[1]);
  return firstLabel !== undefined && firstLabel === secondLabel;
}

function isPlaceholder(normalizedBody) {
  return (
    WHOLE_BODY_PLACEHOLDER.test(normalizedBody) ||
    TIMER_NOTICE.test(normalizedBody) ||
    LOCATION.test(normalizedBody) ||
    isPoll(normalizedBody)
  );
}

/** Every iOS notice starts with a mark, but so can typed text: the mark alone is not enough. */
function isIosNotice(body, normalizedBody) {
  if (!isMarkCode(body.charCodeAt(0))) return false;
  return (
    CALL.test(normalizedBody) || NOTICE.test(normalizedBody) || RIGHT_TO_LEFT_NOTICE.test(body)
  );
}

/** Returns what the author typed in a record's body, or "" when WhatsApp generated all of it. */
export function extractMessageText(rawBody, isIos) {
  const body = stripEditedMarker(rawBody);
  const normalizedBody = normalizeText(body).trimEnd();

  const media = isIos ? matchIosMedia(body) : matchAndroidMedia(body, normalizedBody);
  if (media) {
    const caption = trimText(stripEditedMarker(media.caption));
    return isDocumentTitle(caption, media.fileName) ? "" : caption;
  }
  if (isPlaceholder(normalizedBody) || (isIos && isIosNotice(body, normalizedBody))) return "";
  return trimText(body);
}
