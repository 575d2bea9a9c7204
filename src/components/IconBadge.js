import { View } from "react-native";

import { applyOpacity, colors, layout } from "../theme";

const IconBadge = ({ icon: Icon, color = colors.accent, size = 36 }) => (
  <View
    style={[
      layout.center,
      {
        width: size,
        height: size,
        borderRadius: size / 3,
        backgroundColor: applyOpacity(color, 0.15),
      },
    ]}
  >
    <Icon size={size / 2} color={color} />
  </View>
);

export default IconBadge;
