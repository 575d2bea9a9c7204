import Plus from "lucide-react-native/icons/plus";

import { useRelationshipsQuery } from "../api/relationships";
import { useTranslate } from "../i18n";
import IconBadge from "./IconBadge";
import ListRow from "./ListRow";
import QueryView from "./QueryView";
import RelationshipRow from "./RelationshipRow";
import RowGroup from "./RowGroup";
import Sheet from "./Sheet";

export const NEW_RELATIONSHIP = "new";

/** Closes with a relationship's ID, or with NEW_RELATIONSHIP. */
const RelationshipPickerSheet = ({ onClose }) => {
  const t = useTranslate();
  return (
    <Sheet title={t("relationship.pickerTitle")} onClose={onClose}>
      <QueryView query={useRelationshipsQuery()} skeletonHeights={[64, 64]}>
        {(relationships) => (
          <RowGroup>
            {relationships.map((relationship) => (
              <RelationshipRow
                key={relationship.id}
                relationship={relationship}
                onPress={() => onClose(relationship.id)}
              />
            ))}
            <ListRow
              leading={<IconBadge icon={Plus} size={44} />}
              title={t("relationship.new")}
              onPress={() => onClose(NEW_RELATIONSHIP)}
            />
          </RowGroup>
        )}
      </QueryView>
    </Sheet>
  );
};

export default RelationshipPickerSheet;
