import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import { SheetProvider } from "../context/SheetContext";
import { colors } from "../theme";

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};
const DOCUMENT_TITLE = { enabled: false };

/** Hosts one navigator, and opens `pendingRoute` in it when that is given. */
const NavigationRoot = ({ pendingRoute, children }) => {
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => hideSplashScreen(), []);

  useEffect(() => {
    if (!isReady || !pendingRoute) return;
    navigationRef.navigate(pendingRoute.name, pendingRoute.params, { pop: true });
    pendingRoute.markOpened();
  }, [isReady, pendingRoute, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      direction="rtl"
      theme={THEME}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
};

export default NavigationRoot;
