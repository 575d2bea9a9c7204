import Sparkle from "lucide-react-native/icons/sparkle";
import { StyleSheet } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import ChatBubble from "../../../components/ChatBubble";
import HighlightedText from "../../../components/evidence/HighlightedText";
import FadeIn from "../../../components/FadeIn";
import SectionLabel from "../../../components/SectionLabel";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";

const SampleReading = () => {
  const t = useTranslate();
  const quote = t("auth.welcome.sampleQuote");
  return (
    <FadeIn style={layout.column}>
      <ChatBubble author="me">
        <AppText>{t("auth.welcome.sampleQuestion")}</AppText>
      </ChatBubble>
      <ChatBubble author="them">
        <HighlightedText
          text={t("auth.welcome.sampleAnswer") + quote}
          quote={quote}
          color={colors.them}
        />
      </ChatBubble>
      <Card variant="hero" style={styles.reading}>
        <SectionLabel icon={Sparkle} label={t("auth.welcome.sampleTitle")} />
        <AppText>{t("auth.welcome.sampleReading")}</AppText>
      </Card>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  reading: { marginTop: spacing.sm, marginHorizontal: spacing.screen },
});

export default SampleReading;
