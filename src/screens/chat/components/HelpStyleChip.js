import Ear from "lucide-react-native/icons/ear";
import Signpost from "lucide-react-native/icons/signpost";
import Target from "lucide-react-native/icons/target";

import Chip from "../../../components/Chip";
import OptionSheet from "../../../components/OptionSheet";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

const HELP_STYLES = {
  vent: { icon: Ear, color: colors.violet },
  direct: { icon: Target, color: colors.accent },
  what_to_do: { icon: Signpost, color: colors.positive },
};

const HelpStyleChip = ({ helpStyle, onChange }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const label = t(`chat.helpStyles.${helpStyle}.title`);

  const selectHelpStyle = async () => {
    const options = Object.entries(HELP_STYLES).map(([value, appearance]) => ({
      value,
      title: t(`chat.helpStyles.${value}.title`),
      subtitle: t(`chat.helpStyles.${value}.hint`),
      ...appearance,
    }));
    const selection = await showSheet(OptionSheet, {
      title: t("chat.helpStyleTitle"),
      options,
      selectedValue: helpStyle,
    });
    if (selection) onChange(selection);
  };

  return (
    <Chip
      isSelected
      hasMenu
      icon={HELP_STYLES[helpStyle].icon}
      label={label}
      accessibilityLabel={t("chat.helpStyleLabel", { helpStyle: label })}
      onPress={selectHelpStyle}
    />
  );
};

export default HelpStyleChip;
