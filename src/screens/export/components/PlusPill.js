import Crown from "lucide-react-native/icons/crown";

import Pill from "../../../components/Pill";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const PlusPill = () => {
  const t = useTranslate();
  return <Pill icon={Crown} color={colors.warning} label={t("paywall.plus")} />;
};

export default PlusPill;
