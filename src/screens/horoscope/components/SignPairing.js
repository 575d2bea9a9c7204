import Cloud from "lucide-react-native/icons/cloud";
import Sun from "lucide-react-native/icons/sun";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Gauge from "../../../components/Gauge";
import SectionLabel from "../../../components/SectionLabel";
import { useTranslate } from "../../../i18n";
import { colors, layout, spacing } from "../../../theme";
import { isolateText } from "../../../utils/text";
import { getPairingText } from "../horoscopeText";
import { computeScore } from "../zodiac";
import SignBadge from "./SignBadge";

const SignPairing = ({ mySign, theirSign, relationship }) => {
  const t = useTranslate();
  const text = getPairingText(
    { mySign, theirSign, theirGender: relationship.grammaticalGender },
    t,
  );
  return (
    <>
      <View style={styles.signs}>
        <SignBadge sign={mySign} color={colors.me} caption={t("common.me")} style={layout.fill} />
        <View style={styles.gauge}>
          <Gauge
            isPercent
            size={92}
            color={colors.violet}
            label={t("horoscope.score")}
            value={computeScore(mySign, theirSign)}
          />
        </View>
        <SignBadge
          sign={theirSign}
          color={colors.them}
          caption={isolateText(relationship.name)}
          style={layout.fill}
        />
      </View>
      <Card>
        <AppText role="heading" variant="heading">
          {text.title}
        </AppText>
        <AppText color={colors.textSecondary}>{text.body}</AppText>
      </Card>
      <View style={layout.tileRow}>
        <Card style={layout.fill}>
          <SectionLabel icon={Sun} color={colors.positive} label={t("horoscope.agreement")} />
          <AppText>{text.agreement}</AppText>
        </Card>
        <Card style={layout.fill}>
          <SectionLabel icon={Cloud} color={colors.warning} label={t("horoscope.difference")} />
          <AppText>{text.difference}</AppText>
        </Card>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  signs: { flexDirection: "row", paddingVertical: spacing.md },
  gauge: { paddingTop: spacing.lg },
});

export default SignPairing;
