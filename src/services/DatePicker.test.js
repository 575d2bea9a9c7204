import DateTimePicker from "@react-native-community/datetimepicker";
import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import DatePicker from "./DatePicker";

const pickDate = (date) => {
  const onChange = jest.fn();
  render(
    <DatePicker
      label="تاريخ"
      value="1995-01-01"
      firstDay="1900-01-01"
      lastDay="2026-01-01"
      onChange={onChange}
    />,
  );
  act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  return onChange;
};

test("reports the local calendar day", () => {
  expect(pickDate(new Date(1997, 2, 9, 0, 0))).toHaveBeenCalledWith("1997-03-09");
});

test("closes Android's dialog after a choice and keeps the inline picker of iOS", () => {
  pickDate(new Date(1997, 2, 9));

  expect(screen.UNSAFE_queryAllByType(DateTimePicker)).toHaveLength(
    Platform.select({ ios: 1, android: 0 }),
  );
});
