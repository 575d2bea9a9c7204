import ArrowUp from "lucide-react-native/icons/arrow-up";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "../../../api/connectivity";
import { useQuotaQuery } from "../../../api/quota";
import AppText from "../../../components/AppText";
import AppTextInput from "../../../components/AppTextInput";
import FieldError from "../../../components/FieldError";
import Footnote from "../../../components/Footnote";
import IconButton from "../../../components/IconButton";
import { useDraft } from "../../../hooks/useDraft";
import { useTranslate } from "../../../i18n";
import { colors, layout, sizes, spacing } from "../../../theme";
import { countCodePoints, formatLength, isBlank } from "../../../utils/text";
import { MAX_ATTACHMENT_COUNT } from "../attachments";
import { useAttachments } from "../hooks/useAttachments";
import { useComposerText } from "../hooks/useComposerDraft";
import AttachButton from "./AttachButton";
import AttachmentList from "./AttachmentList";
import HelpStyleChip from "./HelpStyleChip";

const MAX_TEXT_LENGTH = 4000;
const COUNTER_THRESHOLD = 3500;

const ComposerStatus = ({ length }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const quota = useQuotaQuery().data;
  if (!isOnline)
    return (
      <Footnote role="alert" icon={WifiOff} color={colors.warning} text={t("common.offline")} />
    );
  if (length > COUNTER_THRESHOLD)
    return <AppText variant="caption">{formatLength(length, MAX_TEXT_LENGTH)}</AppText>;
  return (
    quota && (
      <AppText variant="caption">
        {t("common.repliesLeft", { count: quota.remaining.replies })}
      </AppText>
    )
  );
};

/** `isBlocked` disables Send while an earlier message is still pending. */
const Composer = ({ relationshipId, isBlocked, onSend }) => {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [text, setText] = useComposerText(relationshipId);
  const [helpStyle, setHelpStyle] = useDraft(`${relationshipId}:helpStyle`, "direct");
  const { attachments, errorText, isPicking, pickAttachments, removeAttachment } =
    useAttachments(relationshipId);
  const length = countCodePoints(text);
  const isTooLong = length > MAX_TEXT_LENGTH;
  const isBusy = isBlocked || isPicking;
  const hasContent = !isBlank(text) || attachments.length > 0;
  const canSend = isOnline && hasContent && !isBusy && !isTooLong && !errorText;

  return (
    <View style={[styles.composer, { paddingBottom: insets.bottom + spacing.sm }]}>
      <View style={layout.spacedRow}>
        <HelpStyleChip helpStyle={helpStyle} onChange={setHelpStyle} />
        <ComposerStatus length={length} />
      </View>
      <AttachmentList
        attachments={attachments}
        errorText={errorText}
        isPicking={isPicking}
        onRemove={removeAttachment}
      />
      <FieldError text={isTooLong && t("common.tooLong", { maxLength: MAX_TEXT_LENGTH })} />
      <View style={styles.inputRow}>
        <AttachButton
          relationshipId={relationshipId}
          isDisabled={!isOnline}
          canPickImages={!isBusy && attachments.length < MAX_ATTACHMENT_COUNT}
          onPickImages={pickAttachments}
        />
        <AppTextInput
          multiline
          label={t("chat.inputLabel")}
          placeholder={t(attachments.length > 0 ? "chat.images.placeholder" : "chat.placeholder")}
          value={text}
          hasError={isTooLong}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon={ArrowUp}
          label={t("chat.send")}
          isDisabled={!canSend}
          onPress={() => onSend({ text, attachments, helpStyle })}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  composer: {
    gap: 2,
    paddingHorizontal: spacing.screen,
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surfaceSunken,
  },
  inputRow: { ...layout.row, alignItems: "flex-end" },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 116,
    paddingTop: 9,
    paddingBottom: 9,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
});

export default Composer;
