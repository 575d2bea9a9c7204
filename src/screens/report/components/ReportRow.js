import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { formatFullDate, formatTime } from "../../../utils/dates";

/** A finished report in the list. */
const ReportRow = ({ report, relationshipId }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { id: reportId, content, supportRisk, createdAt } = report;

  return (
    <Card
      tint={supportRisk && colors.violet}
      onPress={() => navigation.navigate("DeepReport", { relationshipId, reportId })}
    >
      <View style={layout.spacedRow}>
        <View style={layout.fill}>
          <AppText variant="caption">{`${formatFullDate(createdAt)} · ${formatTime(createdAt)}`}</AppText>
          <AppText variant="heading">
            {content?.headline ?? t(`support.messages.${supportRisk}.title`)}
          </AppText>
        </View>
        <ChevronLeft size={18} color={colors.textMuted} />
      </View>
      {content && (
        <AppText color={colors.textSecondary} numberOfLines={2}>
          {content.summary}
        </AppText>
      )}
    </Card>
  );
};

export default ReportRow;
