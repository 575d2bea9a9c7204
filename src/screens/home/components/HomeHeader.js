import { useNavigation } from "@react-navigation/native";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";

import { useQuotaQuery } from "../../../api/quota";
import AppText from "../../../components/AppText";
import Chip from "../../../components/Chip";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";

const isMorning = () => {
  const hour = new Date().getHours();
  return hour >= 4 && hour < 12;
};

const HomeHeader = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const replyCount = useQuotaQuery().data?.remaining.replies;

  return (
    <View style={layout.spacedRow}>
      <View style={layout.fill}>
        <AppText variant="caption">{t(isMorning() ? "home.morning" : "home.evening")}</AppText>
        <AppText role="heading" variant="title">
          {t("home.title")}
        </AppText>
      </View>
      {replyCount !== undefined && (
        <Chip
          isSelected
          icon={Zap}
          label={t("common.repliesLeft", { count: replyCount })}
          onPress={() =>
            navigation.navigate("Paywall", { reason: replyCount === 0 ? "replies" : "upgrade" })
          }
        />
      )}
    </View>
  );
};

export default HomeHeader;
