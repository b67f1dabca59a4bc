import { getCalendars, getLocales } from "expo-localization";

const read = () => {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    zone: timeZone ?? "UTC",
    // A browser has no such setting, only its locale's habit.
    uses24Hours:
      uses24hourClock ??
      !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions()
        .hour12,
    monthFirst: getLocales()[0].regionCode === "US",
  };
};

let settings = null;

/** The phone's zone, and how it writes times and dates. */
export const phoneLocale = () => (settings ??= read());

/** The settings can change while the app is in the background. */
export const forgetPhoneLocale = () => {
  settings = null;
};
