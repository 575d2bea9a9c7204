import BellRing from "lucide-react-native/icons/bell-ring";
import { View } from "react-native";

import { useUser } from "../../../api/user";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import SectionLabel from "../../../components/SectionLabel";
import { useDraft } from "../../../hooks/useDraft";
import { usePushPermission } from "../../../hooks/usePushPermission";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";

/** Explains the follow-up before the system's permission dialog. It is shown until answered once. */
const NotificationPrompt = () => {
  const t = useTranslate();
  const { notificationsOn } = useUser();
  const { permission, requestPermission } = usePushPermission();
  const [isAnswered, setIsAnswered] = useDraft("isNotificationPromptAnswered", false);

  const acceptPrompt = () => {
    setIsAnswered(true);
    requestPermission();
  };

  if (isAnswered || !notificationsOn || permission !== "undetermined") return null;
  return (
    <Card variant="sunken">
      <SectionLabel icon={BellRing} color={colors.warning} label={t("followUp.permissionTitle")} />
      <AppText color={colors.textSecondary}>{t("followUp.permissionBody")}</AppText>
      <View style={layout.row}>
        <Button
          isCompact
          label={t("followUp.permissionAllow")}
          onPress={acceptPrompt}
          style={layout.fill}
        />
        <Button
          isCompact
          variant="secondary"
          label={t("followUp.permissionLater")}
          onPress={() => setIsAnswered(true)}
          style={layout.fill}
        />
      </View>
    </Card>
  );
};

export default NotificationPrompt;
