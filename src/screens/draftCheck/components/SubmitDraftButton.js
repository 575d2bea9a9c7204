import Sparkle from "lucide-react-native/icons/sparkle";
import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { useIsOnline } from "../../../api/connectivity";
import Button from "../../../components/Button";
import FieldError from "../../../components/FieldError";
import { useTranslate } from "../../../i18n";
import { spacing } from "../../../theme";
import { isBlank } from "../../../utils/text";
import { isDraftTooLong, MAX_DRAFT_LENGTH } from "../draftLength";

/** Sits directly on the keyboard, which covers the tab bar, and otherwise above the raised Ask tab. */
const SubmitDraftButton = ({ draft, onPress }) => {
  const t = useTranslate();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isTooLong = isDraftTooLong(draft);
  return (
    <>
      <FieldError text={isTooLong && t("common.tooLong", { maxLength: MAX_DRAFT_LENGTH })} />
      <Button
        icon={Sparkle}
        label={t("draftCheck.submit")}
        isDisabled={!isOnline || isTooLong || isBlank(draft)}
        onPress={onPress}
        style={!isKeyboardVisible && styles.aboveAskTab}
      />
    </>
  );
};

const styles = StyleSheet.create({ aboveAskTab: { marginBottom: spacing.xxl } });

export default SubmitDraftButton;
