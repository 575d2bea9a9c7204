import { useCreateTestMutation } from "../../api/compatibility";
import Questionnaire from "./components/Questionnaire";
import { useAnswerProgress } from "./hooks/useAnswerProgress";

const NewTestScreen = ({ navigation, route }) => {
  const { context } = route.params;
  const progress = useAnswerProgress(context);
  const createTest = useCreateTestMutation();

  // onSuccess is skipped once the user has left the screen, and the progress is cleared even then.
  const submitAnswers = async () => {
    try {
      await createTest.mutateAsync(
        { requestId: progress.requestId, context, answers: progress.answers },
        { onSuccess: (test) => navigation.replace("CompatibilityTest", { testId: test.id }) },
      );
      progress.clearProgress();
    } catch {
      // Questionnaire shows createTest.error.
    }
  };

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
