import { StyleSheet, View } from "react-native";

import Gradient from "../../../components/Gradient";
import Logo from "../../../components/Logo";
import { useTranslate } from "../../../i18n";
import { colors, gradients } from "../../../theme";
import { convertPixels, IMAGE_SIZE } from "../imageSize";
import FittedContent from "./FittedContent";
import ImageBackdrop from "./ImageBackdrop";
import ImageText from "./ImageText";

const CONTENT_HEIGHT = 1310;
// Story viewers draw their own controls over the top and bottom of an image.
const STORY_INSET = 190;

/** The view that is captured: the logo, `children(scale)` fitted to the image, and the disclaimer. */
const ShareImage = ({ ref, disclaimer, onFit, children }) => {
  const t = useTranslate();

  return (
    <View ref={ref} collapsable={false} style={styles.image}>
      <Gradient colors={gradients.shareCard} style={styles.gradient}>
        <ImageBackdrop />
        <View style={styles.wordmark}>
          <Logo size={convertPixels(88)} />
          <ImageText variant="title" size={56}>
            {t("common.appName")}
          </ImageText>
        </View>
        <FittedContent height={convertPixels(CONTENT_HEIGHT)} onFit={onFit}>
          {children}
        </FittedContent>
        <ImageText size={32} isCentered>
          {disclaimer}
        </ImageText>
      </Gradient>
    </View>
  );
};

const styles = StyleSheet.create({
  image: {
    width: convertPixels(IMAGE_SIZE.width),
    height: convertPixels(IMAGE_SIZE.height),
    backgroundColor: colors.background,
  },
  gradient: {
    flex: 1,
    justifyContent: "space-between",
    paddingHorizontal: convertPixels(84),
    paddingVertical: convertPixels(STORY_INSET),
  },
  wordmark: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: convertPixels(20),
  },
});

export default ShareImage;
