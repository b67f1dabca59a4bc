import {
  HOUR,
  addDays,
  clockToMinutes,
  minutesToClock,
} from "../time/dates.js";
import { subtractSpans } from "../time/spans.js";
import { dateAt, daySpan, spanBetween } from "../time/zones.js";
import { shiftsAround } from "./workHours.js";

const USUAL_WAKING_HOURS = { wakeTime: "07:00", sleepTime: "23:00" };
const REST_AFTER_NIGHT_SHIFT = 8 * HOUR;

export const wakingHoursOf = (user) => ({
  wakeTime: user.wakeTime ?? USUAL_WAKING_HOURS.wakeTime,
  sleepTime: user.sleepTime ?? USUAL_WAKING_HOURS.sleepTime,
});

/** The waking windows that begin on a date or the day before, as spans. */
export const wakingAround = ({ user }, date) => {
  const { wakeTime, sleepTime } = wakingHoursOf(user);
  return [addDays(date, -1), date].map((day) =>
    spanBetween(day, wakeTime, sleepTime, user.timeZone),
  );
};

/**
 * Where the app may put a block around a date: awake, off work and clear of the
 * rest after an overnight shift. The spans can run past the date's midnights.
 */
export const freeTimeAround = (plan, date) => {
  const zone = plan.user.timeZone;
  const busy = shiftsAround(plan, date).map(({ start, end }) => {
    const overnight = end > daySpan(dateAt(start, zone), zone).end;
    return { start, end: overnight ? end + REST_AFTER_NIGHT_SHIFT : end };
  });
  return subtractSpans(wakingAround(plan, date), busy);
};

/** For someone who mostly works nights: eight hours' sleep from an hour after work. */
export const proposeWakingHours = (days) => {
  const shifts = days.filter(({ enabled }) => enabled);
  const nights = shifts.filter(({ start, end }) => end <= start);
  if (nights.length * 2 <= shifts.length) return USUAL_WAKING_HOURS;
  const bedtime = clockToMinutes(nights[0].end) + 60;
  return {
    wakeTime: minutesToClock(bedtime + 8 * 60),
    sleepTime: minutesToClock(bedtime),
  };
};
