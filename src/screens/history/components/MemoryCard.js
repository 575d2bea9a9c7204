import { useNavigation } from "@react-navigation/native";
import Brain from "lucide-react-native/icons/brain";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { View } from "react-native";

import { useMemoryQuery } from "../../../api/memory";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import SectionLabel from "../../../components/SectionLabel";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";

/** The start of the memory summary. It renders nothing while there is none. */
const MemoryCard = ({ relationshipId }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const memorySummary = useMemoryQuery(relationshipId).data?.memorySummary;

  if (!memorySummary) return null;
  return (
    <Card onPress={() => navigation.navigate("Memory", { relationshipId })}>
      <View style={layout.spacedRow}>
        <SectionLabel icon={Brain} color={colors.violet} label={t("memory.title")} />
        <ChevronLeft size={18} color={colors.textMuted} />
      </View>
      <AppText color={colors.textSecondary} numberOfLines={2}>
        {memorySummary}
      </AppText>
    </Card>
  );
};

export default MemoryCard;
