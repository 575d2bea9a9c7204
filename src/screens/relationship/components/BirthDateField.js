import Calendar from "lucide-react-native/icons/calendar";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import BirthDateSheet from "../../../components/BirthDateSheet";
import Card from "../../../components/Card";
import FieldLabel from "../../../components/FieldLabel";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, sizes } from "../../../theme";
import { formatFullDate } from "../../../utils/dates";

const BirthDateField = ({ control }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const { value: birthDate, onChange } = useController({ control, name: "birthDate" }).field;
  const selectDate = async () =>
    onChange((await showSheet(BirthDateSheet, { birthDate })) ?? birthDate);

  return (
    <View style={layout.tightColumn}>
      <FieldLabel label={t("common.birthDate.title")} hint={t("relationship.birthDateHint")} />
      <Card
        variant="sunken"
        accessibilityHint={t("common.birthDate.title")}
        onPress={selectDate}
        style={styles.field}
      >
        <AppText color={birthDate ? colors.text : colors.textMuted}>
          {birthDate ? formatFullDate(birthDate) : t("relationship.pickDate")}
        </AppText>
        <Calendar size={20} color={colors.textMuted} />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {
    ...layout.spacedRow,
    minHeight: sizes.button,
    paddingVertical: 0,
    borderRadius: radii.field,
  },
});

export default BirthDateField;
