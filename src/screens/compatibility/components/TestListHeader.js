import { useNavigation } from "@react-navigation/native";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Link from "lucide-react-native/icons/link";
import { View } from "react-native";

import AppText from "../../../components/AppText";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import OfflineNotice from "../../../components/OfflineNotice";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { useStartedLinkToken } from "../hooks/useAnswerProgress";
import ContextTile from "./ContextTile";

const TestListHeader = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const [startedToken] = useStartedLinkToken();

  return (
    <View style={layout.column}>
      <View>
        <AppText role="heading" variant="title">
          {t("compatibility.title")}
        </AppText>
        <AppText color={colors.textSecondary}>{t("compatibility.intro")}</AppText>
      </View>
      <OfflineNotice hasCachedContent />
      {startedToken && (
        <Notice
          icon={HeartHandshake}
          color={colors.rose}
          title={t("compatibility.resumeLink")}
          onPress={() => navigation.navigate("CompatibilityLink", { token: startedToken })}
        />
      )}
      <View style={layout.tileRow}>
        <ContextTile context="couple" />
        <ContextTile context="friends" />
      </View>
      <View style={layout.tileRow}>
        <ContextTile context="family" />
        <ContextTile context="work" />
      </View>
      <RowGroup variant="sunken">
        <ListRow
          icon={Link}
          color={colors.rose}
          title={t("compatibility.entry.title")}
          onPress={() => navigation.navigate("CompatibilityLinkEntry")}
        />
      </RowGroup>
      <AppText role="heading" variant="heading">
        {t("compatibility.list")}
      </AppText>
    </View>
  );
};

export default TestListHeader;
