import { renderHook } from "@testing-library/react-native";

import { exchange, relationship } from "../../../../tests/jest/samples";
import { useTranslate } from "../../../i18n";
import { buildConversationDocument } from "./conversationDocument";

const { createdAt } = exchange.userMessage;

test.each([
  ["images and no text", { images: [{ id: "image-1" }, { id: "image-2" }] }, "صورتين من المحادثة"],
  ["an import", { chatImport: { source: "whatsapp", messageCount: 120 } }, "120 رسالة من واتساب"],
  ["a support risk", { supportRisk: "violence" }, "من حقك الأمان"],
])("describes a message that has %s", (_title, message, expected) => {
  const t = renderHook(useTranslate).result.current;
  const sessionExport = { session: { createdAt }, messages: [{ ...message, createdAt }] };

  const actual = buildConversationDocument(sessionExport, relationship, t).body.source;

  expect(actual).toContain(expected);
});
