import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import FileUp from "lucide-react-native/icons/file-up";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MoonStar from "lucide-react-native/icons/moon-star";
import PenLine from "lucide-react-native/icons/pen-line";
import Scale from "lucide-react-native/icons/scale";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../../api/connectivity";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Logo from "../../../components/Logo";
import { useStartAnalysis } from "../../../hooks/useStartAnalysis";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import HomeActionTile from "./HomeActionTile";

const HomeActions = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startAnalysis = useStartAnalysis();

  return (
    <>
      <Card
        variant="hero"
        label={t("home.ask")}
        onPress={() => startAnalysis("Relationship")}
        style={styles.askCard}
      >
        <Logo size={48} />
        <View style={layout.fill}>
          <AppText variant="heading">{t("home.ask")}</AppText>
          <AppText color={colors.textSecondary}>{t("home.askHint")}</AppText>
        </View>
        <ArrowLeft size={22} color={colors.accent} />
      </Card>
      <View style={layout.tileRow}>
        <HomeActionTile
          icon={FileUp}
          color={colors.positive}
          title={t("chatImport.title")}
          hint={t("home.importHint")}
          isDisabled={!isOnline}
          onPress={() => startAnalysis("ImportChat")}
        />
        <HomeActionTile
          icon={PenLine}
          color={colors.warning}
          title={t("draftCheck.title")}
          hint={t("draftCheck.homeHint")}
          onPress={() => navigation.navigate("DraftCheck")}
        />
      </View>
      <View style={layout.tileRow}>
        <HomeActionTile
          icon={HeartHandshake}
          color={colors.rose}
          title={t("compatibility.title")}
          onPress={() => navigation.navigate("Compatibility")}
        />
        <HomeActionTile
          icon={Scale}
          title={t("card.title")}
          onPress={() => navigation.navigate("RelationshipCard")}
        />
        <HomeActionTile
          icon={MoonStar}
          color={colors.violet}
          title={t("horoscope.title")}
          onPress={() => navigation.navigate("Horoscope")}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({ askCard: { ...layout.row, gap: spacing.md } });

export default HomeActions;
