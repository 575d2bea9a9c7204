import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { applyOpacity, colors, layout } from "../theme";
import { getInitial } from "../utils/text";
import AppText from "./AppText";

const Avatar = ({ name, color = colors.them, size = 44 }) => (
  <View
    aria-hidden
    style={[
      layout.center,
      {
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: applyOpacity(color, 0.15),
      },
    ]}
  >
    {getInitial(name) ? (
      <AppText
        variant="title"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.72 }}
      >
        {getInitial(name)}
      </AppText>
    ) : (
      <UserRound size={size * 0.45} color={color} />
    )}
  </View>
);

export default Avatar;
