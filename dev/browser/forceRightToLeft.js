import { I18nManager, Platform } from "react-native";

// Libraries read this flag when they are imported, so the dev entry imports this file first.
if (Platform.OS === "web") I18nManager.isRTL = true;
