import Crown from "lucide-react-native/icons/crown";

import { useTranslate } from "../i18n";
import { colors } from "../theme";
import Pill from "./Pill";

const PlusPill = () => {
  const t = useTranslate();
  return <Pill icon={Crown} color={colors.warning} label={t("paywall.plus")} />;
};

export default PlusPill;
