import Sparkle from "lucide-react-native/icons/sparkle";

import Card from "../../../components/Card";
import SectionLabel from "../../../components/SectionLabel";
import Skeleton from "../../../components/Skeleton";
import { useTranslate } from "../../../i18n";

const DraftCheckSkeleton = () => {
  const t = useTranslate();
  return (
    <>
      <Card>
        <SectionLabel icon={Sparkle} label={t("draftCheck.waiting")} />
        <Skeleton isInCard heights={[8, 20, 20]} />
      </Card>
      <Skeleton heights={[96, 96]} />
    </>
  );
};

export default DraftCheckSkeleton;
