import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";

export const fontAssets = {
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

const REGULAR = "IBMPlexSansArabic_400Regular";
const SEMI_BOLD = "IBMPlexSansArabic_600SemiBold";
const BOLD = "IBMPlexSansArabic_700Bold";

export const typography = {
  display: { fontFamily: BOLD, fontSize: 30, lineHeight: 44 },
  title: { fontFamily: BOLD, fontSize: 22, lineHeight: 34 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: REGULAR, fontSize: 12, lineHeight: 19 },
};

export const MAX_FONT_SCALE = 1.6;
