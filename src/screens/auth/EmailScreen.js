import Mail from "lucide-react-native/icons/mail";
import { Controller } from "react-hook-form";

import Button from "../../components/Button";
import OfflineNotice from "../../components/OfflineNotice";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import ScreenIntro from "../../components/ScreenIntro";
import TextField from "../../components/TextField";
import { useTranslate } from "../../i18n";
import { gradients } from "../../theme";
import { useEmailForm } from "./hooks/useEmailForm";

const EmailScreen = () => {
  const t = useTranslate();
  const { control, submitForm, isSubmitting } = useEmailForm();

  return (
    <Screen
      gradient={gradients.accentScreen}
      header={<ScreenHeader />}
      footer={
        <Button label={t("auth.email.submit")} isLoading={isSubmitting} onPress={submitForm} />
      }
    >
      <OfflineNotice />
      <ScreenIntro icon={Mail} title={t("auth.email.title")} body={t("auth.email.body")} />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            enterKeyHint="send"
            label={t("auth.email.label")}
            placeholder="name@example.com"
            value={field.value}
            errorText={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
    </Screen>
  );
};

export default EmailScreen;
