import EyeOff from "lucide-react-native/icons/eye-off";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";

import Button from "../../../components/Button";
import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import Screen from "../../../components/Screen";
import ScreenHeader from "../../../components/ScreenHeader";
import ScreenIntro from "../../../components/ScreenIntro";
import { useTranslate } from "../../../i18n";
import { colors, gradients } from "../../../theme";
import { CONTEXT_BADGES } from "../questionnaires";

const LinkIntro = ({ context, onStart }) => {
  const t = useTranslate();
  return (
    <Screen
      gradient={gradients.roseScreen}
      header={<ScreenHeader />}
      footer={<Button label={t("compatibility.link.start")} onPress={onStart} />}
    >
      <ScreenIntro
        icon={HeartHandshake}
        color={colors.rose}
        title={t("compatibility.link.title")}
        body={t("compatibility.intro")}
      />
      <RowGroup>
        <ListRow
          {...CONTEXT_BADGES[context]}
          title={t(`compatibility.contexts.${context}.title`)}
          subtitle={t("compatibility.link.duration")}
        />
        <ListRow
          icon={EyeOff}
          color={colors.violet}
          title={t("compatibility.question.privacy")}
          subtitle={t("compatibility.link.privacyHint")}
        />
      </RowGroup>
    </Screen>
  );
};

export default LinkIntro;
