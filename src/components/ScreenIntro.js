import { View } from "react-native";

import { colors, layout } from "../theme";
import AppText from "./AppText";
import IconBadge from "./IconBadge";

/** The large icon, title and explanation that open a single-purpose screen. */
const ScreenIntro = ({ icon, color, title, body, isCentered }) => (
  <View style={[layout.tightColumn, isCentered && layout.center]}>
    <IconBadge icon={icon} color={color} size={64} />
    <AppText role="heading" variant="display" isCentered={isCentered}>
      {title}
    </AppText>
    <AppText color={colors.textSecondary} isCentered={isCentered}>
      {body}
    </AppText>
  </View>
);

export default ScreenIntro;
