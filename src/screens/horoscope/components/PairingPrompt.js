import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Plus from "lucide-react-native/icons/plus";

import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";

/** Asks for what a pairing still needs: the birth date of `relationship`, or a first relationship. */
const PairingPrompt = ({ relationship, onAddDate }) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const { title, body, ...action } = relationship
    ? {
        title: t("horoscope.askThemTitle", { name: relationship.name }),
        body: t("horoscope.askThemBody"),
        icon: CalendarPlus,
        label: t(`horoscope.addTheirDate.${relationship.grammaticalGender}`),
        onPress: onAddDate,
      }
    : {
        title: t("horoscope.emptyTitle"),
        body: t("horoscope.emptyBody"),
        icon: Plus,
        label: t("home.addFirst"),
        onPress: () => navigation.navigate("RelationshipEditor", { returnsOnSave: true }),
      };

  return (
    <Card tint={colors.violet}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{body}</AppText>
      <Button isCompact {...action} />
    </Card>
  );
};

export default PairingPrompt;
