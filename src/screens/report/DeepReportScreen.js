import Trash from "lucide-react-native/icons/trash";
import { useEffect } from "react";

import { useDeepReportsQuery, useDeleteDeepReportMutation } from "../../api/deepReports";
import { useRelationship } from "../../api/relationships";
import Footnote from "../../components/Footnote";
import IconButton from "../../components/IconButton";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import ScreenFrame from "../../components/ScreenFrame";
import ScreenHeader from "../../components/ScreenHeader";
import SupportCard from "../../components/support/SupportCard";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation";
import { useTranslate } from "../../i18n";
import ExportButton from "../export/components/ExportButton";
import ReportContent from "./components/ReportContent";

/** A finished report from the relationship's list. It closes when the report leaves that list. */
const DeepReportScreen = ({ navigation, route }) => {
  const t = useTranslate();
  const { relationshipId, reportId } = route.params;
  const relationship = useRelationship(relationshipId);
  const report = useDeepReportsQuery(relationshipId).data?.find(({ id }) => id === reportId);
  const deletion = useDeleteDeepReportMutation(relationshipId, reportId);
  const deleteReport = useConfirmedMutation(deletion, {
    title: t("report.deleteTitle"),
    body: t("report.deleteBody"),
  });
  const isDeleted = !relationship || !report;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <ScreenFrame />;

  const header = (
    <ScreenHeader title={t("report.title")}>
      <IconButton
        icon={Trash}
        label={t("report.delete")}
        isLoading={deletion.isPending}
        onPress={deleteReport}
      />
    </ScreenHeader>
  );
  const footer = report.content && (
    <ExportButton kind="report" resourceId={reportId} relationship={relationship} />
  );

  return (
    <Screen header={header} footer={footer}>
      <OfflineNotice hasCachedContent />
      {report.content ? (
        <ReportContent report={report} relationship={relationship} />
      ) : (
        <>
          <Footnote text={t("report.replacedBySupport")} />
          <SupportCard topic={report.supportRisk} />
        </>
      )}
    </Screen>
  );
};

export default DeepReportScreen;
