import Screen from "../../components/Screen";
import ScreenHeader from "../../components/ScreenHeader";
import SupportCard from "../../components/support/SupportCard";
import { useTranslate } from "../../i18n";

const HelplinesScreen = ({ route }) => {
  const t = useTranslate();
  return (
    <Screen header={<ScreenHeader title={t("support.title")} />}>
      <SupportCard topic={route.params?.topic ?? "general"} />
    </Screen>
  );
};

export default HelplinesScreen;
