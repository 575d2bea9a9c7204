import * as fc from "fast-check";

import { getTexts, parseLines } from "../../../tests/fixtures/chatExportHelpers.js";
import { WHATSAPP_STRINGS } from "../localeStrings.js";
import { trimText } from "../unicode.js";
import { extractMessageText, isPlainLine } from "./extractMessageText.js";

const ANDROID_PREFIX = "14/03/2026, 21:05 - Sara: ";
const IOS_PREFIX = "[14/03/2026, 21:05:09] Sara: ";
const EDITED = "<This message was edited>";
const LOCATION = ": https://maps.google.com/?q=-24.5,46.5";

/** Returns the kept text of `body`, or undefined when its record is dropped. */
async function parseBody(prefix, body) {
  return getTexts(await parseLines([`${prefix}first`, prefix + body]))[1];
}

describe.each([
  ["Android", ANDROID_PREFIX],
  ["iOS", IOS_PREFIX],
])("common rules on %s", (_platform, prefix) => {
  test.each([
    ...WHATSAPP_STRINGS.wholeBody,
    " You deleted this message. \n",
    "لقد حذفت هذه الرسالة",
    "تَمّ حذف \u200Fهذه الرسالةُ.",
    `null ${EDITED}`,
    EDITED,
    "أوقفت الرسائل. \u200Fتغيير المؤقت",
    "POLL: \nWhen? \nOPTION: a (1 vote) \nOPTION: b (2 votes) \n",
    `الموقع${LOCATION}`,
    `Cafe\nMain Street${LOCATION}`,
    "\u200Fاستطلاع:\nمتى؟\n\u200Fخيار: اليوم (صوتان)\nخيار: بكرة (٠ صوت)",
  ])("drops %j", async (body) => {
    expect(await parseBody(prefix, body)).toBeUndefined();
  });

  test.each([
    "this message was deleted",
    "This message was deleted..",
    "This message was deleted\nwhy?",
    `${EDITED} is what it says`,
    `here${LOCATION} come now`,
    "https://maps.google.com/?q=24.5,46.5",
    "POLL:\nOPTION: a (1)\nOPTION: b (2)",
    "Plan:\nFriday\nSara: cake (big)\nNoura: tea (hot)",
    "Voice call later?",
    "I changed the phone number",
  ])("keeps %j", async (body) => {
    expect(await parseBody(prefix, body)).toBe(body);
  });

  test("strips an edited marker that contains marks and diacritics", async () => {
    const actual = await parseBody(prefix, "شكرًا \u200F<تمّ تعديل \u200Fهذه الرسالة>\u200F ");

    expect(actual).toBe("شكرًا");
  });
});

describe("Android rules", () => {
  test.each([
    [`<Media omitted> ${EDITED}`, undefined],
    [`<Media omitted>\nlook ${EDITED}`, "look"],
    ["IMG-20260314-WA0001.jpg (file attached)\nlook\nhere", "look\nhere"],
    ["\u200FPTT-20260314-WA0001.opus (ملف مُرفق)", undefined],
    ["DOC-20260314-WA0001. (file attached)\nlease.docx", undefined],
    ["plan.pages (الملف مرفق)\nplan.pages", undefined],
    ["lease.pdf (file attached)\nsign\nlease.pdf", "sign\nlease.pdf"],
    ["I sent it (file attached)", "I sent it (file attached)"],
    ["look\n<Media omitted>", "look\n<Media omitted>"],
    ["lease.pdf", "lease.pdf"],
    ["\u200Eimage omitted", "image omitted"],
    ["\u200EMona left", "Mona left"],
  ])("reads %j as %j", async (body, expected) => {
    expect(await parseBody(ANDROID_PREFIX, body)).toBe(expected);
  });
});

describe("iOS rules", () => {
  test.each(WHATSAPP_STRINGS.iosOmitted)("keeps the caption before %j", async (placeholder) => {
    expect(await parseBody(IOS_PREFIX, `look \u200E${placeholder}`)).toBe("look");
  });

  test.each([
    ...WHATSAPP_STRINGS.call.map((call) => `\u200E${call}, 2 min`),
    ...WHATSAPP_STRINGS.notice.map((notice) => `\u200ENoura${notice}.`),
    "\u202B\u200Fغادرت نورة\u202C",
    "plan.pages • \u200E3 pages \u200E<attached: 00000013-plan.pages>",
    "العقد.pdf • \u200Fصفحتان \u200Fلم يتم إدراج المستند",
    "\u200F<المرفق: 00000012-PHOTO-2026-03-14-21-05-09.jpg>",
  ])("drops %j", async (body) => {
    expect(await parseBody(IOS_PREFIX, body)).toBeUndefined();
  });

  test.each([
    [`look \u200Eimage omitted \u200E${EDITED}`, "look"],
    [`look \u200E${EDITED} \u200Eimage omitted`, "look"],
    ["look\nhere \u200E<attached: 00000012-PHOTO.jpg>", "look\nhere"],
    ["null \u200Eimage omitted", "null"],
    ["lease.pdf • sign it \u200Edocument omitted", "lease.pdf • sign it"],
    ["image omitted", "image omitted"],
    ["<attached: photo.jpg>", "<attached: photo.jpg>"],
    ["<Media omitted>", "<Media omitted>"],
    ["\u202Bهلا\u202C", "هلا"],
  ])("reads %j as %j", async (body, expected) => {
    expect(await parseBody(IOS_PREFIX, body)).toBe(expected);
  });
});

test("isPlainLine accepts only lines that the rules would just trim", () => {
  const generatedFragment = fc.constantFrom(LOCATION, ...Object.values(WHATSAPP_STRINGS).flat());
  const typedFragment = fc.constantFrom("\u200E", "\u064E", " ", ".", ">", "a.pdf ", "hello");
  const line = fc.string({ unit: fc.oneof(generatedFragment, typedFragment), maxLength: 4 });

  const property = fc.property(line.filter(isPlainLine), fc.boolean(), (body, isIos) => {
    expect(extractMessageText(body, isIos)).toBe(trimText(body));
  });

  fc.assert(property, { seed: 20260314, numRuns: 5000 });
});

test.each(["", "."])(
  "drops an Android document whose name ends in %j instead of an extension",
  async (ending) => {
    const body = `\u200Eعقد الإيجار${ending} (الملف مرفق)\nعقد الإيجار`;

    expect(await parseBody(ANDROID_PREFIX, body)).toBeUndefined();
  },
);
