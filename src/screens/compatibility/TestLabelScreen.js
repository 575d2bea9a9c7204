import EyeOff from "lucide-react-native/icons/eye-off";

import { useSetLabelMutation } from "../../api/compatibility";
import Button from "../../components/Button";
import Footnote from "../../components/Footnote";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import TextField from "../../components/TextField";
import { useDraft } from "../../hooks/useDraft";
import { useErrorText } from "../../hooks/useErrorText";
import { useTranslate } from "../../i18n";
import { countCodePoints } from "../../utils/text";

const MAX_LABEL_LENGTH = 40;

const TestLabelScreen = ({ navigation, route }) => {
  const { testId, savedLabel = "" } = route.params;
  const t = useTranslate();
  const getErrorText = useErrorText();
  const saveLabel = useSetLabelMutation();
  const [label, setLabel] = useDraft(`${testId}:label`, savedLabel);
  const isTooLong = countCodePoints(label) > MAX_LABEL_LENGTH;

  const closeScreen = () => {
    navigation.goBack();
    setLabel(undefined);
  };
  const submitLabel = () => {
    if (!isTooLong) saveLabel.mutate({ testId, label }, { onSuccess: closeScreen });
  };

  return (
    <Screen
      header={<ScreenHeader title={t("compatibility.label.title")} />}
      footer={
        <Button
          label={t("common.save")}
          isDisabled={isTooLong}
          isLoading={saveLabel.isPending}
          onPress={submitLabel}
        />
      }
    >
      <TextField
        autoFocus
        enterKeyHint="done"
        label={t("compatibility.label.field")}
        placeholder={t("compatibility.label.placeholder")}
        value={label}
        maxLength={MAX_LABEL_LENGTH}
        errorText={saveLabel.error && getErrorText(saveLabel.error)}
        onChangeText={setLabel}
        onSubmitEditing={submitLabel}
      />
      <Footnote icon={EyeOff} text={t("compatibility.label.hint")} />
    </Screen>
  );
};

export default TestLabelScreen;
