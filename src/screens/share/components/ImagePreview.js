import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { colors, layout, radii } from "../../../theme";
import { convertPixels, IMAGE_SIZE } from "../imageSize";

const IMAGE_WIDTH = convertPixels(IMAGE_SIZE.width);
const IMAGE_HEIGHT = convertPixels(IMAGE_SIZE.height);

/** Scales a ShareImage to the free space. The transform is outside the view that is captured. */
const ImagePreview = ({ children }) => {
  const [scale, setScale] = useState(0);
  const fitToSpace = ({ nativeEvent: { layout: space } }) =>
    setScale(Math.min(space.width / IMAGE_WIDTH, space.height / IMAGE_HEIGHT));

  return (
    <View onLayout={fitToSpace} style={styles.space}>
      <View style={[styles.frame, { width: IMAGE_WIDTH * scale, height: IMAGE_HEIGHT * scale }]}>
        <View style={[styles.image, { transform: [{ scale }] }]}>{children}</View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // Below this height the text is too small to check for a name.
  space: { ...layout.center, flex: 1, minHeight: 340 },
  frame: {
    ...layout.center,
    position: "absolute",
    overflow: "hidden",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
  },
  image: { width: IMAGE_WIDTH, height: IMAGE_HEIGHT },
});

export default ImagePreview;
