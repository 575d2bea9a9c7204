import Scale from "lucide-react-native/icons/scale";
import UserRound from "lucide-react-native/icons/user-round";
import { StyleSheet, View } from "react-native";

import IconBadge from "../../../components/IconBadge";
import { useTranslate } from "../../../i18n";
import { colors, layout } from "../../../theme";
import { describeCard } from "../../card/cardText";
import ComparisonTrack from "../../card/components/ComparisonTrack";
import { convertPixels } from "../imageSize";
import ImagePanel from "./ImagePanel";
import ImageText from "./ImageText";

const Side = ({ name, color, scale }) => (
  <View style={styles.side}>
    <IconBadge icon={UserRound} color={color} size={convertPixels(170 * scale)} />
    <ImageText variant="label" size={42 * scale} isCentered style={styles.sideName}>
      {name}
    </ImageText>
  </View>
);

const Comparison = ({ title, me, them, scale }) => (
  <View style={styles.comparison}>
    <View style={styles.values}>
      <ImageText variant="title" size={42 * scale} color={colors.me} style={layout.fill}>
        {me.text}
      </ImageText>
      <ImageText size={36 * scale} color={colors.textSecondary}>
        {title}
      </ImageText>
      <View style={styles.endValue}>
        <ImageText variant="title" size={42 * scale} color={colors.them}>
          {them.text}
        </ImageText>
      </View>
    </View>
    <ComparisonTrack me={me} them={them} height={convertPixels(28)} gap={convertPixels(10)} />
  </View>
);

const CardImageContent = ({ chatImport, relationship, themName, scale }) => {
  const t = useTranslate();
  const { verdict, mixedSignals, comparisons, source } = describeCard(chatImport, relationship, t);

  return (
    <View style={{ gap: convertPixels(36 * scale) }}>
      <View style={styles.sides}>
        <Side name={t("card.me")} color={colors.me} scale={scale} />
        <View style={{ paddingTop: convertPixels(46 * scale) }}>
          <Scale size={convertPixels(78 * scale)} color={colors.textSecondary} />
        </View>
        <Side name={themName} color={colors.them} scale={scale} />
      </View>
      <View>
        <ImageText size={46 * scale} color={colors.textSecondary} isCentered>
          {t("card.question")}
        </ImageText>
        <ImageText variant="display" size={104 * scale} isCentered>
          {verdict}
        </ImageText>
        {mixedSignals && (
          <ImageText size={40 * scale} color={colors.textSecondary} isCentered>
            {mixedSignals}
          </ImageText>
        )}
      </View>
      <ImagePanel scale={scale} gap={40}>
        {comparisons.map((comparison) => (
          <Comparison key={comparison.title} {...comparison} scale={scale} />
        ))}
      </ImagePanel>
      <ImageText size={32 * scale} color={colors.textSecondary} isCentered>
        {source}
      </ImageText>
    </View>
  );
};

const styles = StyleSheet.create({
  sides: { flexDirection: "row", justifyContent: "center" },
  side: { width: convertPixels(340), alignItems: "center", gap: convertPixels(12) },
  sideName: { alignSelf: "stretch" },
  comparison: { gap: convertPixels(14) },
  values: { flexDirection: "row", alignItems: "center" },
  endValue: { flex: 1, alignItems: "flex-end" },
});

export default CardImageContent;
