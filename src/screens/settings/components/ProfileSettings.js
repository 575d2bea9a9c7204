import Calendar from "lucide-react-native/icons/calendar";
import Globe from "lucide-react-native/icons/globe";
import MessageCircle from "lucide-react-native/icons/message-circle";

import ListRow from "../../../components/ListRow";
import RowGroup from "../../../components/RowGroup";
import { useChangeCountry } from "../../../hooks/useChangeCountry";
import { useTranslate } from "../../../i18n";
import { formatFullDate } from "../../../utils/dates";
import { useBirthDateSetting } from "../hooks/useBirthDateSetting";
import { useGenderSetting } from "../hooks/useGenderSetting";

const ProfileSettings = () => {
  const t = useTranslate();
  const { gender, changeGender } = useGenderSetting();
  const { birthDate, changeBirthDate } = useBirthDateSetting();
  const { country, changeCountry } = useChangeCountry();

  return (
    <RowGroup>
      <ListRow
        icon={MessageCircle}
        title={t("settings.gender")}
        value={t(`consent.genders.${gender}`)}
        onPress={changeGender}
      />
      <ListRow
        icon={Calendar}
        title={t("common.birthDate.title")}
        value={birthDate && formatFullDate(birthDate)}
        onPress={changeBirthDate}
      />
      <ListRow
        icon={Globe}
        title={t("support.country")}
        value={t(`support.countries.${country}`)}
        onPress={changeCountry}
      />
    </RowGroup>
  );
};

export default ProfileSettings;
