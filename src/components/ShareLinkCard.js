import Copy from "lucide-react-native/icons/copy";
import Share2 from "lucide-react-native/icons/share-2";
import { View } from "react-native";

import { useCopyText } from "../hooks/useCopyText";
import { useTranslate } from "../i18n";
import { layout } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import IconButton from "./IconButton";

/** A link or a code with its Copy and Share buttons. `children` display `value`. */
const ShareLinkCard = ({ title, value, copyLabel, onShare, children }) => {
  const t = useTranslate();
  const copyText = useCopyText();
  return (
    <Card variant="accent" style={layout.column}>
      <View style={layout.spacedRow}>
        <View style={layout.shrink}>
          <AppText variant="caption">{title}</AppText>
          {children}
        </View>
        <IconButton icon={Copy} label={copyLabel} onPress={() => copyText(value)} />
      </View>
      <Button icon={Share2} label={t("common.shareLink")} onPress={onShare} />
    </Card>
  );
};

export default ShareLinkCard;
