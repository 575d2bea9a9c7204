import { View } from "react-native";

import { layout } from "../../../theme";
import { convertPixels } from "../imageSize";
import ImageText from "./ImageText";

const ImageLabel = ({ icon: Icon, color, text, scale }) => (
  <View style={[layout.row, { gap: convertPixels(14 * scale) }]}>
    <Icon size={convertPixels(42 * scale)} color={color} />
    <ImageText variant="label" size={38 * scale} color={color} style={layout.shrink}>
      {text}
    </ImageText>
  </View>
);

export default ImageLabel;
