/** An A4 page, in points. */
export const printPage = { width: 595, height: 842, margin: 42 };

/** The app's colors, darkened for white paper. */
export const printColors = {
  text: "#101923",
  textMuted: "#55657A",
  surface: "#F3F6FA",
  border: "#D9E1EB",
  accent: "#08758A",
  accentSurface: "#E6F8FB",
  me: "#08758A",
  them: "#B05F00",
  positive: "#127A4E",
};
