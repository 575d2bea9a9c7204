import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet, View } from "react-native";

import { colors, layout, spacing } from "../theme";
import AppText from "./AppText";
import IconBadge from "./IconBadge";
import Touchable from "./Touchable";

/** A title with an icon or a `leading` element. With `onPress` it ends in `trailing` or a chevron. */
const ListRow = ({
  icon,
  color,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconBadge icon={icon} color={color} /> : leading}
      <View style={layout.fill}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {value ? <AppText variant="caption">{value}</AppText> : null}
      {trailing ?? (containerProps.onPress && <ChevronLeft size={18} color={colors.textMuted} />)}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: { ...layout.row, gap: spacing.md, minHeight: 54, paddingVertical: 10 },
});

export default ListRow;
