import { ScrollView, StyleSheet } from "react-native";

import { colors, spacing } from "../../src/theme";
import { isBrowser } from "../services";
import AccountSection from "./AccountSection";
import BillingSection from "./BillingSection";
import DeviceSection from "./DeviceSection";
import FollowUpSection from "./FollowUpSection";
import ModelSection from "./ModelSection";

const DevPanel = ({ onRelaunch }) => (
  <ScrollView testID="dev-panel" style={styles.panel} contentContainerStyle={styles.content}>
    <AccountSection onRelaunch={onRelaunch} />
    <ModelSection />
    <FollowUpSection />
    <BillingSection onRelaunch={onRelaunch} />
    {isBrowser && <DeviceSection />}
  </ScrollView>
);

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.surfaceSunken },
  content: { gap: spacing.lg, padding: spacing.lg },
});

export default DevPanel;
