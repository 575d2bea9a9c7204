import { useDraft } from "../../../hooks/useDraft";

/** Returns the session that the Chat tab continues: the current one, or none for a new topic. */
export const useChatSession = ({ id, currentSessionId }) => {
  // Storing the ID ends the new topic by itself once a newer session exists.
  const [skippedSessionId, setSkippedSessionId] = useDraft(`${id}:skippedSessionId`);
  return {
    sessionId: currentSessionId === skippedSessionId ? undefined : currentSessionId,
    setIsNewTopic: (isNewTopic) => setSkippedSessionId(isNewTopic ? currentSessionId : undefined),
  };
};
