import { colors } from "../theme";
import ListRow from "./ListRow";
import RowGroup from "./RowGroup";

/** A tinted card with one message. With `onPress` it is a button. */
const Notice = ({ color = colors.warning, role, ...rowProps }) => (
  <RowGroup role={role} tint={color}>
    <ListRow color={color} {...rowProps} />
  </RowGroup>
);

export default Notice;
