import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { FlatList } from "react-native";

import { useCompatibilityTestsQuery } from "../../api/compatibility";
import EmptyState from "../../components/EmptyState";
import NextPageButton from "../../components/NextPageButton";
import QueryView from "../../components/QueryView";
import ScreenFrame from "../../components/ScreenFrame";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { colors, gradients, layout } from "../../theme";
import TestListHeader from "./components/TestListHeader";
import TestRow from "./components/TestRow";

const CompatibilityScreen = () => {
  const t = useTranslate();
  const testsQuery = useCompatibilityTestsQuery();

  const renderEmptyState = () => (
    <EmptyState
      icon={HeartHandshake}
      color={colors.rose}
      title={t("compatibility.emptyTitle")}
      body={t("compatibility.emptyBody")}
    />
  );

  return (
    <ScreenFrame gradient={gradients.roseScreen}>
      <FlatList
        data={testsQuery.data}
        renderItem={({ item }) => <TestRow test={item} />}
        ListHeaderComponent={TestListHeader}
        ListEmptyComponent={
          <QueryView query={testsQuery} skeletonHeights={[66, 66, 66]}>
            {renderEmptyState}
          </QueryView>
        }
        ListFooterComponent={<NextPageButton query={testsQuery} />}
        refreshControl={useRefreshControl()}
        contentContainerStyle={layout.screenContent}
      />
    </ScreenFrame>
  );
};

export default CompatibilityScreen;
