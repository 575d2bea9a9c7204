import { useState } from "react";
import { StyleSheet, View } from "react-native";

const MAX_SHRINK_FACTOR = 0.96;

/**
 * Centres `children(scale)` in `height` points, lowering the scale from 1 until the content fits.
 * `onFit` runs once it does. Give it a new key when the content changes.
 */
const FittedContent = ({ height, onFit, children }) => {
  const [scale, setScale] = useState(1);

  const adjustScale = ({ nativeEvent }) => {
    const contentHeight = nativeEvent.layout.height;
    if (contentHeight <= height) onFit();
    // The height of wrapped text grows with the square of its font size.
    else setScale(scale * Math.min(Math.sqrt(height / contentHeight), MAX_SHRINK_FACTOR));
  };

  return (
    <View style={[styles.frame, { height }]}>
      <View key={scale} testID="fitted-content" onLayout={adjustScale} style={styles.content}>
        {children(scale)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  // An absolute child is measured without the frame's height as a limit.
  content: { position: "absolute", start: 0, end: 0 },
});

export default FittedContent;
