import { IANAZone } from "luxon";
import { memoized } from "../lists.js";
import {
  DAY,
  MINUTE,
  addDays,
  clockToMinutes,
  minutesToClock,
  utcDateOf,
  wrapped,
} from "./dates.js";

const lookUpOffset = (instant, zone) =>
  IANAZone.create(zone).offset(instant) * MINUTE;

const dailyOffsetsIn = memoized((zone) =>
  memoized((utcDay) => lookUpOffset(utcDay * DAY, zone)),
);

// A zone look-up costs about 100 times the arithmetic, so only a day with a
// clock change in it is looked up instant by instant.
export const offsetAt = (instant, zone) => {
  const utcDay = Math.floor(instant / DAY);
  const atStartOf = dailyOffsetsIn(zone);
  const offset = atStartOf(utcDay);
  return offset === atStartOf(utcDay + 1)
    ? offset
    : lookUpOffset(instant, zone);
};

export const isZone = (zone) => IANAZone.create(zone).isValid;

export const dateAt = (instant, zone) =>
  utcDateOf(instant + offsetAt(instant, zone));

/** Minutes past midnight on the wall clock. */
export const minuteOfDay = (instant, zone) =>
  Math.floor(wrapped(instant + offsetAt(instant, zone), DAY) / MINUTE);

export const clockAt = (instant, zone) =>
  minutesToClock(minuteOfDay(instant, zone));

/**
 * The instant at which the wall clock shows `minutes` past the date's midnight.
 * A skipped time moves forward; a repeated one takes the earlier instant.
 */
export const instantAtMinute = (date, minutes, zone) => {
  const wall = Date.parse(date) + minutes * MINUTE;
  const before = offsetAt(wall - DAY, zone);
  if (offsetAt(wall - before, zone) === before) return wall - before;
  const after = offsetAt(wall + DAY, zone);
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
};

export const instantAt = (date, clock, zone) =>
  instantAtMinute(date, clockToMinutes(clock), zone);

/** The span between two clock times; an end not after the start is next day's. */
export const spanBetween = (date, startClock, endClock, zone) => ({
  start: instantAt(date, startClock, zone),
  end: instantAt(
    endClock > startClock ? date : addDays(date, 1),
    endClock,
    zone,
  ),
});

/** Midnight to midnight: 23 or 25 hours when the clocks change. */
export const daySpan = (date, zone) =>
  spanBetween(date, "00:00", "00:00", zone);

export const todayOf = ({ now, user }) => dateAt(now, user.timeZone);

export const hourAt = (instant, zone) =>
  Math.floor(minuteOfDay(instant, zone) / 60);

/** A date's whole hours on the wall clock: one is skipped or doubled at a change. */
export const hoursOfDay = (date, zone) => {
  const { start, end } = daySpan(date, zone);
  const marks = [];
  for (
    let at = start;
    at < end;
    at += (60 - (minuteOfDay(at, zone) % 60)) * MINUTE
  ) {
    marks.push(at);
  }
  return marks;
};

/** Whether two zones' clocks agree now and in the other season, as a zone's aliases do. */
export const keepSameTime = (zone, other, now) =>
  [now, now + 182 * DAY].every(
    (instant) => offsetAt(instant, zone) === offsetAt(instant, other),
  );
