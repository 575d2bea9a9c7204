import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import TextButton from "../../components/TextButton";
import Wordmark from "../../components/Wordmark";
import { useAuth } from "../../context/AuthContext";
import { useTranslate } from "../../i18n";
import { gradients } from "../../theme";

/** Shown until the signed-in user has been fetched once. */
const AccountLoadingScreen = ({ userQuery }) => {
  const t = useTranslate();
  const { signOut } = useAuth();
  return (
    <Screen
      gradient={gradients.accentScreen}
      footer={
        !userQuery.isFetching && <TextButton label={t("settings.signOut")} onPress={signOut} />
      }
    >
      <Wordmark />
      <QueryView query={userQuery} skeletonHeights={[82, 66, 84, 200]} />
    </Screen>
  );
};

export default AccountLoadingScreen;
