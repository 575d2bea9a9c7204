import { Image } from "expo-image";
import ImageIcon from "lucide-react-native/icons/image";
import ImageOff from "lucide-react-native/icons/image-off";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "../../../api/connectivity";
import { createImageSource } from "../../../api/images";
import AppText from "../../../components/AppText";
import { useAccount } from "../../../context/AuthContext";
import { colors, layout, radii, spacing } from "../../../theme";

const useImageSource = ({ id, requestId }) => {
  const { token, imageContents } = useAccount();
  const base64 = imageContents.get(requestId);
  return useMemo(
    () =>
      base64 ? { uri: `data:image/jpeg;base64,${base64}` } : id && createImageSource(id, token),
    [base64, id, token],
  );
};

const ImageContent = ({ source, errorText }) => {
  const [hasFailed, setHasFailed] = useState(false);
  if (!source || hasFailed) {
    return (
      <>
        <ImageOff size={22} color={colors.textMuted} />
        {errorText && (
          <AppText isCentered color={colors.textSecondary}>
            {errorText}
          </AppText>
        )}
      </>
    );
  }
  return (
    <>
      <ImageIcon size={22} color={colors.textMuted} />
      <Image
        source={source}
        accessibilityLabel=""
        // The default policy writes the image to an unencrypted disk cache.
        cachePolicy="memory"
        contentPosition="top"
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
};

/** Shows an attachment or a stored image. One that failed loads again when the connection returns. */
const ScreenshotImage = ({ image, errorText, style }) => {
  const source = useImageSource(image);
  const isOnline = useIsOnline();
  return (
    <View style={[styles.frame, style]}>
      <ImageContent key={isOnline} source={source} errorText={errorText} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    ...layout.center,
    gap: spacing.sm,
    overflow: "hidden",
    borderRadius: radii.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default ScreenshotImage;
