import BellRing from "lucide-react-native/icons/bell-ring";
import CornerDownLeft from "lucide-react-native/icons/corner-down-left";
import Download from "lucide-react-native/icons/download";
import Trash from "lucide-react-native/icons/trash";
import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useMessagesQuery } from "../../api/messages";
import { useRelationship } from "../../api/relationships";
import { useDeleteSessionMutation, useSessionsQuery } from "../../api/sessions";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import ScreenFrame from "../../components/ScreenFrame";
import ScreenHeader from "../../components/ScreenHeader";
import SectionLabel from "../../components/SectionLabel";
import { useConfirmedMutation } from "../../hooks/useConfirmedMutation";
import { useTranslate } from "../../i18n";
import { colors } from "../../theme";
import { formatFullDate } from "../../utils/dates";
import { isolateText } from "../../utils/text";
import { useExportControl } from "../export/hooks/useExportControl";
import MessageList from "./components/MessageList";

/** A past session from History. It closes when the session leaves that list. */
const SessionScreen = ({ navigation, route }) => {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const { relationshipId, sessionId } = route.params;
  const relationship = useRelationship(relationshipId);
  const session = useSessionsQuery(relationshipId).data?.find(({ id }) => id === sessionId);
  const messagesQuery = useMessagesQuery(relationshipId, sessionId);
  const deletion = useDeleteSessionMutation(relationshipId, sessionId);
  const deleteSession = useConfirmedMutation(deletion, {
    title: t("history.deleteTitle"),
    body: t("history.deleteBody"),
  });
  const exportControl = useExportControl({
    kind: "conversation",
    resourceId: sessionId,
    relationship,
  });
  const isDeleted = !relationship || !session;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  if (isDeleted) return <ScreenFrame />;

  const footer = (
    <View style={{ paddingBottom: insets.bottom }}>
      {session.outcomeNote && (
        <Card tint={colors.positive}>
          <SectionLabel
            icon={CornerDownLeft}
            color={colors.positive}
            label={t("history.outcome")}
          />
          <AppText selectable>{session.outcomeNote}</AppText>
        </Card>
      )}
      {session.status !== "closed" && (
        <Button
          variant="secondary"
          icon={BellRing}
          label={t("followUp.answer")}
          onPress={() => navigation.navigate("FollowUp", { sessionId })}
        />
      )}
    </View>
  );

  return (
    <ScreenFrame>
      <ScreenHeader
        title={formatFullDate(session.createdAt)}
        subtitle={`${isolateText(relationship.name)} · ${t(`history.statuses.${session.status}`)}`}
      >
        <IconButton icon={Download} {...exportControl} />
        <IconButton
          icon={Trash}
          label={t("history.delete")}
          isLoading={deletion.isPending}
          onPress={deleteSession}
        />
      </ScreenHeader>
      <MessageList relationship={relationship} query={messagesQuery} footer={footer} />
    </ScreenFrame>
  );
};

export default SessionScreen;
