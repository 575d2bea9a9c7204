import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";
import HandHeart from "lucide-react-native/icons/hand-heart";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { useSignOut } from "../hooks/useSignOut";

const AccountSettings = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <RowGroup>
      <ListRow
        icon={KeyRound}
        title={t("passkeys.title")}
        onPress={() => navigation.navigate("Passkeys")}
      />
      <ListRow
        icon={Gift}
        color={colors.rose}
        title={t("invite.title")}
        onPress={() => navigation.navigate("Invite")}
      />
      <ListRow
        icon={HandHeart}
        color={colors.violet}
        title={t("support.title")}
        onPress={() => navigation.navigate("Helplines")}
      />
      <ListRow icon={LogOut} title={t("settings.signOut")} onPress={signOut} />
      <ListRow
        icon={Trash}
        color={colors.danger}
        titleColor={colors.danger}
        title={t("accountDeletion.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </RowGroup>
  );
};

export default AccountSettings;
