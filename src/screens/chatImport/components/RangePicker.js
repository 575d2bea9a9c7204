import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import Calendar from "lucide-react-native/icons/calendar";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import { useSheet } from "../../../context/SheetContext";
import { useTranslate } from "../../../i18n";
import { layout, spacing } from "../../../theme";
import { formatDateRange, formatIsoDay } from "../../../utils/dates";
import ActivityChart from "./ActivityChart";
import DateRangeSheet from "./DateRangeSheet";

const PRESET_DAY_COUNTS = { all: undefined, month: 30, week: 7 };

/** A preset counts back from the chat's last day, not from today. */
const createPresetRange = (preset, { firstDay, lastDay }) => {
  const dayCount = PRESET_DAY_COUNTS[preset];
  return {
    preset,
    firstDay: dayCount ? formatIsoDay(subDays(parseISO(lastDay), dayCount - 1)) : firstDay,
    lastDay,
  };
};

/** `highlightedRange` is the part of `range` that will be uploaded. */
const RangePicker = ({ messages, fullRange, range, highlightedRange, setRange }) => {
  const t = useTranslate();
  const showSheet = useSheet();
  const selectedPreset = range.preset ?? "all";

  const selectCustomRange = async () => {
    const customRange = await showSheet(DateRangeSheet, { fullRange });
    if (customRange) setRange({ ...customRange, preset: "custom" });
  };

  return (
    <>
      <View style={layout.spacedRow}>
        <AppText role="heading" variant="heading">
          {t("chatImport.preview.range")}
        </AppText>
        <AppText variant="caption" style={layout.shrink}>
          {formatDateRange(highlightedRange.firstDay, highlightedRange.lastDay)}
        </AppText>
      </View>
      <Card style={styles.card}>
        <ActivityChart messages={messages} highlightedRange={highlightedRange} />
        <View
          role="radiogroup"
          aria-label={t("chatImport.preview.range")}
          style={layout.wrappingRow}
        >
          {Object.keys(PRESET_DAY_COUNTS).map((preset) => (
            <Chip
              key={preset}
              role="radio"
              label={t(`chatImport.preview.presets.${preset}`)}
              isSelected={preset === selectedPreset}
              onPress={() => setRange(createPresetRange(preset, fullRange))}
            />
          ))}
          <Chip
            role="radio"
            icon={Calendar}
            label={t("chatImport.preview.customRange")}
            isSelected={selectedPreset === "custom"}
            onPress={selectCustomRange}
          />
        </View>
      </Card>
    </>
  );
};

const styles = StyleSheet.create({ card: { paddingBottom: spacing.sm } });

export default RangePicker;
