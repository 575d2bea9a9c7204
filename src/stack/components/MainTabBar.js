import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import Sparkle from "lucide-react-native/icons/sparkle";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import Gradient from "../../components/Gradient";
import Touchable from "../../components/Touchable";
import { useStartAnalysis } from "../../hooks/useStartAnalysis";
import { useTranslate } from "../../i18n";
import { colors, gradients, layout, radii, sizes, spacing } from "../../theme";

const ICON_SIZE = 24;
const ASK_BUTTON_SIZE = 72;

const TabLabel = ({ label, color }) => (
  <AppText
    variant="caption"
    color={color}
    numberOfLines={1}
    maxFontSizeMultiplier={1}
    style={styles.label}
  >
    {label}
  </AppText>
);

/** The root tabs, with the raised Ask action between their two halves. */
const MainTabBar = ({ state, descriptors, navigation, insets }) => {
  const t = useTranslate();
  const startAnalysis = useStartAnalysis();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => {
    const { title, tabBarIcon: Icon } = descriptors[route.key].options;
    const color = index === state.index ? colors.accent : colors.textSecondary;
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={title}
        aria-selected={index === state.index}
        onPress={() => navigation.navigate(route.name)}
        style={styles.tab}
      >
        <Icon size={ICON_SIZE} color={color} />
        <TabLabel label={title} color={color} />
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {tabs.slice(0, middleIndex)}
      <Touchable
        role="tab"
        label={t("home.askTab")}
        onPress={() => startAnalysis("Relationship")}
        style={styles.tab}
      >
        <View style={styles.askRing}>
          <Gradient colors={gradients.button} style={styles.askButton}>
            <Sparkle size={28} color={colors.onAccent} />
          </Gradient>
        </View>
        <TabLabel label={t("home.askTab")} color={colors.textSecondary} />
      </Touchable>
      {tabs.slice(middleIndex)}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    marginHorizontal: spacing.screen - 8,
    paddingTop: 10,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: "center", gap: 2, minHeight: sizes.touchTarget },
  label: { fontSize: 11 },
  askRing: {
    width: ASK_BUTTON_SIZE,
    height: ASK_BUTTON_SIZE,
    marginTop: ICON_SIZE - ASK_BUTTON_SIZE + spacing.sm,
    marginBottom: -spacing.sm,
    padding: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
  },
  askButton: { ...layout.center, flex: 1, borderRadius: radii.pill },
});

export default MainTabBar;
