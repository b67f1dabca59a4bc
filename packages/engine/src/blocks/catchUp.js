import { earliestFirst, groupedBy } from "../lists.js";
import { isAway, joinedRanges } from "../schedule/away.js";
import { DAY, datesBetween } from "../time/dates.js";
import { todayOf } from "../time/zones.js";
import { isCounted, missedAt, statusAt } from "./status.js";

const LONGEST_CATCH_UP = 28 * DAY;
const OFFERED_FOR = 2 * DAY;

/**
 * The blocks that became missed after `since` and by `until` without a word
 * from the person, as `{date, blocks}` for each day.
 */
export const daysToCatchUp = ({ now, user, blocks }, { since, until }) => {
  // Someone who has used the app for days since a miss has let it stand.
  const from = blocks.reduce(
    (latest, { doneAt }) =>
      doneAt < until - OFFERED_FOR ? Math.max(latest, doneAt) : latest,
    Math.max(since, now - LONGEST_CATCH_UP),
  );
  const unsettled = blocks.filter(
    (block) =>
      missedAt(block) > from &&
      missedAt(block) <= until &&
      block.updatedAt < until &&
      statusAt(block, now) === "missed" &&
      isCounted(block) &&
      !block.settledAt &&
      !isAway(user, block.planDate),
  );
  const inOrder = earliestFirst(unsettled);
  return [...groupedBy(inOrder, (block) => block.planDate)].map(
    ([date, missed]) => ({ date, blocks: missed }),
  );
};

/** What "I was away" would cover: the past days of a catch-up with nothing done on them. */
export const rangesAway = (plan, days) => {
  const today = todayOf(plan);
  const lived = new Set(
    plan.blocks
      .filter((block) => block.status === "done" && isCounted(block))
      .map((block) => block.planDate),
  );
  const dates = days.length ? datesBetween(days[0].date, days.at(-1).date) : [];
  return joinedRanges(
    dates
      .filter((date) => date < today && !lived.has(date))
      .map((date) => ({ from: date, to: date })),
  );
};
