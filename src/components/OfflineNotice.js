import WifiOff from "lucide-react-native/icons/wifi-off";
import { StyleSheet } from "react-native";

import { useIsOnline } from "../api/connectivity";
import { useTranslate } from "../i18n";
import { colors, layout, radii, spacing } from "../theme";
import AppText from "./AppText";
import Card from "./Card";

/** Renders only while offline. `hasCachedContent` adds that the screen shows stored data. */
const OfflineNotice = ({ hasCachedContent }) => {
  const t = useTranslate();
  if (useIsOnline()) return null;
  return (
    <Card role="alert" tint={colors.warning} style={styles.notice}>
      <WifiOff size={18} color={colors.warning} />
      <AppText style={styles.text}>
        {t(hasCachedContent ? "common.offlineCached" : "common.offline")}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { ...layout.row, paddingVertical: spacing.sm, borderRadius: radii.field },
  text: { flex: 1, fontSize: 14 },
});

export default OfflineNotice;
