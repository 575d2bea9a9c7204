import { getCalendars } from "expo-localization";

export const getDeviceTimeZone = () => getCalendars()[0].timeZone ?? "UTC";
