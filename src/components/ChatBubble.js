import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../theme";

/** `author` is "me" or "them". */
const ChatBubble = ({ author, style, children }) => (
  <View style={[styles.bubble, styles[author], style]}>{children}</View>
);

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "88%",
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  me: {
    alignSelf: "flex-start",
    borderTopStartRadius: 6,
    borderColor: colors.meBubble,
    backgroundColor: colors.meBubble,
  },
  them: {
    alignSelf: "flex-end",
    borderTopEndRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default ChatBubble;
