import Scale from "lucide-react-native/icons/scale";

import { useLatestImportQuery } from "../../api/imports";
import { useRelationship } from "../../api/relationships";
import FadeIn from "../../components/FadeIn";
import QueryView from "../../components/QueryView";
import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import { useTranslate } from "../../i18n";
import ImportPrompt from "../chatImport/components/ImportPrompt";
import RelationshipCard from "./components/RelationshipCard";

/** Params: a `chatImport`; or a `relationshipId` for its latest card; or none for the latest of all. */
const RelationshipCardScreen = ({ route }) => {
  const t = useTranslate();
  const latestImportQuery = useLatestImportQuery(route.params?.relationshipId);
  const chatImport = route.params?.chatImport ?? latestImportQuery.data;
  const relationship = useRelationship(chatImport?.relationshipId);

  return (
    <Screen header={<ScreenHeader title={t("card.title")} />}>
      {relationship ? (
        <FadeIn>
          <RelationshipCard
            chatImport={chatImport}
            relationship={relationship}
            themName={relationship.name}
          />
        </FadeIn>
      ) : (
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
      )}
    </Screen>
  );
};

export default RelationshipCardScreen;
