import Scale from "lucide-react-native/icons/scale";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Divider from "../../../components/Divider";
import Gradient from "../../../components/Gradient";
import IconBadge from "../../../components/IconBadge";
import Wordmark from "../../../components/Wordmark";
import { useTranslate } from "../../../i18n";
import { colors, gradients, layout, radii, spacing } from "../../../theme";
import { isolateText } from "../../../utils/text";
import { describeCard } from "../cardText";
import ComparisonBar from "./ComparisonBar";

const Side = ({ name, color }) => (
  <View style={styles.side}>
    <IconBadge icon={UserRound} color={color} size={60} />
    <AppText variant="label" numberOfLines={1} isCentered style={styles.sideName}>
      {isolateText(name)}
    </AppText>
  </View>
);

const RelationshipCard = ({ chatImport, relationship, themName }) => {
  const t = useTranslate();
  const { verdict, mixedSignals, comparisons, source } = describeCard(chatImport, relationship, t);

  return (
    <Gradient colors={gradients.shareCard} style={styles.card}>
      <View style={[layout.row, layout.center]}>
        <Side name={t("card.me")} color={colors.me} />
        <Scale size={26} color={colors.textSecondary} />
        <Side name={themName} color={colors.them} />
      </View>
      <View>
        <AppText color={colors.textSecondary} isCentered>
          {t("card.question")}
        </AppText>
        <AppText role="heading" variant="display" isCentered>
          {verdict}
        </AppText>
        {mixedSignals && (
          <AppText color={colors.textSecondary} isCentered>
            {mixedSignals}
          </AppText>
        )}
      </View>
      {comparisons.map((comparison) => (
        <ComparisonBar key={comparison.title} {...comparison} />
      ))}
      <Divider />
      <View style={layout.spacedRow}>
        <AppText variant="caption" color={colors.textSecondary} style={layout.fill}>
          {`${source}\n${t("card.disclaimer")}`}
        </AppText>
        <Wordmark isCompact />
      </View>
    </Gradient>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: spacing.lg,
    padding: spacing.card + 6,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  side: { width: 88, alignItems: "center", gap: spacing.xs },
  sideName: { alignSelf: "stretch" },
});

export default RelationshipCard;
