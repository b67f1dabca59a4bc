import { outcomesBetween, tallyOf } from "../advice/history.js";
import { sortedBy } from "../lists.js";
import { isAccepted } from "../advice/decisions.js";
import { isWorkday } from "../schedule/workHours.js";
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
    (each) => isAccepted(each) && each.date >= from,
  );
  if (!accepted.length) return [];
  const outcomes = outcomesBetween(plan, from, today);

  const isResultOf = (
    { move, taskId, targetBlockId, scope, date, decidedAt },
    block,
  ) => {
    if (move.type !== "moveTime") return block.planDate === date;
    const otherKindOfDay =
      isWorkday(plan.workSchedule, block.planDate) !==
      isWorkday(plan.workSchedule, date);
    return (
      block.taskId === taskId &&
      block.start >= decidedAt &&
      !(targetBlockId && scope === "series" && otherKindOfDay) &&
      hourAt(block.originalStart ?? block.start, zone) ===
        hourAt(move.to.start, zone)
    );
  };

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
