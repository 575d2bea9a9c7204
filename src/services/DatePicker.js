import DateTimePicker from "@react-native-community/datetimepicker";
import { parseISO } from "date-fns/parseISO";
import Calendar from "lucide-react-native/icons/calendar";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import Button from "../components/Button";
import { formatFullDate, formatIsoDay } from "../utils/dates";

/**
 * @typedef {object} DatePickerProps Each day is YYYY-MM-DD.
 * @property {string} label
 * @property {string} value
 * @property {string} firstDay
 * @property {string} lastDay
 * @property {(day: string) => void} onChange
 */

const GREGORIAN_ARABIC_LOCALE = "ar@calendar=gregorian;numbers=latn";

/**
 * iOS draws the picker inline. Android opens a dialog, which a button opens again.
 *
 * @param {DatePickerProps} props
 */
const DatePicker = ({ label, value, firstDay, lastDay, onChange }) => {
  const isDialog = Platform.OS === "android";
  const [isOpen, setIsOpen] = useState(true);

  const handleValueChange = (_event, date) => {
    setIsOpen(!isDialog);
    onChange(formatIsoDay(date));
  };

  return (
    <>
      {isDialog && (
        <Button
          variant="secondary"
          icon={Calendar}
          label={formatFullDate(value)}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <DateTimePicker
          accessibilityLabel={label}
          display="spinner"
          themeVariant="dark"
          locale={GREGORIAN_ARABIC_LOCALE}
          value={parseISO(value)}
          minimumDate={parseISO(firstDay)}
          maximumDate={parseISO(lastDay)}
          onValueChange={handleValueChange}
          onDismiss={() => setIsOpen(!isDialog)}
          style={styles.picker}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });

export default DatePicker;
