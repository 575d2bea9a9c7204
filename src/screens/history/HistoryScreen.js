import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { FlatList, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSessionsQuery } from "../../api/sessions";
import AppText from "../../components/AppText";
import EmptyState from "../../components/EmptyState";
import NextPageButton from "../../components/NextPageButton";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { layout, spacing } from "../../theme";
import { formatMonth, isWithinLastWeek } from "../../utils/dates";
import MemoryCard from "./components/MemoryCard";
import SessionCard from "./components/SessionCard";

const HistoryScreen = ({ relationship }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const sessionsQuery = useSessionsQuery(relationship.id);

  const getPeriod = ({ createdAt }) =>
    isWithinLastWeek(createdAt) ? t("history.thisWeek") : formatMonth(createdAt);

  const renderSession = ({ item: session, index }) => {
    const startsPeriod =
      index === 0 || getPeriod(session) !== getPeriod(sessionsQuery.data[index - 1]);
    return (
      <View style={layout.tightColumn}>
        {startsPeriod && (
          <AppText role="heading" variant="caption">
            {getPeriod(session)}
          </AppText>
        )}
        <SessionCard session={session} />
      </View>
    );
  };

  const renderEmptyState = () => (
    <EmptyState
      icon={MessagesSquare}
      title={t("history.emptyTitle")}
      body={t("history.emptyBody")}
      action={{ label: t("home.ask"), onPress: () => navigation.navigate("Chat") }}
    />
  );

  return (
    <FlatList
      data={sessionsQuery.data}
      renderItem={renderSession}
      ListHeaderComponent={
        <View style={layout.column}>
          <OfflineNotice hasCachedContent />
          <MemoryCard relationshipId={relationship.id} />
        </View>
      }
      ListEmptyComponent={
        <QueryView query={sessionsQuery} skeletonHeights={[84, 110, 84]}>
          {renderEmptyState}
        </QueryView>
      }
      ListFooterComponent={<NextPageButton query={sessionsQuery} />}
      onEndReached={() =>
        sessionsQuery.hasNextPage && sessionsQuery.fetchNextPage({ cancelRefetch: false })
      }
      refreshControl={useRefreshControl()}
      contentContainerStyle={[layout.screenContent, { paddingBottom: insets.bottom + spacing.md }]}
    />
  );
};

export default HistoryScreen;
