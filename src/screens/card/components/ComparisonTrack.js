import { View } from "react-native";

import { colors } from "../../../theme";

/** Two bars that share a row by their `barPercent`. A bar of 0% is still `height` wide. */
const ComparisonTrack = ({ me, them, height, gap }) => {
  const barStyle = { flexBasis: height, height, borderRadius: height / 2 };

  return (
    <View style={{ flexDirection: "row", gap }}>
      <View style={[barStyle, { flexGrow: me.barPercent, backgroundColor: colors.me }]} />
      <View style={[barStyle, { flexGrow: them.barPercent, backgroundColor: colors.them }]} />
    </View>
  );
};

export default ComparisonTrack;
