import X from "lucide-react-native/icons/x";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import FieldError from "../../../components/FieldError";
import Touchable from "../../../components/Touchable";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, sizes, spacing } from "../../../theme";
import ScreenshotThumbnail from "./ScreenshotThumbnail";

const AttachmentList = ({ attachments, errorText, isPicking, onRemove }) => {
  const t = useTranslate();
  if (attachments.length === 0 && !isPicking) return null;
  return (
    <View style={styles.container}>
      <View style={styles.list}>
        {attachments.map((attachment, index) => (
          <View key={attachment.requestId} style={styles.item}>
            <ScreenshotThumbnail
              image={attachment}
              index={index}
              style={[styles.thumbnail, attachment.errorCode && styles.rejected]}
            />
            <Touchable
              label={t("chat.images.remove", { imageNumber: index + 1 })}
              onPress={() => onRemove(attachment)}
              style={styles.removeTarget}
            >
              <View style={styles.removeBadge}>
                <X size={14} color={colors.text} />
              </View>
            </Touchable>
          </View>
        ))}
        {isPicking && (
          <View style={styles.item}>
            <ActivityIndicator
              aria-label={t("common.loading")}
              color={colors.accent}
              style={styles.thumbnail}
            />
          </View>
        )}
      </View>
      <FieldError text={errorText} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs, marginTop: -spacing.xs, paddingBottom: spacing.sm },
  list: { ...layout.wrappingRow, columnGap: 0 },
  // The padding keeps the remove button inside its parent, where Android delivers touches.
  item: { paddingTop: spacing.md, paddingEnd: spacing.md },
  thumbnail: { width: 72, height: 72 },
  rejected: { borderWidth: 2, borderColor: colors.danger },
  removeTarget: {
    position: "absolute",
    top: 0,
    end: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeBadge: {
    ...layout.center,
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surfaceSunken,
    backgroundColor: colors.surfaceRaised,
  },
});

export default AttachmentList;
