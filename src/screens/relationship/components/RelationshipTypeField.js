import Briefcase from "lucide-react-native/icons/briefcase";
import Flower2 from "lucide-react-native/icons/flower-2";
import Gem from "lucide-react-native/icons/gem";
import Handshake from "lucide-react-native/icons/handshake";
import Heart from "lucide-react-native/icons/heart";
import FaceSlightlySmiling from "lucide-react-native/icons/face-slightly-smiling";
import TreePalm from "lucide-react-native/icons/tree-palm";
import UsersRound from "lucide-react-native/icons/users-round";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useUser } from "../../../api/user";
import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import FieldError from "../../../components/FieldError";
import FieldLabel from "../../../components/FieldLabel";
import SegmentedControl from "../../../components/SegmentedControl";
import { useTranslate } from "../../../i18n";
import { colors, layout, radii, spacing } from "../../../theme";
import { GENDERS, getRoleLabel } from "../../../utils/relationships";

const ICONS_BY_TYPE = {
  spouse: Heart,
  fiance: Gem,
  friend: FaceSlightlySmiling,
  sibling: UsersRound,
  mother: Flower2,
  father: TreePalm,
  colleague: Handshake,
  manager: Briefcase,
};
const PARTNER_TYPES = ["spouse", "fiance"];
const IMPLIED_GENDER_TYPES = ["mother", "father"];

/** The eight types, and the other person's gender where the type leaves it open. */
const RelationshipTypeField = ({ control }) => {
  const t = useTranslate();
  const user = useUser();
  const { field: typeField, fieldState } = useController({
    control,
    name: "type",
    rules: { required: true },
  });
  const { field: genderField } = useController({ control, name: "grammaticalGender" });

  const selectType = (type) => {
    typeField.onChange(type);
    if (PARTNER_TYPES.includes(type))
      genderField.onChange(GENDERS.find((gender) => gender !== user.grammaticalGender));
  };

  return (
    <View style={layout.tightColumn}>
      <FieldLabel label={t("relationship.type")} />
      <FieldError text={fieldState.invalid && t("relationship.typeRequired")} />
      <View role="radiogroup" aria-label={t("relationship.type")} style={styles.grid}>
        {Object.entries(ICONS_BY_TYPE).map(([type, Icon]) => {
          const isSelected = type === typeField.value;
          const color = isSelected ? colors.accent : colors.textSecondary;
          return (
            <Card
              key={type}
              role="radio"
              aria-checked={isSelected}
              variant={isSelected ? "selected" : "surface"}
              onPress={() => selectType(type)}
              style={styles.tile}
            >
              <Icon size={22} color={color} />
              <AppText variant="label" color={color}>
                {t(`relationship.types.${type}`)}
              </AppText>
            </Card>
          );
        })}
      </View>
      {typeField.value && !IMPLIED_GENDER_TYPES.includes(typeField.value) && (
        <SegmentedControl
          label={t("relationship.gender")}
          options={GENDERS.map((value) => ({
            value,
            label: getRoleLabel({ type: typeField.value, grammaticalGender: value }, t),
          }))}
          value={genderField.value}
          onChange={genderField.onChange}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginBottom: spacing.xs },
  tile: {
    flexBasis: "21%",
    flexGrow: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
  },
});

export default RelationshipTypeField;
