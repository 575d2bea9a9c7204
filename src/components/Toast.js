import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, layout, radii, spacing } from "../theme";
import AppText from "./AppText";
import FadeIn from "./FadeIn";

/** Drawn at the top, where the keyboard cannot cover it. */
const Toast = ({ text, isError }) => {
  const insets = useSafeAreaInsets();
  return (
    <FadeIn style={[styles.container, { top: insets.top + spacing.sm }]}>
      <View role="status" style={styles.toast}>
        <View>
          {isError ? (
            <CircleAlert size={18} color={colors.danger} />
          ) : (
            <CircleCheck size={18} color={colors.positive} />
          )}
        </View>
        <AppText variant="label" style={layout.shrink}>
          {text}
        </AppText>
      </View>
    </FadeIn>
  );
};

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    start: spacing.screen,
    end: spacing.screen,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    ...layout.row,
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.background}`,
  },
});

export default Toast;
