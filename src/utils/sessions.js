/** Describes an import or a parsed export, such as "120 messages from WhatsApp". */
export const getChatTitle = ({ source, messageCount }, t) =>
  t("chatImport.summary", {
    messages: t("common.messages", { count: messageCount }),
    source: t(`chatImport.sources.${source}`),
  });

export const getSessionTitle = ({ chatImport, title }, t) =>
  chatImport ? getChatTitle(chatImport, t) : title;
