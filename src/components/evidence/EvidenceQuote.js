import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";

import { useSheet } from "../../context/SheetContext";
import { useTranslate } from "../../i18n";
import { colors, layout, radii, spacing } from "../../theme";
import { formatDate } from "../../utils/dates";
import { isolateText } from "../../utils/text";
import AppText from "../AppText";
import Touchable from "../Touchable";
import QuoteContextSheet from "./QuoteContextSheet";

/** A verified quote. One that has a context opens it on a tap. */
const EvidenceQuote = ({ evidence, themName }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const authorNames = { me: t("common.me"), them: isolateText(themName) };
  const origin = evidence.at ? formatDate(evidence.at) : t(`reading.sources.${evidence.source}`);

  const quote = (
    <View style={[styles.quote, { borderStartColor: colors[evidence.author] }]}>
      <View style={layout.fill}>
        <AppText>{t("reading.quote", { quote: evidence.quote })}</AppText>
        <AppText variant="caption">{`${authorNames[evidence.author]} · ${origin}`}</AppText>
      </View>
      {evidence.context && <ChevronLeft size={16} color={colors.textMuted} />}
    </View>
  );
  if (!evidence.context) return quote;
  return (
    <Touchable
      accessibilityHint={t("reading.context")}
      onPress={() => showSheet(QuoteContextSheet, { evidence, authorNames, origin })}
    >
      {quote}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  quote: {
    ...layout.row,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.inset,
    borderStartWidth: 3,
    backgroundColor: colors.surfaceSunken,
  },
});

export default EvidenceQuote;
