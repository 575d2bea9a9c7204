import { useContext } from "react";

import { useLatestImportQuery } from "../../../api/imports";
import { useMessagesQuery } from "../../../api/messages";
import { useRelationshipsQuery } from "../../../api/relationships";
import { GenderContext, useTranslate } from "../../../i18n";

/**
 * Returns what the reading of `message` can reveal. `people`, for hideNames, is every relationship
 * and the user's own names in imports. `conversation`, for hideQuotes, is the text that was read.
 */
export const useRedactionSources = (relationship, { sessionId, reading: { evidence } }) => {
  const t = useTranslate();
  const userGender = useContext(GenderContext);
  const relationships = useRelationshipsQuery().data ?? [];
  const messages = useMessagesQuery(relationship.id, sessionId).data ?? [];
  const importQueries = [useLatestImportQuery(relationship.id), useLatestImportQuery()];

  const chatImports = [
    ...messages.map(({ chatImport }) => chatImport),
    ...importQueries.map(({ data }) => data),
  ];
  const ownNames = new Set(chatImports.filter(Boolean).map(({ meName }) => meName));
  const people = [
    relationship,
    ...Array.from(ownNames, (name) => ({ name, grammaticalGender: userGender })),
    ...relationships.filter(({ id }) => id !== relationship.id),
  ];
  const sourceMessages = [
    ...messages.filter(({ role }) => role === "user"),
    ...evidence.flatMap(({ context }) => context?.messages ?? []),
  ];

  return {
    people: people.map(({ name, grammaticalGender }) => ({
      name,
      placeholder: t(`share.placeholders.${grammaticalGender}`),
    })),
    conversation: {
      quotes: evidence.map(({ quote }) => quote),
      messageTexts: sourceMessages.map(({ text }) => text).filter(Boolean),
    },
    isLoading: importQueries.some(({ isLoading }) => isLoading),
  };
};
