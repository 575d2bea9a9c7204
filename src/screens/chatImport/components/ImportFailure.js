import { useRetryImportMutation } from "../../../api/imports";
import AnalysisFailure from "../../../components/AnalysisFailure";
import TextButton from "../../../components/TextButton";
import { useAnalysisAccess } from "../../../hooks/useAnalysisAccess";
import { useStartAnalysis } from "../../../hooks/useStartAnalysis";
import { useTranslate } from "../../../i18n";

/** Offers Retry while the server still has the messages, and a new import after that. */
const ImportFailure = ({ chatImport }) => {
  const t = useTranslate();
  const { showAnalysisError } = useAnalysisAccess();
  const startAnalysis = useStartAnalysis();
  const retry = useRetryImportMutation();
  const retryImport = () => retry.mutate(chatImport.id, { onError: showAnalysisError });

  return (
    <AnalysisFailure
      error={{ code: chatImport.errorCode }}
      isRetrying={retry.isPending}
      onRetry={chatImport.canRetry && retryImport}
    >
      {!chatImport.canRetry && (
        <TextButton
          label={t("chatImport.title")}
          onPress={() => startAnalysis("ImportChat", chatImport.relationshipId)}
        />
      )}
    </AnalysisFailure>
  );
};

export default ImportFailure;
