import Sparkle from "lucide-react-native/icons/sparkle";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "../../api/connectivity";
import { useDeepReportsQuery } from "../../api/deepReports";
import { useRelationship } from "../../api/relationships";
import Button from "../../components/Button";
import NextPageButton from "../../components/NextPageButton";
import OfflineNotice from "../../components/OfflineNotice";
import PlusPill from "../../components/PlusPill";
import QueryView from "../../components/QueryView";
import ScreenFrame from "../../components/ScreenFrame";
import ScreenHeader from "../../components/ScreenHeader";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { layout, spacing } from "../../theme";
import MissingMaterial from "./components/MissingMaterial";
import ReportFailure from "./components/ReportFailure";
import ReportIntro from "./components/ReportIntro";
import ReportProgress from "./components/ReportProgress";
import ReportRow from "./components/ReportRow";
import { useOpenFinishedReport } from "./hooks/useOpenFinishedReport";
import { useStartReport } from "./hooks/useStartReport";

/** The reports of the `relationshipId` param: the running or failed one, then the finished ones. */
const DeepReportsScreen = ({ route }) => {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { relationshipId } = route.params;
  const relationship = useRelationship(relationshipId);
  const reportsQuery = useDeepReportsQuery(relationshipId);
  const { startReport, isStarting, missingMaterial } = useStartReport(relationshipId);
  const latestReport = reportsQuery.data?.[0];
  const isRunning = latestReport?.status === "analysing";
  const hasFailed = latestReport?.status === "failed";
  useOpenFinishedReport(relationshipId, latestReport);

  const status = (
    <View style={layout.column}>
      <OfflineNotice hasCachedContent={Boolean(latestReport)} />
      {missingMaterial && <MissingMaterial relationshipId={relationshipId} {...missingMaterial} />}
      {isRunning && <ReportProgress percent={latestReport.progressPercent} />}
      {hasFailed && (
        <ReportFailure
          report={latestReport}
          relationshipId={relationshipId}
          onRetry={startReport}
          isRetrying={isStarting}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <ScreenHeader title={t("report.title")} subtitle={relationship?.name}>
        <PlusPill />
      </ScreenHeader>
      <FlatList
        data={reportsQuery.data?.filter((report) => report.status === "done")}
        renderItem={({ item }) => <ReportRow report={item} relationshipId={relationshipId} />}
        ListHeaderComponent={status}
        ListEmptyComponent={
          <QueryView query={reportsQuery} skeletonHeights={[110, 64, 64]}>
            {() => !isRunning && !missingMaterial && <ReportIntro />}
          </QueryView>
        }
        ListFooterComponent={<NextPageButton query={reportsQuery} />}
        refreshControl={useRefreshControl()}
        contentContainerStyle={layout.screenContent}
      />
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        {!isRunning && !hasFailed && (
          <Button
            icon={Sparkle}
            label={t(latestReport ? "report.createAnother" : "report.create")}
            isLoading={isStarting}
            isDisabled={!isOnline}
            onPress={startReport}
          />
        )}
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screen, paddingVertical: 10 },
});

export default DeepReportsScreen;
