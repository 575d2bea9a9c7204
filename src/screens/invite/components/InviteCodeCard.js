import { StyleSheet } from "react-native";

import { useRecordSentInviteMutation } from "../../../api/invites";
import AppText from "../../../components/AppText";
import ShareLinkCard from "../../../components/ShareLinkCard";
import { useShareText } from "../../../hooks/useShareText";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const InviteCodeCard = ({ summary: { code, linkUrl } }) => {
  const t = useTranslate();
  const shareText = useShareText();
  const recordSentInvite = useRecordSentInviteMutation();

  // The code works without the record, so a failure to store it is not reported.
  const shareInvite = async () => {
    if (await shareText(t("invite.message", { code, linkUrl }))) recordSentInvite.mutate();
  };

  return (
    <ShareLinkCard
      title={t("invite.code")}
      value={code}
      copyLabel={t("invite.copy")}
      onShare={shareInvite}
    >
      <AppText
        variant="display"
        color={colors.accent}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={styles.code}
      >
        {code}
      </AppText>
    </ShareLinkCard>
  );
};

const styles = StyleSheet.create({ code: { letterSpacing: 3, writingDirection: "ltr" } });

export default InviteCodeCard;
