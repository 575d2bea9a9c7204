import MailCheck from "lucide-react-native/icons/mail-check";
import { View } from "react-native";

import Button from "../../components/Button";
import FieldError from "../../components/FieldError";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import ScreenIntro from "../../components/ScreenIntro";
import TextButton from "../../components/TextButton";
import { useTranslate } from "../../i18n";
import { gradients, layout } from "../../theme";
import CodeInput from "./components/CodeInput";
import ResendButton from "./components/ResendButton";
import { useCodeForm } from "./hooks/useCodeForm";
import { CODE_LENGTH } from "./signInInput";

const SignInCodeScreen = ({ navigation, route }) => {
  const t = useTranslate();
  const { email } = route.params;
  const { code, changeCode, submitCode, isSubmitting, errorText } = useCodeForm(email);
  const footer = (
    <Button
      label={t("auth.code.submit")}
      isDisabled={code.length < CODE_LENGTH}
      isLoading={isSubmitting}
      onPress={() => submitCode(code)}
    />
  );

  return (
    <Screen gradient={gradients.accentScreen} header={<ScreenHeader />} footer={footer}>
      <ScreenIntro
        icon={MailCheck}
        title={t("auth.code.title")}
        body={t("auth.code.body", { email })}
      />
      <CodeInput code={code} hasError={Boolean(errorText)} onChange={changeCode} />
      <FieldError text={errorText} />
      <View style={layout.spacedRow}>
        <ResendButton email={email} />
        <TextButton label={t("auth.code.changeEmail")} onPress={navigation.goBack} />
      </View>
    </Screen>
  );
};

export default SignInCodeScreen;
