import ListRow from "./ListRow";
import RowGroup from "./RowGroup";
import Sheet from "./Sheet";

/** Each of `actions` is the props of a ListRow. The sheet closes before its `onPress` runs. */
const MenuSheet = ({ title, actions, onClose }) => (
  <Sheet title={title} onClose={onClose}>
    <RowGroup>
      {actions.map(({ onPress, ...rowProps }) => (
        <ListRow
          key={rowProps.title}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...rowProps}
        />
      ))}
    </RowGroup>
  </Sheet>
);

export default MenuSheet;
