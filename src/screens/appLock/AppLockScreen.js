import ScanFace from "lucide-react-native/icons/scan-face";
import { useEffect } from "react";
import { BackHandler, StyleSheet, View } from "react-native";

import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";
import Logo from "../../components/Logo";
import Screen from "../../components/Screen";
import { useAppLock } from "../../context/AppLockContext";
import { useTranslate } from "../../i18n";
import { gradients } from "../../theme";

/** Covers the app, whose screens stay mounted so that nothing typed or picked is lost. */
const AppLockScreen = () => {
  const t = useTranslate();
  const { unlockApp } = useAppLock();

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        gradient={gradients.accentScreen}
        footer={<Button icon={ScanFace} label={t("appLock.unlock")} onPress={unlockApp} />}
      >
        <EmptyState
          illustration={<Logo size={104} />}
          title={t("appLock.title")}
          body={t("appLock.body")}
        />
      </Screen>
    </View>
  );
};

export default AppLockScreen;
