import { useNavigation } from "@react-navigation/native";
import Gift from "lucide-react-native/icons/gift";

import { useInviteSummaryQuery } from "../../../api/invites";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

/** An install from a store loses the invite link, and a code only counts before the first analysis. */
const InviteCodePrompt = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  if (!useInviteSummaryQuery().data?.canRedeem) return null;
  return (
    <TextButton
      icon={Gift}
      color={colors.rose}
      label={t("invite.entry.title")}
      onPress={() => navigation.navigate("InviteEntry")}
    />
  );
};

export default InviteCodePrompt;
