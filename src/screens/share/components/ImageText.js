import AppText from "../../../components/AppText";
import { convertPixels } from "../imageSize";

/** Text in a share image. `size` is in image pixels and ignores the phone's font scale. */
const ImageText = ({ size, lineHeightRatio = 1.6, style, ...textProps }) => (
  <AppText
    allowFontScaling={false}
    style={[
      { fontSize: convertPixels(size), lineHeight: convertPixels(size * lineHeightRatio) },
      style,
    ]}
    {...textProps}
  />
);

export default ImageText;
