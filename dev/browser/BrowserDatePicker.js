import { colors, radii, sizes, spacing, typography } from "../../src/theme";

const STYLE = {
  height: sizes.button,
  paddingInline: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.field,
  background: colors.surface,
  color: colors.text,
  fontFamily: typography.body.fontFamily,
  fontSize: typography.heading.fontSize,
};

/** @param {import("../../src/services/DatePicker").DatePickerProps} props */
const BrowserDatePicker = ({ label, value, firstDay, lastDay, onChange }) => (
  <input
    required
    type="date"
    aria-label={label}
    defaultValue={value}
    min={firstDay}
    max={lastDay}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    style={STYLE}
  />
);

export default BrowserDatePicker;
