import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import ChatBubble from "../../../components/ChatBubble";
import { layout } from "../../../theme";
import { isBlank } from "../../../utils/text";
import ScreenshotThumbnail from "./ScreenshotThumbnail";

/** `images` are stored images, or the attachments of a pending message. */
const UserMessage = ({ text = "", images = [] }) => (
  <View style={layout.tightColumn}>
    {images.length > 0 && (
      <View style={layout.row}>
        {images.map((image, index) => (
          <ScreenshotThumbnail key={index} image={image} index={index} style={styles.thumbnail} />
        ))}
      </View>
    )}
    {!isBlank(text) && (
      <ChatBubble author="me">
        <AppText isUserText selectable>
          {text}
        </AppText>
      </ChatBubble>
    )}
  </View>
);

const styles = StyleSheet.create({ thumbnail: { width: 84, height: 116 } });

export default UserMessage;
