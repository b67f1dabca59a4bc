import { earliestFirst, groupedBy, sortedBy } from "../lists.js";
import { startTimeOn } from "../recurrence/rules.js";
import { isAway } from "../schedule/away.js";
import { isWorkday } from "../schedule/workHours.js";
import { DAY } from "../time/dates.js";
import { clockAt, hourAt, instantAt } from "../time/zones.js";
import { fits, followersAt, followersOf } from "./fit.js";
import { scoredStart } from "./history.js";
import { isBadLuck, worthOffering } from "./luck.js";
import { MORNING_ENDS_AT } from "./patterns.js";
import { gainsEnough } from "./score.js";
import { mayMoveBlock, mayMoveTask, rankedTargets } from "./targets.js";

/**
 * Stands in for the next block of a task that has none: its usual time on the
 * next workday, since a time that is free then is free on most days.
 */
const usualSlotOf = ({ plan, week, history }, task) => {
  const { now, user, workSchedule } = plan;
  const outcomes = history.ofTask(task.id);
  const failed = outcomes.findLast(({ done }) => !done)?.block;
  const forgotten = outcomes.length === 1 && failed?.start < now - 7 * DAY;
  if (!failed || forgotten) return null;
  const dates = week.slice(1).filter((date) => !isAway(user, date));
  const date = dates.find((each) => isWorkday(workSchedule, each)) ?? dates[0];
  if (!date || task.endDate < date) return null;
  const last = outcomes.at(-1).block;
  const clock =
    startTimeOn(plan, task, date) ??
    clockAt(scoredStart(last), last.timeZone ?? user.timeZone);
  return {
    planDate: date,
    start: instantAt(date, clock, user.timeZone),
    minutes: task.defaultMinutes,
  };
};

const concerns = (pattern, task, hour) =>
  pattern.kind === "fakeMorning"
    ? hour < MORNING_ENDS_AT
    : pattern.hour === hour || pattern.taskId === task.id;

/** Each task whose next block a pattern concerns, the longest first. */
const tasksInTrouble = (outlook, patterns, isDismissed) => {
  const { plan, loadOn, totalOf } = outlook;
  const ahead = groupedBy(
    earliestFirst(plan.blocks.filter((block) => mayMoveBlock(outlook, block))),
    (block) => block.taskId,
  );
  const cases = plan.tasks.filter(mayMoveTask).flatMap((task) => {
    const block = ahead.get(task.id)?.[0];
    const from = block ?? usualSlotOf(outlook, task);
    if (!from) return [];
    const hour = hourAt(from.start, plan.user.timeZone);
    const pattern = patterns.find((each) => concerns(each, task, hour));
    // Another pattern would only bring back the move that was turned down.
    if (!pattern || isDismissed(pattern, task)) return [];
    if (pattern.kind === "repeatMiss" && isBadLuck(outlook.history, task))
      return [];
    const current = {
      task,
      hour,
      minutes: from.minutes,
      load: block && loadOn(block.planDate),
    };
    return { pattern, block, from, current, currentTotal: totalOf(current) };
  });
  return sortedBy(
    cases,
    ({ from }) => -from.minutes,
    ({ current }) => current.task.id,
  );
};

/** Offers each task in trouble the best time on its day that is free and unclaimed. */
export const proposeTimeMoves = (outlook, patterns, proposals) => {
  for (const trouble of tasksInTrouble(
    outlook,
    patterns,
    proposals.isDismissed,
  )) {
    const { block, from, current, currentTotal } = trouble;
    const followers = followersOf(outlook, block);
    const slotsAt = (start) => [
      { start, minutes: from.minutes },
      ...followersAt(outlook, followers, start),
    ];
    const qualifying = rankedTargets(outlook, current, from.planDate).filter(
      ({ start, total }) =>
        gainsEnough(total, currentTotal) &&
        fits(outlook, block, { start, minutes: from.minutes }, followers) &&
        slotsAt(start).every(proposals.isUnclaimed),
    );
    const [target] = worthOffering(
      outlook,
      qualifying,
      from.planDate,
      current.hour,
    );
    if (!target) continue;
    proposals.add({
      ...trouble,
      type: "moveTime",
      proposed: { ...current, hour: target.hour },
      slots: slotsAt(target.start),
    });
  }
};
