import { outcomesBetween, tallyOf } from "../advice/history.js";
import { sortedBy } from "../lists.js";
import { isLive } from "../records/versions.js";
import { addDays } from "../time/dates.js";
import { hourAt, todayOf } from "../time/zones.js";

/** An accepted move shows its own receipt for this many days. */
export const RESULT_DAYS = 42;

/**
 * "Did it work?": each recently accepted move as `{recommendation, since}`, newest
 * first. A time move counts its task's blocks planned in the new hour; a move
 * that lightened a day counts that day's blocks.
 */
export const moveResults = (plan) => {
  const zone = plan.user.timeZone;
  const today = todayOf(plan);
  const from = addDays(today, -RESULT_DAYS);
  const accepted = plan.recommendations.filter(
    (each) => each.state === "accepted" && each.date >= from && isLive(each),
  );
  if (!accepted.length) return [];
  const outcomes = outcomesBetween(plan, from, today);

  const isResultOf = ({ move, taskId, date, decidedAt }, block) =>
    move.type === "moveTime"
      ? block.taskId === taskId &&
        block.start >= decidedAt &&
        hourAt(block.originalStart ?? block.start, zone) ===
          hourAt(move.to.start, zone)
      : block.planDate === date;

  return sortedBy(
    accepted,
    (each) => -each.decidedAt,
    (each) => each.id,
  ).map((recommendation) => ({
    recommendation,
    since: tallyOf(
      outcomes.filter(({ block }) => isResultOf(recommendation, block)),
    ),
  }));
};
