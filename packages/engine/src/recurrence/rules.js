import { LAST_DATE, MAX_REPEAT_DAYS } from "../records/limits.js";
import { isAway } from "../schedule/away.js";
import { isWorkday } from "../schedule/workHours.js";
import { addDays, daysBetween, weekdayOf } from "../time/dates.js";
import { dateAt, instantAt, todayOf } from "../time/zones.js";
import { endOf } from "../blocks/status.js";

/** Occurrences are stored for today and this many days after it. */
export const HORIZON_DAYS = 14;

export const isActive = (task) => !task.archived && !task.deletedAt;

export const repeats = (task) => (task.recurrence?.kind ?? "none") !== "none";

export const isInSeries = (block, task) =>
  Boolean(block?.occurrenceDate && task) && repeats(task);

/** Whether an occurrence is untouched: no person changed it, or they undid that. */
export const followsSeries = (block) =>
  Boolean(block.occurrenceDate) &&
  (!block.updatedAt || block.updatedAt === block.rejoinedAt);

/** This version of an occurrence follows its series; any later edit ends that. */
export const rejoined = (block) => ({ ...block, rejoinedAt: block.updatedAt });

/** The rule in force on a date. "This and following" keeps the earlier ones. */
export const ruleOn = (task, date) =>
  task.earlier?.find(({ until }) => date < until) ?? task;

/** A task's start time on a date, if it has one. */
export const startTimeOn = ({ workSchedule }, task, date) => {
  const { startTime, dayOffStartTime } = ruleOn(task, date);
  return dayOffStartTime && !isWorkday(workSchedule, date)
    ? dayOffStartTime
    : startTime;
};

export const occursOn = ({ user }, task, date) => {
  const { recurrence, anchorDate } = ruleOn(task, date);
  if (anchorDate && date < anchorDate) return false;
  if ((task.endDate && date > task.endDate) || isAway(user, date)) return false;
  switch (recurrence?.kind) {
    case "daily":
      return true;
    case "weekdays":
      return weekdayOf(date) < 5;
    case "weekly":
      return recurrence.days.includes(weekdayOf(date));
    case "everyN": {
      const first = anchorDate ?? dateAt(task.createdAt, user.timeZone);
      return daysBetween(first, date) % recurrence.n === 0;
    }
    default:
      return false;
  }
};

/** The next dates of a series, without an occurrence that has already ended. */
export const nextDates = (plan, task, count) => {
  const today = todayOf(plan);
  const clock = startTimeOn(plan, task, today);
  const start = clock && instantAt(today, clock, plan.user.timeZone);
  const ended =
    start && endOf({ start, minutes: task.defaultMinutes }) <= plan.now;
  const soonest = ended ? addDays(today, 1) : today;
  const first = task.anchorDate > soonest ? task.anchorDate : soonest;
  const dates = [];
  for (let days = 0; days <= count * MAX_REPEAT_DAYS; days += 1) {
    const date = addDays(first, days);
    if (dates.length === count || date > (task.endDate ?? LAST_DATE)) break;
    if (occursOn(plan, task, date)) dates.push(date);
  }
  return dates;
};
