import { useNavigation } from "@react-navigation/native";
import Globe from "lucide-react-native/icons/globe";
import HandHeart from "lucide-react-native/icons/hand-heart";
import KeyRound from "lucide-react-native/icons/key-round";
import LogOut from "lucide-react-native/icons/log-out";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Trash from "lucide-react-native/icons/trash";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useChangeCountry } from "../../../hooks/useChangeCountry";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { useGenderSetting } from "../hooks/useGenderSetting";
import { useSignOut } from "../hooks/useSignOut";

const AccountSettings = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { gender, changeGender } = useGenderSetting();
  const { country, changeCountry } = useChangeCountry();
  const signOut = useSignOut();

  return (
    <RowGroup>
      <ListRow
        icon={KeyRound}
        title={t("passkeys.title")}
        onPress={() => navigation.navigate("Passkeys")}
      />
      <ListRow
        icon={MessageCircle}
        title={t("settings.gender")}
        value={t(`consent.genders.${gender}`)}
        onPress={changeGender}
      />
      <ListRow
        icon={Globe}
        title={t("support.country")}
        value={t(`support.countries.${country}`)}
        onPress={changeCountry}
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
