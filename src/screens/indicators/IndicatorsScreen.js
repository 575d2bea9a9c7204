import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import FileText from "lucide-react-native/icons/file-text";
import GaugeIcon from "lucide-react-native/icons/gauge";
import Minus from "lucide-react-native/icons/minus";
import TrendingUp from "lucide-react-native/icons/trending-up";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIndicatorsQuery } from "../../api/indicators";
import BulletListCard from "../../components/BulletListCard";
import Footnote from "../../components/Footnote";
import ImportPrompt from "../../components/ImportPrompt";
import ListRow from "../../components/ListRow";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import RowGroup from "../../components/RowGroup";
import { useRefreshControl } from "../../hooks/useRefreshControl";
import { useTranslate } from "../../i18n";
import { colors, layout, spacing } from "../../theme";
import GaugeGrid from "./components/GaugeGrid";
import TrendCard from "./components/TrendCard";

const IndicatorsScreen = ({ relationship }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  const renderSnapshots = (snapshots) => {
    const [latest, previous] = snapshots;
    if (!latest) {
      return (
        <ImportPrompt
          relationshipId={relationship.id}
          icon={GaugeIcon}
          title={t("indicators.emptyTitle")}
          body={t("indicators.emptyBody")}
        />
      );
    }
    return (
      <>
        <GaugeGrid latest={latest} previous={previous} themName={relationship.name} />
        <TrendCard snapshots={[...snapshots].reverse()} />
        <BulletListCard
          icon={TrendingUp}
          bulletIcon={Check}
          color={colors.positive}
          title={t("indicators.positives")}
          items={latest.positives}
          emptyText={t("indicators.noSignals")}
        />
        <BulletListCard
          icon={TriangleAlert}
          bulletIcon={Minus}
          color={colors.danger}
          title={t("indicators.negatives")}
          items={latest.negatives}
          emptyText={t("indicators.noSignals")}
        />
        <Footnote text={t("reading.disclaimer")} />
      </>
    );
  };

  return (
    <ScrollView
      refreshControl={useRefreshControl()}
      contentContainerStyle={[layout.screenContent, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <OfflineNotice hasCachedContent />
      <QueryView query={useIndicatorsQuery(relationship.id)} skeletonHeights={[92, 92, 200, 110]}>
        {renderSnapshots}
      </QueryView>
      <RowGroup variant="accent">
        <ListRow
          icon={FileText}
          title={t("report.title")}
          subtitle={t("report.entryHint")}
          onPress={() => navigation.navigate("DeepReports", { relationshipId: relationship.id })}
        />
      </RowGroup>
    </ScrollView>
  );
};

export default IndicatorsScreen;
