import { extractInviteCodes, extractLinkTokens } from "./sharedCodes";

const TOKEN = "MFRGG2DFMZTWQ4LKNNWG23TP7A";
const LINK = `https://lammah.example/test/${TOKEN}`;

describe("extractLinkTokens", () => {
  test.each([
    ["the link", LINK],
    ["the whole message", `[8/1/2027, 9:41] Faisal: والحين دورك:\n${LINK}\nok?`],
    ["a link with punctuation and a query", `«${LINK}/?utm_source=share».`],
    ["a lower-case link", LINK.toLowerCase()],
    ["a wrapped link with bidi marks", `\u200f ${LINK.slice(0, 40)}\r\n\u200e${LINK.slice(40)} `],
    ["Arabic-Indic digits", LINK.replaceAll("2", "٢").replace("7", "۷")],
    ["the app's own link", `lammah://test/${TOKEN}`],
    ["the token alone", ` ${TOKEN} `],
    ["the same link pasted twice", LINK + LINK],
  ])("finds the token in %s", (_name, text) => {
    expect(extractLinkTokens(text)).toEqual([TOKEN]);
  });

  test.each(["", LINK.slice(0, -1), "https://lammah.example/invite/K7MQ4XPD"])(
    "finds no token in %j",
    (text) => expect(extractLinkTokens(text)).toEqual([]),
  );

  test("returns both tokens of two different links", () => {
    expect(extractLinkTokens(`${LINK} ${LINK.replace("MFR", "AAA")}`)).toHaveLength(2);
  });
});

describe("extractInviteCodes", () => {
  test.each([
    ["lower case", "k7mq4xpd"],
    ["spaces", " K7MQ 4XPD\n"],
    ["a dash", "الرمز: k7mq-4xpd"],
    ["Arabic-Indic digits and bidi marks", "\u200fK٧MQ٤\u200eXPD"],
    ["the whole message", "برمزي K7MQ4XPD تجينا 3 أيام:\nhttps://lammah.example/invite/K7MQ4XPD"],
    ["a message with an eight-letter name", "[8/1/2027, 9:41] Abdullah: رمزي k7mq4xpd."],
    ["a link beside a phone number", "99664433 https://lammah.example/invite/k7mq4xpd?x=1"],
  ])("finds the code in text with %s", (_name, text) => {
    expect(extractInviteCodes(text)).toEqual(["K7MQ4XPD"]);
  });

  test.each(["", "K7MQ4XP", "K7MQ4XPDD", LINK])("finds no code in %j", (text) => {
    expect(extractInviteCodes(text)).toEqual([]);
  });

  test("returns both of two different codes", () => {
    expect(extractInviteCodes("K7MQ4XPD أو ACDE3467")).toEqual(["K7MQ4XPD", "ACDE3467"]);
  });
});
