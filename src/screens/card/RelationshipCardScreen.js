import EyeOff from "lucide-react-native/icons/eye-off";
import Scale from "lucide-react-native/icons/scale";
import { useState } from "react";

import { useLatestImportQuery } from "../../api/imports";
import { useRelationship } from "../../api/relationships";
import FadeIn from "../../components/FadeIn";
import ImportPrompt from "../../components/ImportPrompt";
import OfflineNotice from "../../components/OfflineNotice";
import QueryView from "../../components/QueryView";
import RowGroup from "../../components/RowGroup";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import SwitchRow from "../../components/SwitchRow";
import { useTranslate } from "../../i18n";
import { getRoleLabel } from "../../utils/relationships";
import CardActions from "./components/CardActions";
import RelationshipCard from "./components/RelationshipCard";

/** Params: a `chatImport`; or a `relationshipId` for its latest card; or none for the latest of all. */
const RelationshipCardScreen = ({ route }) => {
  const t = useTranslate();
  const latestImportQuery = useLatestImportQuery(route.params?.relationshipId);
  const chatImport = route.params?.chatImport ?? latestImportQuery.data;
  const relationship = useRelationship(chatImport?.relationshipId);
  const [areNamesHidden, setAreNamesHidden] = useState(true);
  const header = <ScreenHeader title={t("card.title")} subtitle={relationship?.name} />;

  if (!relationship) {
    return (
      <Screen header={header}>
        <QueryView query={latestImportQuery} skeletonHeights={[450]}>
          {() => (
            <ImportPrompt
              relationshipId={route.params?.relationshipId}
              icon={Scale}
              title={t("card.question")}
              body={t("card.emptyBody")}
            />
          )}
        </QueryView>
      </Screen>
    );
  }

  const themName = areNamesHidden ? getRoleLabel(relationship, t) : relationship.name;
  const cardProps = { chatImport, relationship, themName };
  return (
    <Screen header={header} footer={<CardActions {...cardProps} />}>
      <OfflineNotice hasCachedContent />
      <FadeIn>
        <RelationshipCard {...cardProps} />
      </FadeIn>
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          title={t("card.hideNames")}
          isOn={areNamesHidden}
          onChange={setAreNamesHidden}
        />
      </RowGroup>
    </Screen>
  );
};

export default RelationshipCardScreen;
