import Database from "lucide-react-native/icons/database";
import EyeOff from "lucide-react-native/icons/eye-off";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Send from "lucide-react-native/icons/send";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sparkle from "lucide-react-native/icons/sparkle";
import Trash from "lucide-react-native/icons/trash";

import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import SectionLabel from "../../components/SectionLabel";
import { useTranslate } from "../../i18n";
import { colors } from "../../theme";

const SECTIONS = [
  { name: "sent", icon: Send, color: colors.accent },
  { name: "model", icon: Sparkle, color: colors.violet },
  { name: "stored", icon: Database, color: colors.accent },
  { name: "imports", icon: MessagesSquare, color: colors.positive },
  { name: "device", icon: Smartphone, color: colors.accent },
  { name: "others", icon: EyeOff, color: colors.them },
  { name: "control", icon: Trash, color: colors.rose },
];

const PrivacyScreen = () => {
  const t = useTranslate();
  return (
    <Screen header={<ScreenHeader title={t("privacy.title")} />}>
      {SECTIONS.map(({ name, icon, color }) => (
        <Card key={name}>
          <SectionLabel icon={icon} color={color} label={t(`privacy.sections.${name}.title`)} />
          <AppText color={colors.textSecondary}>{t(`privacy.sections.${name}.body`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
};

export default PrivacyScreen;
