import { getCalendars } from "expo-localization";

/** Returns an IANA name. Android can report a bare offset instead, such as "GMT+03:00". */
export const getDeviceTimeZone = () => {
  const { timeZone } = getCalendars()[0];
  if (timeZone?.includes("/")) return timeZone;
  const hoursBehindUtc = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
};
