import { View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import SectionLabel from "../../../components/SectionLabel";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";

const SignalCard = ({ icon, bulletIcon: BulletIcon, color, title, signals }) => {
  const t = useTranslate();
  return (
    <Card>
      <SectionLabel icon={icon} color={color} label={title} />
      {signals.map((signal, index) => (
        <View key={index} style={layout.row}>
          <BulletIcon size={16} color={color} />
          <AppText style={layout.fill}>{signal}</AppText>
        </View>
      ))}
      {signals.length === 0 && (
        <AppText color={colors.textSecondary}>{t("indicators.noSignals")}</AppText>
      )}
    </Card>
  );
};

export default SignalCard;
