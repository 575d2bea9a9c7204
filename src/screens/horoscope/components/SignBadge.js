import Aquarius from "lucide-react-native/icons/zodiac-aquarius";
import Aries from "lucide-react-native/icons/zodiac-aries";
import Cancer from "lucide-react-native/icons/zodiac-cancer";
import Capricorn from "lucide-react-native/icons/zodiac-capricorn";
import Gemini from "lucide-react-native/icons/zodiac-gemini";
import Leo from "lucide-react-native/icons/zodiac-leo";
import Libra from "lucide-react-native/icons/zodiac-libra";
import Pisces from "lucide-react-native/icons/zodiac-pisces";
import Sagittarius from "lucide-react-native/icons/zodiac-sagittarius";
import Scorpio from "lucide-react-native/icons/zodiac-scorpio";
import Taurus from "lucide-react-native/icons/zodiac-taurus";
import Virgo from "lucide-react-native/icons/zodiac-virgo";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import { useTranslate } from "../../../i18n";
import { applyOpacity, layout, radii, spacing } from "../../../theme";
import { getSignName } from "../horoscopeText";

const ICONS_BY_SIGN = {
  aquarius: Aquarius,
  aries: Aries,
  cancer: Cancer,
  capricorn: Capricorn,
  gemini: Gemini,
  leo: Leo,
  libra: Libra,
  pisces: Pisces,
  sagittarius: Sagittarius,
  scorpio: Scorpio,
  taurus: Taurus,
  virgo: Virgo,
};

/** A sign's symbol and name, above `caption` and its element. */
const SignBadge = ({ sign, color, caption, style }) => {
  const t = useTranslate();
  const Icon = ICONS_BY_SIGN[sign.id];
  return (
    <View style={[styles.badge, style]}>
      <View style={[styles.circle, { backgroundColor: applyOpacity(color, 0.15) }]}>
        <Icon size={32} color={color} />
      </View>
      <AppText variant="heading">{getSignName(sign, t)}</AppText>
      <AppText variant="caption" isCentered numberOfLines={2}>
        {`${caption} · ${t(`horoscope.elements.${sign.element}`)}`}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: "center" },
  circle: {
    ...layout.center,
    width: 80,
    height: 80,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
});

export default SignBadge;
