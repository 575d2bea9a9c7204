import { View } from "react-native";

import { colors, layout } from "../theme";
import AppText from "./AppText";
import Card from "./Card";
import SectionLabel from "./SectionLabel";

const BulletListCard = ({ icon, bulletIcon: BulletIcon, color, title, items, emptyText }) => (
  <Card>
    <SectionLabel icon={icon} color={color} label={title} />
    {items.map((item, index) => (
      <View key={index} style={layout.row}>
        <BulletIcon size={16} color={color} />
        <AppText style={layout.fill}>{item}</AppText>
      </View>
    ))}
    {items.length === 0 && <AppText color={colors.textSecondary}>{emptyText}</AppText>}
  </Card>
);

export default BulletListCard;
