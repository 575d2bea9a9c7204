import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { layout, spacing } from "../../../theme";
import { formatDraftLength } from "../draftLength";

/** Only the first lines are shown, so that the result of a long draft stays on screen. */
const SubmittedDraft = ({ draft, canEdit, onEdit }) => {
  const t = useTranslate();
  return (
    <Card variant="sunken" style={styles.card}>
      <AppText isUserText numberOfLines={4}>
        {draft}
      </AppText>
      <View style={styles.actions}>
        <TextButton label={t("draftCheck.edit")} isDisabled={!canEdit} onPress={onEdit} />
        <AppText variant="caption">{formatDraftLength(draft)}</AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  actions: { ...layout.wrappingRow, justifyContent: "space-between" },
});

export default SubmittedDraft;
