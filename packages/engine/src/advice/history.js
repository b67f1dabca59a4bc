import { blocksBetween } from "../blocks/between.js";
import { doneMinutesOf, isCounted, statusAt } from "../blocks/status.js";
import { earliestFirst, groupedBy, medianOf, sumOf } from "../lists.js";
import { isAway } from "../schedule/away.js";
import { addDays, daysBetween } from "../time/dates.js";
import { hourAt, todayOf } from "../time/zones.js";

export const WINDOW_DAYS = 28;
const DAYS_BEFORE_PATTERNS = 7;
const DAYS_FOR_MEDIAN = 7;
const RESOLVED = new Set(["done", "skipped", "missed"]);

export const windowStart = (lastDate) => addDays(lastDate, 1 - WINDOW_DAYS);

/** The start that a block is scored by: a done one's real start, else the first planned. */
export const scoredStart = (block) =>
  block.status === "done"
    ? (block.actualStart ?? block.start)
    : (block.originalStart ?? block.start);

/** The resolved blocks of a range of dates as `{block, hour, done}`, oldest first. */
export const outcomesBetween = ({ now, user, blocks }, from, to) =>
  earliestFirst(
    blocksBetween(blocks, from, to).filter(
      (block) =>
        isCounted(block) &&
        RESOLVED.has(statusAt(block, now)) &&
        !isAway(user, block.planDate),
    ),
  ).map((block) => ({
    block,
    hour: hourAt(scoredStart(block), block.timeZone ?? user.timeZone),
    done: block.status === "done",
  }));

export const tallyOf = (outcomes) => ({
  done: outcomes.filter(({ done }) => done).length,
  total: outcomes.length,
});

/** The median done minutes of the days with something done; null below seven of them. */
export const usualDoneMinutes = (outcomes) => {
  const days = groupedBy(
    outcomes.filter(({ done }) => done),
    ({ block }) => block.planDate,
  );
  if (days.size < DAYS_FOR_MEDIAN) return null;
  return medianOf(
    [...days.values()].map((day) =>
      sumOf(day, ({ block }) => doneMinutesOf(block)),
    ),
  );
};

/** What happened in the 28 days that end on `lastDate`. */
export const historyOf = (plan, lastDate = todayOf(plan)) => {
  const outcomes = outcomesBetween(plan, windowStart(lastDate), lastDate);
  const byHour = groupedBy(outcomes, ({ hour }) => hour);
  const byTask = groupedBy(outcomes, ({ block }) => block.taskId);
  return {
    outcomes,
    overall: tallyOf(outcomes),
    hours: Array.from({ length: 24 }, (_, hour) => ({
      hour,
      ...tallyOf(byHour.get(hour) ?? []),
    })),
    ofTask: (taskId) => byTask.get(taskId) ?? [],
    usualMinutes: usualDoneMinutes(outcomes),
  };
};

/**
 * How many more days of history the patterns need. `plan.firstDate` stands in
 * for a first block that is not on the phone.
 */
export const daysUntilPatterns = (plan) => {
  const today = todayOf(plan);
  const enough = addDays(today, 1 - DAYS_BEFORE_PATTERNS);
  let first = plan.firstDate ?? addDays(today, 1);
  for (const block of plan.blocks) {
    if (first <= enough) break;
    if (block.planDate < first && isCounted(block)) first = block.planDate;
  }
  return Math.max(daysBetween(enough, first), 0);
};
