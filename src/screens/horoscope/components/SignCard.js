import Calendar from "lucide-react-native/icons/calendar";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import TextButton from "../../../components/TextButton";
import { useTranslate } from "../../../i18n";
import { colors } from "../../../theme";
import { formatSignDates } from "../horoscopeText";
import SignBadge from "./SignBadge";

const SignCard = ({ sign, color, onEditDate }) => {
  const t = useTranslate();
  return (
    <Card>
      <SignBadge sign={sign} color={color} caption={formatSignDates(sign)} />
      <AppText isCentered color={colors.textSecondary}>
        {t(`horoscope.signs.${sign.id}.description`)}
      </AppText>
      <TextButton icon={Calendar} label={t("horoscope.changeDate")} onPress={onEditDate} />
    </Card>
  );
};

export default SignCard;
