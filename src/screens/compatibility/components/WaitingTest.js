import Clock from "lucide-react-native/icons/clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet } from "react-native";

import AppText from "../../../components/AppText";
import Footnote from "../../../components/Footnote";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import ScreenIntro from "../../../components/ScreenIntro";
import ShareLinkCard from "../../../components/ShareLinkCard";
import { useShareText } from "../../../hooks/useShareText";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatDate } from "../../../utils/dates";

const WaitingTest = ({ test: { label, linkUrl, expiresAt }, onEditLabel }) => {
  const t = useTranslate();
  const shareText = useShareText();
  return (
    <>
      <ScreenIntro
        isCentered
        icon={Hourglass}
        color={colors.rose}
        title={t("compatibility.waiting.title")}
        body={t("compatibility.waiting.body")}
      />
      <ShareLinkCard
        title={t("compatibility.waiting.link")}
        value={linkUrl}
        copyLabel={t("compatibility.waiting.copy")}
        onShare={() => shareText(t("compatibility.waiting.message", { linkUrl }))}
      >
        <AppText color={colors.accent} numberOfLines={1} style={styles.link}>
          {linkUrl}
        </AppText>
      </ShareLinkCard>
      <Footnote
        isCentered
        icon={Clock}
        text={t("compatibility.waiting.expiry", { date: formatDate(expiresAt) })}
      />
      <RowGroup>
        <ListRow
          icon={Pencil}
          title={label ?? t("compatibility.label.title")}
          subtitle={t("compatibility.label.hint")}
          onPress={onEditLabel}
        />
      </RowGroup>
    </>
  );
};

const styles = StyleSheet.create({ link: { writingDirection: "ltr" } });

export default WaitingTest;
