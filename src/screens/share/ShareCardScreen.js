import { useTranslate } from "../../i18n";
import CardImageContent from "./components/CardImageContent";
import SharePreview from "./components/SharePreview";

/** Params: a `chatImport`, its `relationship`, and the `themName` to draw. */
const ShareCardScreen = ({ route }) => {
  const t = useTranslate();

  return (
    <SharePreview
      fileName="lammah-card"
      disclaimer={t("card.disclaimer")}
      contentKey={route.params.chatImport.id}
      renderContent={(scale) => <CardImageContent {...route.params} scale={scale} />}
    />
  );
};

export default ShareCardScreen;
