import AppText from "../../../components/AppText";
import { convertPixels } from "../imageSize";

const LINE_HEIGHT_RATIO = 1.6;

/** Text in a share image. `size` is in image pixels and ignores the phone's font scale. */
const ImageText = ({ size, style, ...textProps }) => (
  <AppText
    allowFontScaling={false}
    style={[
      { fontSize: convertPixels(size), lineHeight: convertPixels(size * LINE_HEIGHT_RATIO) },
      style,
    ]}
    {...textProps}
  />
);

export default ImageText;
