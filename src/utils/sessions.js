/** Describes an import or a parsed export, such as "120 messages from WhatsApp". */
export const getChatTitle = ({ source, messageCount }, t) =>
  t("chatImport.summary", {
    messages: t("common.messages", { count: messageCount }),
    source: t(`chatImport.sources.${source}`),
  });

/** A session with neither an import nor a title started with screenshots alone. */
export const getSessionTitle = ({ chatImport, title }, t) =>
  chatImport ? getChatTitle(chatImport, t) : title || t("chat.images.name");
