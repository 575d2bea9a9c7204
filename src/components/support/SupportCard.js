import HandHeart from "lucide-react-native/icons/hand-heart";
import Phone from "lucide-react-native/icons/phone";
import Siren from "lucide-react-native/icons/siren";
import { View } from "react-native";

import { useChangeCountry } from "../../hooks/useChangeCountry";
import { useTranslate } from "../../i18n";
import { colors, layout } from "../../theme";
import AppText from "../AppText";
import Card from "../Card";
import Footnote from "../Footnote";
import IconBadge from "../IconBadge";
import TextButton from "../TextButton";
import CallButton from "./CallButton";
import { listPhoneNumbers } from "./helplines";

/** Replaces advice. `topic` is a SupportRisk or "general"; `action` is drawn beside the icon. */
const SupportCard = ({ topic, action }) => {
  const t = useTranslate();
  const { country, changeCountry } = useChangeCountry();
  const { helplines, emergencyServices } = listPhoneNumbers(country, topic);

  return (
    <Card tint={colors.violet}>
      <View style={layout.spacedRow}>
        <IconBadge icon={HandHeart} color={colors.violet} size={52} />
        {action}
      </View>
      <AppText role="heading" variant="title">
        {t(`support.messages.${topic}.title`)}
      </AppText>
      <AppText color={colors.textSecondary}>{t(`support.messages.${topic}.body`)}</AppText>
      {helplines.map(([key, phoneNumber]) => (
        <CallButton
          key={key}
          isPrimary
          icon={Phone}
          service={t(`support.helplines.${key}.name`)}
          hint={t(`support.helplines.${key}.hint`)}
          phoneNumber={phoneNumber}
        />
      ))}
      <AppText variant="label">{t("support.emergencyQuestion")}</AppText>
      {emergencyServices.map(([key, phoneNumber]) => (
        <CallButton
          key={key}
          isPrimary={helplines.length === 0}
          icon={Siren}
          service={t(`support.emergencyServices.${key}`)}
          phoneNumber={phoneNumber}
        />
      ))}
      {emergencyServices.length === 0 && (
        <AppText color={colors.textSecondary}>{t("support.generalGuidance")}</AppText>
      )}
      <Footnote text={t(`support.messages.${topic}.note`)} />
      <View style={layout.spacedRow}>
        <AppText variant="caption" style={layout.shrink}>
          {t("support.countryNote", { country: t(`support.countries.${country}`) })}
        </AppText>
        <TextButton
          label={t("support.changeCountry")}
          color={colors.violet}
          onPress={changeCountry}
        />
      </View>
    </Card>
  );
};

export default SupportCard;
