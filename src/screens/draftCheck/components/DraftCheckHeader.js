import { StyleSheet, View } from "react-native";

import { useRelationshipsQuery } from "../../../api/relationships";
import AppText from "../../../components/AppText";
import Avatar from "../../../components/Avatar";
import Chip from "../../../components/Chip";
import OptionSheet from "../../../components/OptionSheet";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors, layout, sizes, spacing } from "../../../theme";
import { getRelationshipColor, getRoleLabel } from "../../../utils/relationships";
import { isolateText } from "../../../utils/text";

const NO_RELATIONSHIP = "none";

/** The title, and the recipient's chip for a user who has a relationship. */
const DraftCheckHeader = ({ relationship, isDisabled, onChangeRelationship }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const relationships = useRelationshipsQuery().data ?? [];
  const chipLabel = relationship
    ? t("draftCheck.recipient.selected", { name: relationship.name })
    : t("draftCheck.recipient.title");

  const selectRelationship = async () => {
    const selectedValue = relationship?.id ?? NO_RELATIONSHIP;
    const selection = await showSheet(OptionSheet, {
      title: t("draftCheck.recipient.title"),
      body: t("draftCheck.recipient.hint"),
      selectedValue,
      options: [
        {
          value: NO_RELATIONSHIP,
          title: t("draftCheck.recipient.none"),
          subtitle: t("draftCheck.recipient.noneHint"),
          leading: <Avatar name="" color={colors.textSecondary} />,
        },
        ...relationships.map((item) => ({
          value: item.id,
          title: isolateText(item.name),
          subtitle: getRoleLabel(item, t),
          leading: <Avatar name={item.name} color={getRelationshipColor(item)} />,
        })),
      ],
    });
    if (!selection || selection === selectedValue) return;
    onChangeRelationship(selection === NO_RELATIONSHIP ? undefined : selection);
  };

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t("draftCheck.title")}
      </AppText>
      {relationships.length > 0 && (
        <Chip hasMenu label={chipLabel} isDisabled={isDisabled} onPress={selectRelationship} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    ...layout.spacedRow,
    gap: spacing.lg,
    minHeight: sizes.touchTarget,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  title: { flexShrink: 0 },
});

export default DraftCheckHeader;
