import { View } from "react-native";

import { useTranslate } from "../i18n";
import { layout } from "../theme";
import AppText from "./AppText";
import Logo from "./Logo";

const Wordmark = ({ isCompact }) => {
  const t = useTranslate();
  return (
    <View style={layout.row}>
      <Logo size={isCompact ? 24 : 38} />
      <AppText variant={isCompact ? "label" : "title"}>{t("common.appName")}</AppText>
    </View>
  );
};

export default Wordmark;
