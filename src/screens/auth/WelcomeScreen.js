import KeyRound from "lucide-react-native/icons/key-round";
import Lock from "lucide-react-native/icons/lock";
import Mail from "lucide-react-native/icons/mail";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Footnote from "../../components/Footnote";
import Screen from "../../components/Screen";
import Wordmark from "../../components/Wordmark";
import { useTranslate } from "../../i18n";
import { colors, gradients, layout, spacing } from "../../theme";
import PendingLinkNotice from "./components/PendingLinkNotice";
import SampleReading from "./components/SampleReading";
import { usePasskeySignIn } from "./hooks/usePasskeySignIn";

// On a shorter phone the sample would push the headline under the buttons.
const MIN_HEIGHT_FOR_SAMPLE = 640;

const WelcomeScreen = ({ navigation, pendingRouteName }) => {
  const t = useTranslate();
  const { height } = useWindowDimensions();
  const { startSignIn, isSigningIn } = usePasskeySignIn();
  const footer = (
    <>
      <PendingLinkNotice routeName={pendingRouteName} />
      <Button
        icon={Mail}
        label={t("auth.welcome.signInWithEmail")}
        onPress={() => navigation.navigate("Email")}
      />
      <Button
        variant="secondary"
        icon={KeyRound}
        label={t("passkeys.signIn")}
        isLoading={isSigningIn}
        onPress={startSignIn}
      />
      <Footnote isCentered icon={Lock} text={t("auth.welcome.privacy")} />
    </>
  );

  return (
    <Screen gradient={gradients.accentScreen} footer={footer}>
      <Wordmark />
      <View style={styles.content}>
        {height >= MIN_HEIGHT_FOR_SAMPLE && <SampleReading />}
        <View style={layout.tightColumn}>
          <AppText role="heading" variant="display">
            {`${t("auth.welcome.headline")}\n`}
            <AppText variant="display" color={colors.accent}>
              {t("auth.welcome.headlineAccent")}
            </AppText>
          </AppText>
          <AppText color={colors.textSecondary}>{t("auth.welcome.body")}</AppText>
        </View>
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "space-evenly", gap: spacing.lg },
});

export default WelcomeScreen;
