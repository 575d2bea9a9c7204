import Bell from "lucide-react-native/icons/bell";
import ShieldCheck from "lucide-react-native/icons/shield-check";

import RowGroup from "../../../components/RowGroup";
import SwitchRow from "../../../components/SwitchRow";
import { useTranslate } from "../../../i18n";
import { useConsentSetting } from "../hooks/useConsentSetting";
import { useNotificationSetting } from "../hooks/useNotificationSetting";

const PrivacySettings = () => {
  const t = useTranslate();
  return (
    <RowGroup>
      <SwitchRow icon={ShieldCheck} title={t("settings.consent")} {...useConsentSetting()} />
      <SwitchRow icon={Bell} title={t("settings.notifications")} {...useNotificationSetting()} />
    </RowGroup>
  );
};

export default PrivacySettings;
