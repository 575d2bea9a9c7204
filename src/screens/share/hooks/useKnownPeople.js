import { useContext } from "react";

import { useLatestImportQuery } from "../../../api/imports";
import { useMessagesQuery } from "../../../api/messages";
import { GenderContext, useTranslate } from "../../../i18n";

/** Returns the names that hideNames replaces: the other person's, and the user's own in imports. */
export const useKnownPeople = (relationship, sessionId) => {
  const t = useTranslate();
  const userGender = useContext(GenderContext);
  const messages = useMessagesQuery(relationship.id, sessionId).data ?? [];
  const importQueries = [useLatestImportQuery(relationship.id), useLatestImportQuery()];

  const chatImports = [
    ...messages.map(({ chatImport }) => chatImport),
    ...importQueries.map(({ data }) => data),
  ];
  const ownNames = new Set(chatImports.filter(Boolean).map(({ meName }) => meName));
  const createPerson = (name, gender) => ({ name, placeholder: t(`share.placeholders.${gender}`) });

  return {
    people: [
      createPerson(relationship.name, relationship.grammaticalGender),
      ...Array.from(ownNames, (name) => createPerson(name, userGender)),
    ],
    isLoading: importQueries.some(({ isLoading }) => isLoading),
  };
};
