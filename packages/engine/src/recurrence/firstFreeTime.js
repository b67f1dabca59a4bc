import { GRID, calendarOf } from "../blocks/freeTime.js";
import { sortedBy } from "../lists.js";
import { MINUTES_PER_DAY, minutesToClock } from "../time/dates.js";
import { prefersHour } from "../time/dayParts.js";
import { instantAtMinute, todayOf } from "../time/zones.js";
import { nextDates } from "./rules.js";

// The evening runs past midnight, so "first" counts from the morning's 05:00.
const sinceDawn = (minute) =>
  (minute + MINUTES_PER_DAY - 300) % MINUTES_PER_DAY;

/**
 * A start time for a series that has none: the first in its preferred part that
 * is free on each of its next dates, or failing that on most of them.
 */
export const firstFreeTime = (plan, task) => {
  const { isFree } = calendarOf(plan, todayOf(plan));
  const dates = nextDates(plan, task, 7);
  const clashes = (minute) =>
    dates.filter(
      (date) =>
        !isFree(date, {
          start: instantAtMinute(date, minute, plan.user.timeZone),
          minutes: task.defaultMinutes,
        }),
    ).length;
  const [best] = sortedBy(
    GRID.map((minute) => ({ minute, clashes: clashes(minute) })),
    (option) => option.clashes,
    ({ minute }) => !prefersHour(task, Math.floor(minute / 60)),
    ({ minute }) => sinceDawn(minute),
  );
  return minutesToClock(best.minute);
};
