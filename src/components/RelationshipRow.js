import { useTranslate } from "../i18n";
import { formatRelativeDate } from "../utils/dates";
import { getRelationshipColor, getRoleLabel } from "../utils/relationships";
import { isolateText } from "../utils/text";
import Avatar from "./Avatar";
import ListRow from "./ListRow";

const RelationshipRow = ({ relationship, onPress }) => {
  const t = useTranslate();
  return (
    <ListRow
      leading={<Avatar name={relationship.name} color={getRelationshipColor(relationship)} />}
      title={isolateText(relationship.name)}
      subtitle={`${getRoleLabel(relationship, t)} · ${formatRelativeDate(relationship.updatedAt, t)}`}
      onPress={onPress}
    />
  );
};

export default RelationshipRow;
