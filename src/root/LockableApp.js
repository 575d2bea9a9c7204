import { StyleSheet, View } from "react-native";

import { useAppLock } from "../context/AppLockContext";
import AppLockScreen from "../screens/appLock/AppLockScreen";
import AppStack from "../stack/AppStack";
import { layout } from "../theme";
import NavigationRoot from "./NavigationRoot";

/** The signed-in screens behind the app lock. A link or a notification waits until it opens. */
const LockableApp = ({ pendingRoute }) => {
  const { isLocked } = useAppLock();
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isLocked}
        style={[layout.fill, isLocked && styles.hidden]}
      >
        <NavigationRoot pendingRoute={isLocked ? null : pendingRoute}>
          <AppStack />
        </NavigationRoot>
      </View>
      {isLocked && <AppLockScreen />}
    </>
  );
};

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: "none" } });

export default LockableApp;
