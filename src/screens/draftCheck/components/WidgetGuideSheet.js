import EyeOff from "lucide-react-native/icons/eye-off";
import { Image, Platform, StyleSheet } from "react-native";

import widgetPreview from "../../../../assets/widget-preview.png";
import Avatar from "../../../components/Avatar";
import Button from "../../../components/Button";
import Footnote from "../../../components/Footnote";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import Sheet from "../../../components/Sheet";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const STEPS = ["hold", "open", "add"];

const WidgetGuideSheet = ({ onClose }) => {
  const t = useTranslate();
  const platform = Platform.OS === "android" ? "android" : "ios";
  return (
    <Sheet title={t("widget.offer")} onClose={onClose}>
      <Image aria-hidden source={widgetPreview} style={styles.preview} />
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            leading={<Avatar name={String(index + 1)} color={colors.accent} size={36} />}
            title={t(`widget.steps.${platform}.${step}`)}
          />
        ))}
      </RowGroup>
      <Footnote icon={EyeOff} text={t("widget.privacy")} />
      <Button variant="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
};

const styles = StyleSheet.create({ preview: { alignSelf: "center", width: 128, height: 128 } });

export default WidgetGuideSheet;
