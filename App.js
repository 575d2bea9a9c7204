import { useFonts } from "expo-font";
import { preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AuthProvider } from "./src/context/AuthContext";
import { ServicesContext } from "./src/context/ServicesContext";
import { ToastProvider } from "./src/context/ToastContext";
import Root from "./src/root/Root";
import { fontAssets, layout } from "./src/theme";

preventAutoHideAsync();

/** @param {{ services: import("./src/services").Services }} props */
const App = ({ services }) => {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <GestureHandlerRootView style={layout.fill}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ToastProvider>
              <AuthProvider>{(areFontsLoaded || fontError) && <Root />}</AuthProvider>
            </ToastProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
