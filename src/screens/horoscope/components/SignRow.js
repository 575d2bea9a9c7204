import MoonStar from "lucide-react-native/icons/moon-star";

import ListRow from "../../../components/ListRow";
import Sheet from "../../../components/Sheet";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { formatSignDates, getSignName } from "../horoscopeText";
import EntertainmentLabel from "./EntertainmentLabel";
import SignCard from "./SignCard";

/** Closes with true when the user asks to change the birth date. */
const SignSheet = ({ title, sign, color, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <SignCard sign={sign} color={color} onEditDate={() => onClose(true)} />
    <EntertainmentLabel />
  </Sheet>
);

/** One person's sign. A tap opens its description. */
const SignRow = ({ titleKey, sign, color, onEditDate }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const title = t(titleKey, { sign: getSignName(sign, t) });

  const openSign = async () => {
    if (await showSheet(SignSheet, { title, sign, color })) onEditDate();
  };

  return (
    <ListRow
      icon={MoonStar}
      color={color}
      title={title}
      subtitle={formatSignDates(sign)}
      onPress={openSign}
    />
  );
};

export default SignRow;
