import { applyOpacity } from "../../theme";
import AppText from "../AppText";

/** Highlights `quote`, which must be a substring of `text`. */
const HighlightedText = ({ text, quote, color }) => {
  const startIndex = text.indexOf(quote);
  return (
    <AppText isUserText>
      {text.slice(0, startIndex)}
      <AppText isUserText color={color} style={{ backgroundColor: applyOpacity(color, 0.12) }}>
        {quote}
      </AppText>
      {text.slice(startIndex + quote.length)}
    </AppText>
  );
};

export default HighlightedText;
