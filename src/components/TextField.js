import { View } from "react-native";

import { useTranslate } from "../i18n";
import { layout } from "../theme";
import { countCodePoints, formatLength } from "../utils/text";
import AppTextInput from "./AppTextInput";
import FieldError from "./FieldError";
import FieldLabel from "./FieldLabel";

/** A labelled input. `maxLength` adds a counter, and an error once the value is longer. */
const TextField = ({ label, value, maxLength, errorText, ...inputProps }) => {
  const t = useTranslate();
  const length = countCodePoints(value);
  const shownError = length > maxLength ? t("common.tooLong", { maxLength }) : errorText;
  return (
    <View style={layout.tightColumn}>
      <FieldLabel label={label} hint={maxLength && formatLength(length, maxLength)} />
      <AppTextInput label={label} value={value} hasError={Boolean(shownError)} {...inputProps} />
      <FieldError text={shownError} />
    </View>
  );
};

export default TextField;
