const accent = "#17CBE8";
const amber = "#FFB86B";

export const colors = {
  background: "#020406",
  surface: "#131A24",
  surfaceSunken: "#0D131D",
  surfaceRaised: "#1F2C3F",
  border: "#243041",
  tabBar: "#132234",
  accent,
  onAccent: "#03141E",
  accentSurface: "#0C2028",
  accentBorder: "#1B5E6E",
  text: "#F4F8FF",
  textSecondary: "#A9BED5",
  textMuted: "#8093AC",
  me: accent,
  meBubble: "#133B48",
  them: amber,
  warning: amber,
  positive: "#3DDC97",
  danger: "#FF6B7A",
  violet: "#B39DFF",
  rose: "#FF8FB8",
};

export const gradients = {
  button: ["#1AD3EF", "#17BCD9"],
  heroCard: ["#0F4A5C", "#0C2230", colors.surface],
  shareCard: ["#0F4A5C", "#0D1722", "#33241A"],
  roseScreen: ["#2B1220", colors.background],
  accentScreen: ["#08222E", colors.background],
  violetScreen: ["#1F1640", colors.background],
  amberScreen: ["#2B1E0F", colors.background],
};

/** Returns a six-digit hexadecimal color with an opacity from 0 to 1. */
export const applyOpacity = (color, opacity) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");
