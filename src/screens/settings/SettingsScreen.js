import AppText from "../../components/AppText";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import { useTranslate } from "../../i18n";
import AccountCard from "./components/AccountCard";
import AccountSettings from "./components/AccountSettings";
import PrivacySettings from "./components/PrivacySettings";
import ProfileSettings from "./components/ProfileSettings";

const SettingsScreen = () => {
  const t = useTranslate();
  return (
    <Screen>
      <AppText role="heading" variant="title">
        {t("settings.title")}
      </AppText>
      <OfflineNotice />
      <AccountCard />
      <AppText role="heading" variant="caption">
        {t("settings.privacy")}
      </AppText>
      <PrivacySettings />
      <AppText role="heading" variant="caption">
        {t("settings.profile")}
      </AppText>
      <ProfileSettings />
      <AppText role="heading" variant="caption">
        {t("settings.account")}
      </AppText>
      <AccountSettings />
      <AppText variant="caption" isCentered>
        {t("settings.disclaimer")}
      </AppText>
    </Screen>
  );
};

export default SettingsScreen;
