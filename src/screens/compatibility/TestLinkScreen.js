import { useEffect, useEffectEvent } from "react";

import { useAnswerLinkMutation, useCompatibilityLinkQuery } from "../../api/compatibility";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useTranslate } from "../../i18n";
import ClosedLink from "./components/ClosedLink";
import LinkIntro from "./components/LinkIntro";
import Questionnaire from "./components/Questionnaire";
import { useAnswerProgress, useStartedLinkToken } from "./hooks/useAnswerProgress";

const getCurrentLink = (linkQuery, answerLink) => {
  if (answerLink.isSuccess) return { status: "answered", testId: answerLink.data.id };
  return linkQuery.error?.code === "not_found" ? { status: "unknown" } : (linkQuery.data ?? {});
};

/** The partner's path: an introduction, the questions, and then their own test's screen. */
const TestLinkScreen = ({ navigation, route }) => {
  const { token } = route.params;
  const t = useTranslate();
  const linkQuery = useCompatibilityLinkQuery(token);
  const answerLink = useAnswerLinkMutation();
  const progress = useAnswerProgress(token);
  const [startedToken, setStartedToken] = useStartedLinkToken();
  const { status, context, testId } = getCurrentLink(linkQuery, answerLink);

  const handleClosedLink = useEffectEvent(() => {
    progress.clearProgress();
    if (startedToken === token) setStartedToken(undefined);
    if (status === "answered") navigation.replace("CompatibilityTest", { testId });
  });
  useEffect(() => {
    if (status && status !== "open") handleClosedLink();
  }, [status]);

  if (status === "open" && startedToken !== token) {
    return <LinkIntro context={context} onStart={() => setStartedToken(token)} />;
  }
  if (status === "open") {
    return (
      <Questionnaire
        context={context}
        progress={progress}
        mutation={answerLink}
        onSubmit={() => answerLink.mutate({ token, answers: progress.answers })}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("compatibility.title")} />}>
      {!status && <QueryView query={linkQuery} skeletonHeights={[64, 96, 140]} />}
      {status && status !== "answered" && <ClosedLink status={status} testId={testId} />}
    </Screen>
  );
};

export default TestLinkScreen;
