import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, spacing } from "../theme";

/** The background and top inset of a screen. Use it directly for a screen that is a virtualised list. */
const ScreenFrame = ({ gradient, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top + spacing.sm }]}>
      {gradient && <LinearGradient colors={gradient} style={styles.gradient} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  gradient: { position: "absolute", top: 0, start: 0, end: 0, height: 300 },
});

export default ScreenFrame;
