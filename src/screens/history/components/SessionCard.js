import { useNavigation } from "@react-navigation/native";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import { View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Pill from "../../../components/Pill";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { formatRelativeDate } from "../../../utils/dates";
import { getSessionTitle } from "../../../utils/sessions";

const STATUS_COLORS = {
  open: colors.accent,
  awaiting_followup: colors.warning,
  closed: colors.positive,
};

const SessionCard = ({ session }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { id: sessionId, relationshipId, chatImport, status, outcomeNote } = session;
  const kind = chatImport ? t("history.import") : t(`chat.helpStyles.${session.helpStyle}.title`);

  return (
    <Card onPress={() => navigation.navigate("Session", { relationshipId, sessionId })}>
      <View style={layout.spacedRow}>
        <AppText
          variant="caption"
          style={layout.fill}
        >{`${formatRelativeDate(session.createdAt, t)} · ${kind}`}</AppText>
        <Pill label={t(`history.statuses.${status}`)} color={STATUS_COLORS[status]} />
      </View>
      <AppText variant="label" numberOfLines={2}>
        {getSessionTitle(session, t)}
      </AppText>
      {outcomeNote && (
        <View style={layout.row}>
          <CornerDownLeft size={16} color={colors.positive} />
          <AppText color={colors.textSecondary} numberOfLines={2} style={layout.fill}>
            {outcomeNote}
          </AppText>
        </View>
      )}
    </Card>
  );
};

export default SessionCard;
