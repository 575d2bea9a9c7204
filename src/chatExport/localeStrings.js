/**
 * Text that WhatsApp itself writes into an export, in English and Arabic. Message bodies are
 * compared with it case-sensitively, ignoring bidirectional marks and Arabic diacritics.
 */
export const WHATSAPP_STRINGS = {
  // Part of an Android transcript's file name.
  appName: ["WhatsApp", "واتساب"],

  // Parts of a header. A day period is one letter; headerGrammar.js has the spellings of AM and PM.
  hijriEra: ["AH", "هـ"],
  dateComma: [",", "،"],
  beforeNoon: ["ص"],
  afterNoon: ["م"],

  // Suffix of an edited message.
  edited: ["<This message was edited>", "<تم تعديل هذه الرسالة>"],

  // First line of an Android media message, alone or after the file name.
  androidOmitted: ["<Media omitted>", "<تم استبعاد الوسائط>"],
  androidAttached: ["(file attached)", "(الملف مرفق)", "(ملف مرفق)"],

  // Suffix of an iOS media message, alone or before the file name.
  iosOmitted: [
    "image omitted",
    "video omitted",
    "video note omitted",
    "audio omitted",
    "sticker omitted",
    "GIF omitted",
    "document omitted",
    "Contact card omitted",
    "لم يتم إدراج الصورة",
    "لم يتم إدراج الفيديوهات",
    "لم يتم إدراج الفيديو",
    "لم يتم إدراج المقاطع الصوتية",
    "تم حذف الملصقات",
    "لم يتم إدراج الملصق",
    "لم يتم إدراج صورة GIF",
    "لم يتم إدراج المستند",
    "لم يتم إدراج بطاقة جهة اتصال",
  ],
  iosAttached: ["<attached: ", "<المُرفق: "],

  // Start of a page count that has no leading digit: Arabic spells out one and two.
  spelledPageCount: ["صفحة", "صفحتان", "صفحتين"],

  // The entire body of a deleted message, a missed call or unavailable content.
  wholeBody: [
    "This message was deleted",
    "You deleted this message",
    "Missed voice call",
    "Missed video call",
    "Missed group voice call",
    "Missed group video call",
    "null",
    "Waiting for this message",
    "live location shared",
    "تم حذف هذه الرسالة",
    "لقد حذَفت هذه الرسالة",
    "أنت حذفت هذه الرسالة",
    "مكالمة صوتية فائتة",
    "مكالمة فيديو فائتة",
  ],

  // Suffix of a disappearing-messages notice.
  timer: [". Change timer", ". تغيير المؤقِّت"],

  // Prefix of an iOS call record.
  call: [
    "Missed voice call",
    "Missed video call",
    "Missed group ",
    "Voice call",
    "Video call",
    "Silenced ",
    "مكالمة صوتية",
    "مكالمة فيديو",
  ],

  // Substring of an iOS system notice.
  notice: [
    "end-to-end encrypted",
    "end-to-end encryption",
    "security code",
    " is a contact",
    "blocked this contact",
    "disappearing messages",
    " pinned a message",
    "phone number",
    " created group ",
    " created the group ",
    " added ",
    " removed ",
    " left",
    " joined using ",
    " changed the ",
    " changed this group",
    " an admin",
    "مشفرة تمامًا بين الطرفين",
    "رمز أمانك",
    "الرسائل ذاتية الاختفاء",
  ],
};

/** The participant name for a Telegram sender whose account was deleted. */
export const DELETED_ACCOUNT_NAME = "حساب محذوف";
