import { useCreateTestMutation } from "../../api/compatibility";
import Questionnaire from "./components/Questionnaire";
import { useAnswerProgress } from "./hooks/useAnswerProgress";

const NewTestScreen = ({ navigation, route }) => {
  const { context } = route.params;
  const progress = useAnswerProgress(context);
  const createTest = useCreateTestMutation();

  const submitAnswers = () =>
    createTest.mutate(
      { requestId: progress.requestId, context, answers: progress.answers },
      {
        onSuccess: (test) => {
          navigation.replace("CompatibilityTest", { testId: test.id });
          progress.clearProgress();
        },
      },
    );

  return (
    <Questionnaire
      context={context}
      progress={progress}
      mutation={createTest}
      onSubmit={submitAnswers}
    />
  );
};

export default NewTestScreen;
