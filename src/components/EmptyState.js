import { StyleSheet, View } from "react-native";

import { colors, layout, spacing } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import IconBadge from "./IconBadge";

/** A centred message. `action` is the props of its Button. */
const EmptyState = ({ icon, color, illustration, title, body, action }) => (
  <View style={styles.container}>
    {illustration ?? <IconBadge icon={icon} color={color} size={64} />}
    <AppText role="heading" variant="heading" isCentered>
      {title}
    </AppText>
    {body ? (
      <AppText color={colors.textSecondary} isCentered style={styles.body}>
        {body}
      </AppText>
    ) : null}
    {action && <Button isCompact {...action} />}
  </View>
);

const styles = StyleSheet.create({
  container: { ...layout.center, flexGrow: 1, gap: spacing.md, padding: spacing.sm },
  body: { maxWidth: 280 },
});

export default EmptyState;
