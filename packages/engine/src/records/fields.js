import * as v from "valibot";
import { isDate } from "../time/dates.js";
import { isZone } from "../time/zones.js";
import {
  FIRST_DATE,
  LAST_DATE,
  MAX_BLOCK_MINUTES,
  MAX_NOTES_LENGTH,
  MAX_REASON_LENGTH,
  MAX_REPEAT_DAYS,
  MAX_TITLE_LENGTH,
  MIN_BLOCK_MINUTES,
} from "./limits.js";

// Each rule for a field is declared once, with the message that a form shows.

const wholeNumber = (min, max, message) =>
  v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(min, message),
    v.maxValue(max, message),
  );

const textUpTo = (length, noun) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => [...text].length <= length,
      `Keep the ${noun} to ${length} characters or fewer.`,
    ),
  );

const lengthFrom = (min) =>
  wholeNumber(
    min,
    MAX_BLOCK_MINUTES,
    `Enter ${min} to ${MAX_BLOCK_MINUTES} whole minutes (12 hours).`,
  );

export const id = v.pipe(v.string(), v.regex(/^[\w-]{1,128}$/));
export const count = wholeNumber(0, 1_000_000);
export const instant = wholeNumber(0, Date.UTC(9999, 0));
export const weekday = wholeNumber(0, 6);
export const minutes = lengthFrom(MIN_BLOCK_MINUTES);
export const actualMinutes = lengthFrom(1);
export const notes = textUpTo(MAX_NOTES_LENGTH, "notes");
export const skipReason = textUpTo(MAX_REASON_LENGTH, "reason");

export const title = v.pipe(
  textUpTo(MAX_TITLE_LENGTH, "title"),
  v.nonEmpty("Enter a title."),
);

export const date = v.pipe(
  v.string("Choose a date."),
  v.check(isDate, "Choose a date."),
  v.check(
    (text) => text >= FIRST_DATE && text <= LAST_DATE,
    "Choose a date from 2000 to 2099.",
  ),
);

export const clock = v.pipe(
  v.string("Choose a time."),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time."),
);

export const timeZone = v.pipe(
  v.string("Choose a time zone."),
  v.check(isZone, "Choose a time zone."),
);

export const recurrence = v.variant("kind", [
  v.object({ kind: v.picklist(["none", "daily", "weekdays"]) }),
  v.object({
    kind: v.literal("weekly"),
    days: v.pipe(
      v.array(weekday),
      v.nonEmpty("Choose at least one day."),
      v.maxLength(7),
    ),
  }),
  v.object({
    kind: v.literal("everyN"),
    n: wholeNumber(1, MAX_REPEAT_DAYS, `Enter 1 to ${MAX_REPEAT_DAYS} days.`),
  }),
]);
