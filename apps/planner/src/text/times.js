import { clockAt, daysBetween, weekdayOf, dateAt } from "@hourkept/engine";
import { phoneLocale } from "../device/locale";

export const WEEKDAYS = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
];
export const SHORT_WEEKDAYS = WEEKDAYS.map((name) => name.slice(0, 3));
const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** An `HH:mm` time as the phone writes it. */
export const clockText = (clock) => {
  if (phoneLocale().uses24Hours) return clock;
  const hour = Number(clock.slice(0, 2));
  return `${hour % 12 || 12}${clock.slice(2)}\u00a0${hour < 12 ? "am" : "pm"}`;
};

/** "7 am" for "07:00", where there is little room. */
export const shortClockText = (clock) =>
  clockText(clock).replace(":00\u00a0", "\u00a0");

export const clockRangeText = (start, end) =>
  `${clockText(start)}–${clockText(end)}`;

export const timeText = (instant, zone) => clockText(clockAt(instant, zone));

export const spanText = ({ start, end }, zone) =>
  clockRangeText(clockAt(start, zone), clockAt(end, zone));

/** One of the engine's sentences, with its times as the phone writes them. */
export const withPhoneClock = (sentence) =>
  sentence.replace(/\d\d:\d\d/g, clockText);

/** "11 Jan", with the year if it is not `today`'s. */
export const monthDayText = (date, today = date) => {
  const [year, month, day] = date.split("-").map(Number);
  const parts = [day, MONTHS[month - 1]];
  if (phoneLocale().monthFirst) parts.reverse();
  if (!today.startsWith(String(year))) parts.push(year);
  return parts.join("\u00a0");
};

/** "Mon 11 Jan" */
export const dateText = (date, today) =>
  `${SHORT_WEEKDAYS[weekdayOf(date)]} ${monthDayText(date, today)}`;

const NEARBY = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** "Today", "Tomorrow", "Yesterday" or the date. */
export const dayText = (date, today) =>
  NEARBY[daysBetween(today, date)] ?? dateText(date, today);

export const dateRangeText = ({ from, to }, today) =>
  from === to
    ? monthDayText(from, today)
    : `${monthDayText(from, to)} – ${monthDayText(to, today)}`;

/** "Tue 12 Jan, 14:00" */
export const momentText = (instant, zone) =>
  `${dateText(dateAt(instant, zone))}, ${timeText(instant, zone)}`;

export const weekdaysText = (days) => {
  const names = days.map((day) => SHORT_WEEKDAYS[day]);
  const isRun = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(", ");
};

/** "New York" for "America/New_York". */
export const zoneText = (zone) => zone.split("/").at(-1).replaceAll("_", " ");
