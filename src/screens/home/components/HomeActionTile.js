import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import IconBadge from "../../../components/IconBadge";
import { layout, spacing } from "../../../theme";

/** With `hint` the icon sits beside the text, and otherwise above it. */
const HomeActionTile = ({ icon, color, title, hint, ...cardProps }) => (
  <Card label={title} style={[styles.tile, hint && layout.row]} {...cardProps}>
    <IconBadge icon={icon} color={color} />
    <View style={hint && layout.fill}>
      <AppText variant="label" isCentered={!hint} style={!hint && styles.smallTitle}>
        {title}
      </AppText>
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.card - 5,
    paddingVertical: 11,
  },
  smallTitle: { fontSize: 13 },
});

export default HomeActionTile;
