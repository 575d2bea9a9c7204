import { useMemo, useState } from "react";

import { useLatestImportQuery } from "../../../api/imports";
import { countMessagesByParticipant, getDateRange } from "../../../chatExport/chatSummary";
import { selectMessages } from "../../../chatExport/selectMessages";

const NO_SELECTION = { messages: [], matchCount: 0 };

/** An unchosen name is undefined. The empty string is a participant whose name is invisible. */
const useParticipantNames = (participantNames) => {
  const previousMeName = useLatestImportQuery().data?.meName;
  const [chosenMeName, setMeName] = useState();
  const [chosenThemName, setThemName] = useState();
  const meName = chosenMeName ?? participantNames.find((name) => name === previousMeName);
  const otherNames = participantNames.filter((name) => name !== meName);
  const themName =
    otherNames.length === 1 ? otherNames[0] : otherNames.find((name) => name === chosenThemName);
  return { meName, setMeName, themName, setThemName };
};

/** The user's answers on the preview, and the messages that they select. */
export const useImportSelection = (chats, messageLimit) => {
  const [chosenChat, setChosenChat] = useState(chats.length === 1 ? chats[0] : undefined);
  const [chosenRange, setRange] = useState();
  const chat = chosenChat ?? chats[0];
  const names = useParticipantNames(chat.participants);
  const { meName, themName } = names;
  const participants = useMemo(() => countMessagesByParticipant(chat.messages), [chat]);
  const fullRange = useMemo(() => getDateRange(chat.messages), [chat]);
  const range = chosenRange ?? fullRange;
  const isComplete = ![chosenChat, meName, themName].includes(undefined);

  const { messages, matchCount } = useMemo(
    () =>
      isComplete
        ? selectMessages(chat.messages, { meName, themName, ...range, messageLimit })
        : NO_SELECTION,
    [isComplete, chat, meName, themName, range, messageLimit],
  );

  const chooseChat = (nextChat) => {
    setChosenChat(nextChat);
    setRange(undefined);
  };

  return {
    chat,
    dateOrder: { chosenChat, chooseChat },
    people: { participants, ...names },
    period: { fullRange, range, setRange },
    upload: {
      isComplete,
      messages,
      isTrimmed: matchCount > messages.length,
      hasBothSides: new Set(messages.map(({ author }) => author)).size === 2,
    },
  };
};
