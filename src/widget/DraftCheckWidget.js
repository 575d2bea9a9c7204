import { FlexWidget, SvgWidget, TextWidget } from "react-native-android-widget";

import logo from "../../assets/logo.svg";
import nativeText from "../i18n/nativeText.json";
import { colors, gradients, radii, spacing, typography } from "../theme";

const { fontFamily } = typography.title;

/**
 * The Android widget; targets/widget/ draws the same for iOS. It is rendered outside React, so it
 * cannot use hooks.
 */
const DraftCheckWidget = () => (
  <FlexWidget
    clickAction="OPEN_URI"
    clickActionData={{ uri: "lammah://before-you-send" }}
    accessibilityLabel={nativeText.widget.title}
    style={styles.widget}
  >
    <SvgWidget svg={logo} style={styles.logo} />
    <TextWidget text={nativeText.widget.title} allowFontScaling={false} style={styles.title} />
    <TextWidget text={nativeText.widget.action} allowFontScaling={false} style={styles.action} />
  </FlexWidget>
);

const styles = {
  widget: {
    width: "match_parent",
    height: "match_parent",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    backgroundGradient: { from: gradients.heroCard[0], to: colors.surface, orientation: "TR_BL" },
  },
  logo: { width: 48, height: 48 },
  title: { fontFamily, fontSize: 18, color: colors.text, marginVertical: spacing.xs },
  action: {
    fontFamily,
    fontSize: 12,
    color: colors.onAccent,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.inset,
    backgroundColor: colors.accent,
  },
};

export default DraftCheckWidget;
