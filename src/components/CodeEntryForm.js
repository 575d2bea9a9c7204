import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import { useController, useForm } from "react-hook-form";

import { useErrorText } from "../hooks/useErrorText";
import { usePasteText } from "../hooks/usePasteText";
import { useTranslate } from "../i18n";
import { colors, gradients } from "../theme";
import Button from "./Button";
import OfflineNotice from "./OfflineNotice";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";
import ScreenIntro from "./ScreenIntro";
import TextField from "./TextField";

/**
 * A screen that calls `onSubmit` with the one code that `extractCodes` finds in typed or pasted
 * text, and shows its rejection beside the field. `texts` holds `title`, `body`, `field`, `submit`,
 * `missing` and `ambiguous`.
 */
const CodeEntryForm = ({
  icon,
  texts,
  initialText = "",
  extractCodes,
  onSubmit,
  ...inputProps
}) => {
  const t = useTranslate();
  const getErrorText = useErrorText();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { text: initialText },
  });

  const validateText = (text) => {
    const codeCount = extractCodes(text).length;
    if (codeCount === 0) return texts.missing;
    return codeCount === 1 || texts.ambiguous;
  };
  const { field, fieldState } = useController({
    control,
    name: "text",
    rules: { validate: validateText },
  });
  const pasteText = usePasteText(field.onChange);

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      await onSubmit(extractCodes(text)[0]);
    } catch (error) {
      setError("text", { message: getErrorText(error) });
    }
  });

  return (
    <Screen
      gradient={gradients.roseScreen}
      header={<ScreenHeader />}
      footer={
        <Button label={texts.submit} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
    >
      <OfflineNotice />
      <ScreenIntro icon={icon} color={colors.rose} title={texts.title} body={texts.body} />
      <TextField
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        label={texts.field}
        value={field.value}
        errorText={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => submitForm()}
        {...inputProps}
      />
      <Button
        isCompact
        variant="secondary"
        icon={ClipboardPaste}
        label={t("common.paste")}
        onPress={pasteText}
      />
    </Screen>
  );
};

export default CodeEntryForm;
