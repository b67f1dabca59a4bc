import {
  historyOf,
  outcomesBetween,
  usualDoneMinutes,
  windowStart,
} from "../advice/history.js";
import { loadOn } from "../advice/load.js";
import { isIgnored } from "../advice/patterns.js";
import { hourText } from "../advice/wording.js";
import { blocksBetween } from "../blocks/between.js";
import { groupedBy, sortedBy, sumOf } from "../lists.js";
import { isAway } from "../schedule/away.js";
import { addDays, datesBetween } from "../time/dates.js";
import { todayOf } from "../time/zones.js";
import { blocksByDate, receiptOf } from "./days.js";

const TOP_MISSES = 3;

/** The dates whose blocks a week's recap reads: each day is judged by the 28 up to it. */
export const recapRange = (weekStart) => ({
  from: windowStart(weekStart),
  to: addDays(weekStart, 6),
});

const within = (outcomes, from, to) =>
  outcomes.filter(
    ({ block }) => block.planDate >= from && block.planDate <= to,
  );

const mostMissed = (outcomes) =>
  sortedBy(
    [
      ...groupedBy(
        outcomes.filter(({ done }) => !done),
        ({ block }) => block.taskId,
      ),
    ],
    ([, failures]) => -failures.length,
    ([taskId]) => taskId,
  ).slice(0, TOP_MISSES);

/** The recap of the week that starts on a Monday. Days away are left out of it. */
export const weeklyRecap = (wholePlan, weekStart) => {
  const { from, to } = recapRange(weekStart);
  const plan = {
    ...wholePlan,
    blocks: blocksBetween(wholePlan.blocks, from, to),
  };
  const today = todayOf(plan);
  const soFar = (date) => (date < today ? date : today);
  const outcomes = outcomesBetween(plan, from, to);
  const byDate = blocksByDate(plan, weekStart, to);
  const blocksOn = (date) =>
    isAway(plan.user, date) ? [] : (byDate.get(date) ?? []);
  const isOverloaded = (date) => {
    const usual = usualDoneMinutes(
      within(outcomes, windowStart(soFar(date)), soFar(date)),
    );
    return loadOn(plan, date, blocksOn(date), usual).overloaded;
  };

  const dates = datesBetween(weekStart, to);
  const perDay = dates.map((date) => receiptOf(plan, date, blocksOn(date)));
  const total = (key) => sumOf(perDay, (day) => day[key]);
  const misses = mostMissed(within(outcomes, weekStart, to));
  return {
    userId: plan.user.id,
    weekStart,
    plannedMin: total("plannedMin"),
    doneMin: total("doneMin"),
    completionPct: total("blocks")
      ? (100 * total("done")) / total("blocks")
      : 0,
    perDay,
    topMisses: misses.map(([taskId]) => taskId),
    missCounts: misses.map(([, failures]) => failures.length),
    ignoredSlots: historyOf(plan, soFar(to))
      .hours.filter(isIgnored)
      .map(({ hour }) => hourText(hour)),
    overloadDays: dates.filter(isOverloaded),
  };
};
