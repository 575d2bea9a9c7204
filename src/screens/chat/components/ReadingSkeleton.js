import Sparkle from "lucide-react-native/icons/sparkle";

import Card from "../../../components/Card";
import SectionLabel from "../../../components/SectionLabel";
import Skeleton from "../../../components/Skeleton";
import { useTranslate } from "../../../i18n";

const ReadingSkeleton = () => {
  const t = useTranslate();
  return (
    <Card>
      <SectionLabel icon={Sparkle} label={t("chat.reading")} />
      <Skeleton isInCard heights={[14, 14, 56, 14, 110]} />
    </Card>
  );
};

export default ReadingSkeleton;
