import Copy from "lucide-react-native/icons/copy";
import Heart from "lucide-react-native/icons/heart";
import Leaf from "lucide-react-native/icons/leaf";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import SectionLabel from "../../../components/SectionLabel";
import { useCopyText } from "../../../hooks/useCopyText";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";

const APPEARANCES = {
  calmer: { icon: Leaf, color: colors.positive },
  warmer: { icon: Heart, color: colors.rose },
};

/** `kind` is "calmer" or "warmer". */
const RewriteCard = ({ kind, text }) => {
  const t = useTranslate();
  const copyText = useCopyText();
  return (
    <Card style={styles.card}>
      <View style={layout.spacedRow}>
        <SectionLabel label={t(`draftCheck.rewrites.${kind}.title`)} {...APPEARANCES[kind]} />
        <Chip
          icon={Copy}
          label={t("draftCheck.copy")}
          accessibilityLabel={t(`draftCheck.rewrites.${kind}.copy`)}
          onPress={() => copyText(text)}
        />
      </View>
      <AppText isUserText selectable>
        {text}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.sm } });

export default RewriteCard;
