import Ellipsis from "lucide-react-native/icons/ellipsis";
import Share2 from "lucide-react-native/icons/share-2";
import UserX from "lucide-react-native/icons/user-x";

import { useCompatibilityTestQuery } from "../../api/compatibility";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { colors, gradients } from "../../theme";
import ClosedLink from "./components/ClosedLink";
import ExpiredTest from "./components/ExpiredTest";
import TestResult from "./components/TestResult";
import WaitingTest from "./components/WaitingTest";
import { useTestActions } from "./hooks/useTestActions";

const TestScreen = ({ route }) => {
  const t = useTranslate();
  const refreshControl = useRefreshControl();
  const testQuery = useCompatibilityTestQuery(route.params.testId);
  const test = testQuery.data;
  const { editLabel, deleteTest, openMenu, shareResult } = useTestActions(test);

  // The cache still holds a test that was deleted on another device.
  if (testQuery.error?.code === "not_found") {
    return (
      <Screen header={<ScreenHeader title={t("compatibility.title")} />}>
        <ClosedLink status="unknown" />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader
      title={t(test?.result ? "compatibility.result.title" : "compatibility.title")}
      subtitle={test?.label}
    >
      {test?.result && (
        <IconButton icon={Share2} label={t("compatibility.result.share")} onPress={shareResult} />
      )}
      {test && <IconButton icon={Ellipsis} label={t("common.more")} onPress={openMenu} />}
    </ScreenHeader>
  );

  return (
    <Screen gradient={gradients.roseScreen} header={header} refreshControl={refreshControl}>
      <QueryView query={testQuery} skeletonHeights={[200, 130, 150]}>
        {({ status }) => (
          <>
            <OfflineNotice hasCachedContent />
            {status === "waiting_partner" && <WaitingTest test={test} onEditLabel={editLabel} />}
            {status === "complete" && <TestResult test={test} />}
            {status === "expired" && <ExpiredTest testId={test.id} />}
            {status === "removed" && (
              <EmptyState
                icon={UserX}
                color={colors.textSecondary}
                title={t("compatibility.statuses.removed")}
                body={t("compatibility.removed.body")}
                action={{
                  variant: "secondary",
                  label: t("compatibility.delete.action"),
                  onPress: deleteTest,
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default TestScreen;
