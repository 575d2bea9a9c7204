import { View } from "react-native";

import { layout } from "../theme";
import AppText from "./AppText";

const FieldLabel = ({ label, hint }) => (
  <View style={layout.spacedRow}>
    <AppText variant="label">{label}</AppText>
    {hint ? <AppText variant="caption">{hint}</AppText> : null}
  </View>
);

export default FieldLabel;
