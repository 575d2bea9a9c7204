import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { ar } from "date-fns/locale/ar";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { Calendar, LocaleConfig } from "react-native-calendars";

import Button from "../../../components/Button";
import Sheet from "../../../components/Sheet";
import { useTranslate } from "../../../i18n";
import { colors, typography } from "../../../theme";
import { formatDateRange, formatFullDate, formatIsoDay } from "../../../utils/dates";
import CalendarHeader from "./CalendarHeader";

// The calendar builds each day's accessibility label from these names.
const monthNames = Array.from({ length: 12 }, (_, index) => ar.localize.month(index));
const dayNames = Array.from({ length: 7 }, (_, index) => ar.localize.day(index));
LocaleConfig.locales.ar = {
  monthNames,
  monthNamesShort: monthNames,
  dayNames,
  dayNamesShort: dayNames,
  today: " ",
};
LocaleConfig.defaultLocale = "ar";

const CALENDAR_THEME = {
  calendarBackground: colors.surfaceSunken,
  dayTextColor: colors.text,
  todayTextColor: colors.text,
  textDisabledColor: colors.border,
  textDayFontFamily: typography.body.fontFamily,
};

const createMarkedDates = ({ firstDay, lastDay }, t) => {
  const days = eachDayOfInterval({ start: parseISO(firstDay), end: parseISO(lastDay) }).map(
    formatIsoDay,
  );
  return Object.fromEntries(
    days.map((day) => [
      day,
      {
        accessibilityLabel: t("chatImport.preview.selectedDay", { date: formatFullDate(day) }),
        color: colors.accent,
        textColor: colors.onAccent,
        startingDay: day === firstDay,
        endingDay: day === lastDay,
      },
    ]),
  );
};

/** Closes with the `{ firstDay, lastDay }` between two tapped days, in either order. */
const DateRangeSheet = ({ fullRange, onClose }) => {
  const t = useTranslate();
  const [tappedDays, setTappedDays] = useState([]);
  const [firstDay, lastDay = firstDay] = [...tappedDays].sort();

  return (
    <Sheet
      title={t("chatImport.preview.range")}
      body={firstDay ? formatDateRange(firstDay, lastDay) : t("chatImport.preview.calendarHint")}
      onClose={onClose}
    >
      <Calendar
        hideExtraDays
        disableAllTouchEventsForDisabledDays
        markingType="period"
        initialDate={fullRange.lastDay}
        minDate={fullRange.firstDay}
        maxDate={fullRange.lastDay}
        markedDates={firstDay ? createMarkedDates({ firstDay, lastDay }, t) : {}}
        customHeader={CalendarHeader}
        theme={CALENDAR_THEME}
        onDayPress={({ dateString }) =>
          setTappedDays(tappedDays.length === 1 ? [...tappedDays, dateString] : [dateString])
        }
      />
      <Button
        label={t("common.done")}
        isDisabled={!firstDay}
        onPress={() => onClose({ firstDay, lastDay })}
      />
    </Sheet>
  );
};

export default DateRangeSheet;
