import { WHATSAPP_STRINGS } from "../localeStrings.js";
import { DIGIT_PATTERN, MARK_PATTERN } from "../unicode.js";
import {
  BODY_END_PATTERN,
  createBodyPattern,
  DIACRITIC_RANGE,
  normalizeText,
} from "./bodyMatching.js";

/** @typedef {{caption: string, fileName: string}} Media `fileName` is normalized, or empty. */

// Android names a document that has no extension DOC-20260314-WA0001, with or without a final dot.
const ANDROID_FILE_NAME = "[^\\n]*(?:\\.\\w+|-WA\\d+\\.?)";
const ANDROID_OMITTED = createBodyPattern(WHATSAPP_STRINGS.androidOmitted);
const ANDROID_ATTACHED = createBodyPattern(WHATSAPP_STRINGS.androidAttached);
const ANDROID_MEDIA = new RegExp(
  `^(?:${ANDROID_OMITTED}|(${ANDROID_FILE_NAME}) ${ANDROID_ATTACHED}) *(?:\\n|$)`,
);
// Any other name without an extension is a file name only when the next line repeats it as the title.
const ANDROID_TITLED_DOCUMENT = new RegExp(`^([^\\n]{1,255}?)\\.? ${ANDROID_ATTACHED} *\\n\\1$`);

const IOS_OMITTED = createBodyPattern(WHATSAPP_STRINGS.iosOmitted);
const IOS_ATTACHED = createBodyPattern(WHATSAPP_STRINGS.iosAttached);
const IOS_FILE_NAME = `(?:(?!${IOS_ATTACHED}).){1,512}`;
const IOS_MEDIA = new RegExp(
  `${MARK_PATTERN}[${DIACRITIC_RANGE}]*` +
    `(?:${IOS_OMITTED}|${IOS_ATTACHED}(${IOS_FILE_NAME})>)${BODY_END_PATTERN}`,
);
const IOS_FILE_NAME_PREFIX = /^\d{8}-/;

const PAGE_COUNT_SUFFIX = new RegExp(
  ` • (?:${DIGIT_PATTERN}|${createBodyPattern(WHATSAPP_STRINGS.spelledPageCount)})[^•.]*$`,
);
const DOCUMENT_EXTENSION = /\.(?:pdf|docx?|xlsx?|pptx?|txt|csv|vcf|zip)$/i;

/** @returns {Media | null} Android writes the placeholder first, and the caption on later lines. */
export function matchAndroidMedia(body, normalizedBody) {
  const match = ANDROID_MEDIA.exec(normalizedBody) ?? ANDROID_TITLED_DOCUMENT.exec(normalizedBody);
  if (!match) return null;
  const lineEnd = body.indexOf("\n");
  return { caption: lineEnd === -1 ? "" : body.slice(lineEnd + 1), fileName: match[1] ?? "" };
}

/** @returns {Media | null} iOS writes the caption first, then a mark and the placeholder. */
export function matchIosMedia(body) {
  const match = IOS_MEDIA.exec(body);
  if (!match) return null;
  const fileName = normalizeText(match[1] ?? "").replace(IOS_FILE_NAME_PREFIX, "");
  return { caption: body.slice(0, match.index), fileName };
}

/** Returns whether a trimmed caption is only the title that WhatsApp adds to a document. */
export function isDocumentTitle(caption, fileName) {
  if (caption.includes("\n")) return false;
  const title = normalizeText(caption).replace(PAGE_COUNT_SUFFIX, "");
  return title === fileName || DOCUMENT_EXTENSION.test(title);
}
