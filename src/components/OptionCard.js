import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { colors } from "../theme";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";

/** One choice of a radio group. It takes ListRow's props. */
const OptionCard = ({ isSelected, onPress, ...rowProps }) => (
  <RowGroup
    role="radio"
    aria-checked={isSelected}
    variant={isSelected ? "selected" : "surface"}
    onPress={onPress}
  >
    <ListRow
      titleColor={isSelected ? colors.accent : colors.text}
      trailing={
        isSelected ? (
          <CircleCheck size={20} color={colors.accent} />
        ) : (
          <Circle size={20} color={colors.textMuted} />
        )
      }
      {...rowProps}
    />
  </RowGroup>
);

export default OptionCard;
