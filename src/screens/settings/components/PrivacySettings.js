import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import Lock from "lucide-react-native/icons/lock";
import ScanFace from "lucide-react-native/icons/scan-face";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import SwitchRow from "../../../components/SwitchRow";
import { useTranslate } from "../../../i18n";
import { useAppLockSetting } from "../hooks/useAppLockSetting";
import { useConsentSetting } from "../hooks/useConsentSetting";
import { useNotificationSetting } from "../hooks/useNotificationSetting";

const PrivacySettings = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <SwitchRow icon={ShieldCheck} title={t("settings.consent")} {...useConsentSetting()} />
      <SwitchRow icon={Bell} title={t("settings.notifications")} {...useNotificationSetting()} />
      <SwitchRow icon={ScanFace} title={t("appLock.setting")} {...useAppLockSetting()} />
      <ListRow
        icon={Lock}
        title={t("privacy.title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </RowGroup>
  );
};

export default PrivacySettings;
