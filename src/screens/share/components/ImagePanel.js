import { StyleSheet, View } from "react-native";

import { applyOpacity, colors } from "../../../theme";
import { convertPixels } from "../imageSize";

/** A translucent card in a share image. `gap` is in image pixels, before `scale`. */
const ImagePanel = ({ scale, gap = 8, color = colors.text, children }) => (
  <View
    style={[
      styles.panel,
      {
        gap: convertPixels(gap * scale),
        padding: convertPixels(44 * scale),
        borderRadius: convertPixels(52 * scale),
        borderColor: applyOpacity(color, 0.24),
        backgroundColor: applyOpacity(color, 0.07),
      },
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({ panel: { borderWidth: convertPixels(3) } });

export default ImagePanel;
