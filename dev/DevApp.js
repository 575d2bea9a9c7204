import { useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import App from "../App";
import { saveToken } from "../src/context/deviceAccount";
import { colors, layout, radii, spacing } from "../src/theme";
import { readLaunchParameter } from "./browser/launchParameters";
import DevPanel from "./panel/DevPanel";
import PhonePanel from "./panel/PhonePanel";
import { devServices, isBrowser } from "./services";

const MIN_DESKTOP_WIDTH = 760;
const launchToken = isBrowser && readLaunchParameter("token", { isSingleUse: true });

/** The app with dev services. A desktop shows it at phone width, with the panel beside it. */
const DevApp = () => {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  const [launchCount, setLaunchCount] = useState(launchToken ? 0 : 1);
  const relaunchApp = () => setLaunchCount((count) => count + 1);

  useEffect(() => {
    if (launchToken) saveToken(devServices, launchToken).then(relaunchApp);
  }, []);

  return (
    <View dir="rtl" style={[layout.fill, isDesktop && styles.desktop]}>
      <View style={isDesktop ? styles.phone : layout.fill}>
        {launchCount > 0 && <App key={launchCount} services={devServices} />}
      </View>
      {isDesktop && (
        <View style={styles.panel}>
          <DevPanel onRelaunch={relaunchApp} />
        </View>
      )}
      {!isDesktop && !isBrowser && <PhonePanel onRelaunch={relaunchApp} />}
    </View>
  );
};

const styles = StyleSheet.create({
  desktop: {
    ...layout.center,
    flexDirection: "row",
    gap: spacing.xl,
    backgroundColor: colors.surfaceRaised,
  },
  phone: {
    width: 390,
    height: "100%",
    maxHeight: 844,
    borderRadius: radii.sheet,
    overflow: "hidden",
  },
  panel: {
    width: 320,
    height: "100%",
    maxHeight: 844,
    borderRadius: radii.sheet,
    overflow: "hidden",
  },
});

export default DevApp;
