import { useIsOnline } from "../../../api/connectivity";
import { useDeleteDeepReportMutation } from "../../../api/deepReports";
import AnalysisFailure from "../../../components/AnalysisFailure";
import TextButton from "../../../components/TextButton";
import { useErrorToast } from "../../../hooks/useErrorToast";
import { useTranslate } from "../../../i18n";

/** A failed report holds no content, so closing it deletes it without a confirmation. */
const ReportFailure = ({ report, relationshipId, onRetry, isRetrying }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const showError = useErrorToast();
  const deletion = useDeleteDeepReportMutation(relationshipId, report.id);

  return (
    <AnalysisFailure error={{ code: report.errorCode }} onRetry={onRetry} isRetrying={isRetrying}>
      <TextButton
        label={t("common.close")}
        isDisabled={!isOnline || deletion.isPending}
        onPress={() => deletion.mutate(undefined, { onError: showError })}
      />
    </AnalysisFailure>
  );
};

export default ReportFailure;
