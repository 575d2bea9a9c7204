import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Eraser from "lucide-react-native/icons/eraser";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import AppTextInput from "../../../components/AppTextInput";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import ConfirmSheet from "../../../components/ConfirmSheet";
import { useSheet } from "../../../context/SheetContext";
import { usePasteText } from "../../../hooks/usePasteText";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, spacing } from "../../../theme";
import { isBlank } from "../../../utils/text";
import { formatDraftLength, isDraftTooLong } from "../draftLength";

/** The input with its counter, and Paste while it is blank or Clear once it has text. */
const DraftField = ({ draft, onChange }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const pasteDraft = usePasteText(onChange);
  const isTooLong = isDraftTooLong(draft);

  const clearDraft = async () => {
    const sheetProps = { title: t("draftCheck.clearTitle"), confirmLabel: t("draftCheck.clear") };
    if (await showSheet(ConfirmSheet, sheetProps)) onChange("");
  };

  return (
    <Card variant="sunken" style={[styles.card, isTooLong && styles.invalid]}>
      <AppTextInput
        multiline
        label={t("draftCheck.inputLabel")}
        placeholder={t("draftCheck.placeholder")}
        value={draft}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.actions}>
        {isBlank(draft) ? (
          <Chip isSelected icon={ClipboardPaste} label={t("common.paste")} onPress={pasteDraft} />
        ) : (
          <Chip icon={Eraser} label={t("draftCheck.clear")} onPress={clearDraft} />
        )}
        <AppText variant="caption" color={isTooLong ? colors.danger : colors.textMuted}>
          {formatDraftLength(draft)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  invalid: { borderColor: colors.danger },
  input: {
    maxHeight: 168,
    paddingHorizontal: spacing.card,
    borderWidth: 0,
    borderRadius: radii.card,
  },
  actions: { ...layout.spacedRow, paddingHorizontal: spacing.card, paddingVertical: spacing.sm },
});

export default DraftField;
