import { useNavigation } from "@react-navigation/native";
import Copy from "lucide-react-native/icons/copy";
import Footprints from "lucide-react-native/icons/footprints";
import MessageCircle from "lucide-react-native/icons/message-circle";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share2 from "lucide-react-native/icons/share-2";
import Sparkle from "lucide-react-native/icons/sparkle";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../../api/connectivity";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import EvidenceQuote from "../../../components/evidence/EvidenceQuote";
import FadeIn from "../../../components/FadeIn";
import Footnote from "../../../components/Footnote";
import IconButton from "../../../components/IconButton";
import SectionLabel from "../../../components/SectionLabel";
import { useCopyText } from "../../../hooks/useCopyText";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, spacing } from "../../../theme";
import { useRegenerateReading } from "../hooks/useRegenerateReading";
import DeleteMessageButton from "./DeleteMessageButton";
import ReadingSkeleton from "./ReadingSkeleton";

const ReadingCard = ({ message, relationship }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const { regenerateReading, isRegenerating } = useRegenerateReading(relationship.id, message);
  const { situation, evidence, nextStep, suggestedReply } = message.reading;

  if (isRegenerating) return <ReadingSkeleton />;
  return (
    <FadeIn>
      <Card>
        <View style={layout.spacedRow}>
          <SectionLabel icon={Sparkle} label={t("reading.title")} />
          <DeleteMessageButton
            kind={evidence[0].source === "import" ? "import" : "reading"}
            message={message}
            relationshipId={relationship.id}
          />
        </View>
        <AppText selectable>{situation}</AppText>
        {evidence.map((item, index) => (
          <EvidenceQuote key={index} evidence={item} themName={relationship.name} />
        ))}
        {nextStep && (
          <>
            <SectionLabel icon={Footprints} color={colors.positive} label={t("reading.nextStep")} />
            <AppText selectable>{nextStep}</AppText>
          </>
        )}
        <Card variant="accent" style={styles.reply}>
          <SectionLabel icon={MessageCircle} label={t("reading.suggestedReply")} />
          <AppText isUserText selectable>
            {suggestedReply}
          </AppText>
          <View style={layout.row}>
            <Button
              isCompact
              icon={Copy}
              label={t("reading.copy")}
              onPress={() => copyText(suggestedReply)}
              style={layout.fill}
            />
            <IconButton
              icon={Share2}
              label={t("reading.share")}
              onPress={() => navigation.navigate("ShareReading", { message, relationship })}
            />
            <IconButton
              icon={RefreshCw}
              label={t("reading.regenerate")}
              isDisabled={!isOnline}
              onPress={regenerateReading}
            />
          </View>
        </Card>
        <Footnote text={t("reading.disclaimer")} />
      </Card>
    </FadeIn>
  );
};

const styles = StyleSheet.create({ reply: { padding: spacing.md, borderRadius: radii.field } });

export default ReadingCard;
