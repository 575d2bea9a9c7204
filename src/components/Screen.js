import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, layout, spacing } from "../theme";
import ScreenFrame from "./ScreenFrame";

/** A scrolling screen. The focused field and `footer` stay above the keyboard. */
const Screen = ({ header, footer, gradient, refreshControl, children }) => {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenFrame gradient={gradient}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={layout.fill}
        contentContainerStyle={layout.screenContent}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
      {tabBarHeight === undefined && <View style={{ height: insets.bottom }} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingVertical: 10,
    backgroundColor: colors.background,
  },
});

export default Screen;
