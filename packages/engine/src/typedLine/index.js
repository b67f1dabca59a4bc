import { casual } from "chrono-node/en";
import { MAX_BLOCK_MINUTES, MIN_BLOCK_MINUTES } from "../records/limits.js";
import { cleanLine, withAsciiDigits } from "../records/text.js";
import {
  MINUTE,
  MINUTES_PER_DAY,
  minutesToClock,
  utcDateOf,
} from "../time/dates.js";
import { offsetAt } from "../time/zones.js";

const LONGEST_LINE = 200;
const LENGTH =
  /(^| )(in |for )?(?:(\d+(?:[.,]\d+)?) ?(?:h|hrs?|hours?)(?: ?(\d+) ?(?:m|mins?|minutes?)|(\d\d))?|(\d+) ?(m|mins?|minutes?))(?=$|[ ,.;])/gi;
const ONLY_AT_THE_END = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*\W*|at \d+)$/i;
const ALSO_WORDS = /^(sun|sat)\W*$/i;
const NAMES_A_DAY = /\b(mon|tue|wed|thu|fri|sat|sun)/i;
const NAMES_A_TIME =
  /\d ?[ap]\.?m|\d:\d\d|\bat \d|noon|midday|midnight|o'?clock|^in /i;
const NOT_A_DATE =
  /^now$|^for |^[\d\s./-]+$|^\d+ ?[a-z]$|^\S+ (second|minute|hour|day|week|month|quarter|year)s?$/i;
const PART_CLOCKS = {
  morning: "09:00",
  afternoon: "15:00",
  evening: "19:00",
  night: "20:00",
};

// Same-length filler keeps positions true and hides a length from chrono, which
// would read "45m" as 45 minutes from now.
const blanked = (text, index, length) =>
  text.slice(0, index) + " ".repeat(length) + text.slice(index + length);

const minutesIn = ([, , , hours = "0", spaced, joined, alone]) =>
  Math.round(
    Number(hours.replace(",", ".")) * 60 +
      Number(spaced ?? joined ?? alone ?? 0),
  );

const statesTime = ({ start, text }) =>
  start.isCertain("hour") && NAMES_A_TIME.test(text);

/** Whether a match is a date or time, and not a word of the title such as "Sun". */
const isWhen = (match, line) => {
  const { start, text, index } = match;
  const after = line.slice(index + text.length);
  if (NOT_A_DATE.test(text.trim()) || ALSO_WORDS.test(text)) return false;
  if (/^['’]/.test(after) || (ONLY_AT_THE_END.test(text) && after.trim()))
    return false;
  return statesTime(match) || start.isCertain("day") || NAMES_A_DAY.test(text);
};

const minuteOf = (components, text) => {
  const hour = components.get("hour");
  // "At 3" means the afternoon; "03:00" and "in 2 hours" mean what they say.
  const afternoon =
    hour >= 1 &&
    hour <= 5 &&
    !components.isCertain("meridiem") &&
    !/\b0\d|^in |morning/i.test(text);
  return (afternoon ? hour + 12 : hour) * 60 + components.get("minute");
};

const fieldsOf = (match) => {
  const { start, end, text } = match;
  const fields = {};
  if (start.isCertain("day") || start.isCertain("weekday")) {
    fields.date = utcDateOf(
      Date.UTC(start.get("year"), start.get("month") - 1, start.get("day")),
    );
  }
  const part = Object.keys(PART_CLOCKS).find((word) =>
    text.toLowerCase().includes(word),
  );
  if (part) fields.clock = PART_CLOCKS[part];
  if (!statesTime(match)) return fields;
  fields.clock = minutesToClock(minuteOf(start, text));
  if (end?.isCertain("hour")) {
    fields.minutes =
      (minuteOf(end, text) - minuteOf(start, text) + MINUTES_PER_DAY) %
      MINUTES_PER_DAY;
  }
  return fields;
};

/** Whether a match is a block's length, unlike "Run 400m" or "7 minute workout". */
const isLength = (match, when) => {
  const minutes = minutesIn(match);
  const maybeMetres = match[7]?.length === 1 && minutes >= 100 && !match[2];
  return (
    !(match.index === 0 && /(minute|hour)$/i.test(match[0])) &&
    minutes >= MIN_BLOCK_MINUTES &&
    minutes <= MAX_BLOCK_MINUTES &&
    (!maybeMetres || match.index > when?.index)
  );
};

/**
 * Reads "Dentist tomorrow 3pm 45m" in the account's zone, as a title and any of
 * `date`, `clock` and `minutes`. Returns null for a line that is all title.
 */
export const readTypedLine = ({ now, user }, typed) => {
  const original = cleanLine(typed);
  if (original.length > LONGEST_LINE) return null;
  const digits = withAsciiDigits(original);
  const lengths = [...digits.matchAll(LENGTH)].filter(
    (match) => !/in/i.test(match[2] ?? ""),
  );
  const line = lengths.reduce(
    (text, match) => blanked(text, match.index, match[0].length),
    digits,
  );

  const reference = {
    instant: new Date(now),
    timezone: offsetAt(now, user.timeZone) / MINUTE,
  };
  const whens = casual
    .parse(line, reference, { forwardDate: true })
    .filter((match) => isWhen(match, line));
  const length = lengths.findLast((match) => isLength(match, whens[0]));
  if (!whens.length && !length) return null;

  const taken = [
    ...whens,
    ...(length ? [{ index: length.index, text: length[0] }] : []),
  ];
  const rest = taken.reduce(
    (text, match) => blanked(text, match.index, match.text.length),
    original,
  );
  const title = cleanLine(rest).replace(
    /^[\s,;:–-]+|(\s+(on|at|from|by)\b|[\s,;:.@–-])+$/gi,
    "",
  );
  if (!title) return null;
  return Object.assign(
    { title },
    ...whens.map(fieldsOf),
    length && { minutes: minutesIn(length) },
  );
};
