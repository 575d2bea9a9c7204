import { randomUUID } from "expo-crypto";

import { useDraft } from "../../../hooks/useDraft";

const INITIAL_PROGRESS = { questionIndex: 0, answers: [] };

/**
 * The saved progress of one questionnaire. `subject` is the context of a new test, or the token of
 * a received link. `requestId` changes with the answers, so only an identical retry reuses it.
 */
export const useAnswerProgress = (subject) => {
  const [progress, setProgress] = useDraft(`compatibility:answers:${subject}`, INITIAL_PROGRESS);

  const selectAnswer = (answer) => {
    const answers = [...progress.answers];
    answers[progress.questionIndex] = answer;
    setProgress({ ...progress, answers, requestId: randomUUID() });
  };

  return {
    ...progress,
    selectAnswer,
    openQuestion: (questionIndex) => setProgress({ ...progress, questionIndex }),
    clearProgress: () => setProgress(undefined),
  };
};

/** The token of the link that the user started to answer, so that the tab can lead back to it. */
export const useStartedLinkToken = () => useDraft("compatibility:startedLinkToken");
