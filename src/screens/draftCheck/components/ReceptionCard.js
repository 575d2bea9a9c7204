import Flame from "lucide-react-native/icons/flame";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Snowflake from "lucide-react-native/icons/snowflake";
import Sun from "lucide-react-native/icons/sun";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, spacing } from "../../../theme";

const TONES = {
  warm: { icon: Sun, color: colors.positive },
  neutral: { icon: MessageCircle, color: colors.accent },
  cold: { icon: Snowflake, color: colors.warning },
  harsh: { icon: Flame, color: colors.danger },
};

/** Hidden from screen readers, since the card's heading names the tone. */
const ToneScale = ({ selectedTone }) => {
  const t = useTranslate();
  return (
    <View aria-hidden style={styles.scale}>
      {Object.entries(TONES).map(([tone, { color }]) => (
        <View key={tone} style={styles.segment}>
          <View style={[styles.bar, tone === selectedTone && { backgroundColor: color }]} />
          <AppText
            variant="caption"
            color={tone === selectedTone ? color : colors.textMuted}
            isCentered
          >
            {t(`draftCheck.tones.${tone}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const ReceptionCard = ({ tone, explanation }) => {
  const t = useTranslate();
  const { icon: Icon, color } = TONES[tone];
  return (
    <Card>
      <View accessible role="heading" style={layout.row}>
        <AppText color={colors.textSecondary} style={layout.fill}>
          {t("draftCheck.reception")}
        </AppText>
        <Icon size={22} color={color} />
        <AppText variant="title" color={color}>
          {t(`draftCheck.tones.${tone}`)}
        </AppText>
      </View>
      <ToneScale selectedTone={tone} />
      <AppText selectable>{explanation}</AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  scale: { flexDirection: "row", gap: spacing.xs },
  segment: { flex: 1, gap: spacing.xs },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
});

export default ReceptionCard;
