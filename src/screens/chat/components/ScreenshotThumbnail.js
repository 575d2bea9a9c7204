import Touchable from "../../../components/Touchable";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import ScreenshotImage from "./ScreenshotImage";
import ScreenshotSheet from "./ScreenshotSheet";

/** The image at `index` of a message. A tap opens it larger. */
const ScreenshotThumbnail = ({ image, index, style }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const title = t("chat.images.title", { imageNumber: index + 1 });
  return (
    <Touchable label={title} onPress={() => showSheet(ScreenshotSheet, { title, image })}>
      <ScreenshotImage image={image} style={style} />
    </Touchable>
  );
};

export default ScreenshotThumbnail;
