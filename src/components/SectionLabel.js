import { View } from "react-native";

import { colors, layout } from "../theme";
import AppText from "./AppText";

/** The colored heading of a section inside a card. */
const SectionLabel = ({ icon: Icon, label, color = colors.accent }) => (
  <View style={[layout.row, layout.shrink]}>
    <Icon size={16} color={color} />
    <AppText role="heading" variant="label" color={color} style={layout.shrink}>
      {label}
    </AppText>
  </View>
);

export default SectionLabel;
