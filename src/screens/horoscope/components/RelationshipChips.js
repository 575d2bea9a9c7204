import { ScrollView, StyleSheet } from "react-native";

import Chip from "../../../components/Chip";
import { useTranslate } from "../../../i18n";
import { spacing } from "../../../theme";
import { isolateText } from "../../../utils/text";

const RelationshipChips = ({ relationships, selectedId, onSelect }) => {
  const t = useTranslate();
  return (
    <ScrollView
      // Saving a date moves its relationship to the start, and the new key scrolls back there.
      key={relationships[0].id}
      horizontal
      role="radiogroup"
      aria-label={t("home.relationships")}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {relationships.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={isolateText(name)}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
});

export default RelationshipChips;
