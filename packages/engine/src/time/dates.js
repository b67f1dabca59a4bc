import { memoized } from "../lists.js";

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 24 * 60;

/** A remainder that stays positive before 1970, which a date picker can reach. */
export const wrapped = (value, period) => ((value % period) + period) % period;

// Dates are counted as days since 1 January 1970, a Thursday.
const dayOfDate = memoized((date) => Date.parse(date) / DAY);
const dateOfDay = memoized((day) =>
  new Date(day * DAY).toISOString().slice(0, 10),
);

/** The `YYYY-MM-DD` date on which an instant falls in UTC. */
export const utcDateOf = (instant) => dateOfDay(Math.floor(instant / DAY));

export const addDays = (date, days) => dateOfDay(dayOfDate(date) + days);

export const daysBetween = (from, to) => dayOfDate(to) - dayOfDate(from);

/** Every date from `from` through `to`. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, days) =>
    addDays(from, days),
  );

/** 0 is Monday. */
export const weekdayOf = (date) => wrapped(dayOfDate(date) + 3, 7);

export const weekStartOf = (date) => addDays(date, -weekdayOf(date));

/** `YYYY-MM` */
export const monthOf = (date) => date.slice(0, 7);

export const isDate = (text) => {
  const instant = Date.parse(text);
  return !Number.isNaN(instant) && utcDateOf(instant) === text;
};

export const clockToMinutes = (clock) =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

const twoDigits = (number) => String(number).padStart(2, "0");

/** `HH:mm`, wrapping past midnight. */
export const minutesToClock = (minutes) =>
  `${twoDigits(Math.floor(minutes / 60) % 24)}:${twoDigits(minutes % 60)}`;
