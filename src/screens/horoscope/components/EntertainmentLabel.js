import PartyPopper from "lucide-react-native/icons/party-popper";
import { StyleSheet } from "react-native";

import Pill from "../../../components/Pill";
import { useTranslate } from "../../../i18n";
import { applyOpacity, colors } from "../../../theme";

const EntertainmentLabel = () => {
  const t = useTranslate();
  return (
    <Pill
      icon={PartyPopper}
      color={colors.violet}
      label={t("horoscope.entertainment")}
      style={styles.pill}
    />
  );
};

const styles = StyleSheet.create({
  pill: { alignSelf: "center", minHeight: 34, borderColor: applyOpacity(colors.violet, 0.4) },
});

export default EntertainmentLabel;
