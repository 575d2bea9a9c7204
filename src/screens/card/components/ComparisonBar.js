import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import ComparisonTrack from "./ComparisonTrack";

/** `me` and `them` are each `{ barPercent, text }`. */
const ComparisonBar = ({ title, me, them }) => {
  const t = useTranslate();

  return (
    <View
      accessible
      role="img"
      aria-label={t("card.comparison", { title, me: me.text, them: them.text })}
      style={styles.comparison}
    >
      <View style={layout.spacedRow}>
        <AppText variant="label" color={colors.me} style={layout.fill}>
          {me.text}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.title}>
          {title}
        </AppText>
        <View style={styles.end}>
          <AppText variant="label" color={colors.them}>
            {them.text}
          </AppText>
        </View>
      </View>
      <ComparisonTrack me={me} them={them} height={10} gap={spacing.xs} />
    </View>
  );
};

const styles = StyleSheet.create({
  comparison: { gap: 6 },
  title: { fontSize: 14 },
  end: { flex: 1, alignItems: "flex-end" },
});

export default ComparisonBar;
