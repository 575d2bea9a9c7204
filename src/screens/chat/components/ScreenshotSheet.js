import Button from "../../../components/Button";
import Sheet from "../../../components/Sheet";
import { useTranslate } from "../../../i18n";
import ScreenshotImage from "./ScreenshotImage";

/** One screenshot at the full width. A long one scrolls. */
const ScreenshotSheet = ({ title, image, onClose }) => {
  const t = useTranslate();
  return (
    <Sheet title={title} onClose={onClose}>
      <ScreenshotImage
        image={image}
        errorText={t("chat.images.unavailable")}
        style={{ aspectRatio: image.width / image.height }}
      />
      <Button variant="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

export default ScreenshotSheet;
