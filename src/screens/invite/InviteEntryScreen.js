import Gift from "lucide-react-native/icons/gift";
import { Platform } from "react-native";

import { useRedeemInviteCodeMutation } from "../../api/invites";
import CodeEntryForm from "../../components/CodeEntryForm";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useTranslate } from "../../i18n";
import { colors, gradients } from "../../theme";
import { extractInviteCodes } from "../../utils/sharedCodes";

// Android ignores "ascii-capable", and would open the Arabic keyboard.
const LATIN_KEYBOARD_TYPE = Platform.select({ ios: "ascii-capable", android: "visible-password" });

/** An invite link opens it with `code` filled in. */
const InviteEntryScreen = ({ navigation, route }) => {
  const linkedCode = route.params?.code;
  const t = useTranslate();
  const redeemCode = useRedeemInviteCodeMutation();

  if (redeemCode.isSuccess) {
    return (
      <Screen gradient={gradients.roseScreen} header={<ScreenHeader />}>
        <EmptyState
          icon={Gift}
          color={colors.rose}
          title={t("invite.reward.pending")}
          body={t("invite.reward.pendingBody")}
          action={{
            label: t("invite.reward.start"),
            onPress: () => navigation.popTo("Main", { screen: "Home" }),
          }}
        />
      </Screen>
    );
  }
  return (
    <CodeEntryForm
      icon={Gift}
      texts={{
        title: t(linkedCode ? "invite.link.title" : "invite.entry.title"),
        body: t("invite.entry.body"),
        field: t("invite.entry.field"),
        submit: t("invite.entry.submit"),
        missing: t("invite.entry.missing"),
        ambiguous: t("invite.entry.ambiguous"),
      }}
      autoCapitalize="characters"
      keyboardType={LATIN_KEYBOARD_TYPE}
      initialText={linkedCode}
      extractCodes={extractInviteCodes}
      onSubmit={redeemCode.mutateAsync}
    />
  );
};

export default InviteEntryScreen;
