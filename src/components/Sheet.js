import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { BackHandler, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslate } from "../i18n";
import { colors, radii, spacing } from "../theme";
import AppText from "./AppText";

// The library's own backdrop, handle and background announce themselves in English.
const Backdrop = (props) => {
  const t = useTranslate();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t("common.close")}
      accessibilityHint={t("common.back")}
    />
  );
};
const Handle = () => <View style={styles.handle} />;
const Background = ({ style }) => <View style={[style, styles.background]} />;

/** The frame of a component that `useSheet` shows. Dismissing it calls `onClose` with no result. */
const Sheet = ({ title, body, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  useEffect(() => {
    modalRef.current.present();
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      handleComponent={Handle}
      backgroundComponent={Background}
      onDismiss={() => onClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {body ? <AppText color={colors.textSecondary}>{body}</AppText> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

const styles = StyleSheet.create({
  background: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSunken,
    pointerEvents: "none",
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  content: { gap: 10, paddingHorizontal: spacing.screen },
});

export default Sheet;
