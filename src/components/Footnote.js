import Info from "lucide-react-native/icons/info";
import { View } from "react-native";

import { colors, layout } from "../theme";
import AppText from "./AppText";

const Footnote = ({ icon: Icon = Info, text, color = colors.textMuted, isCentered, role }) => (
  <View role={role} style={[layout.row, layout.shrink, isCentered && layout.center]}>
    <View>
      <Icon size={14} color={color} />
    </View>
    <AppText variant="caption" color={color} style={layout.shrink}>
      {text}
    </AppText>
  </View>
);

export default Footnote;
