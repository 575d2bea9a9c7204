import { ar } from "date-fns/locale/ar";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";

import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import { useTranslate } from "../../../i18n";
import { layout } from "../../../theme";

const WEEKDAYS = Array.from({ length: 7 }, (_, index) =>
  ar.localize.day(index, { width: "short" }),
);

/** Replaces the library's header, whose arrows have no Arabic label. */
const CalendarHeader = ({ month, addMonth }) => {
  const t = useTranslate();
  return (
    <View style={layout.tightColumn}>
      <View style={layout.spacedRow}>
        <IconButton
          icon={ChevronRight}
          label={t("chatImport.preview.previousMonth")}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="heading">{month.toString("MMMM yyyy")}</AppText>
        <IconButton
          icon={ChevronLeft}
          label={t("chatImport.preview.nextMonth")}
          onPress={() => addMonth(1)}
        />
      </View>
      <View style={layout.row}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            isCentered
            allowFontScaling={false}
            style={layout.fill}
          >
            {weekday}
          </AppText>
        ))}
      </View>
    </View>
  );
};

export default CalendarHeader;
