import { sortedBy } from "../lists.js";
import { addDays, datesBetween } from "../time/dates.js";
import { hourAt } from "../time/zones.js";
import { fits } from "./fit.js";
import { STRUGGLING_BELOW, mayCut, mayLeave } from "./loadGuards.js";
import { adherenceAround } from "./luck.js";
import { gainsEnough } from "./score.js";
import { mayMoveBlock, rankedTargets } from "./targets.js";
import { highestFirst, isAbove } from "./thresholds.js";

const SHORTEST_CUT_BLOCK = 15;
const LEAST_SHORTFALL = 0.1;

/** Within the next six days, to one that has room and does not hold the task yet. */
const toAnotherDay = (outlook, { block, current, currentTotal }, proposals) => {
  const { minutes, planDate, taskId } = block;
  const proposed = { ...current, removed: minutes };
  const dates = datesBetween(addDays(planDate, 1), addDays(planDate, 6)).filter(
    (date) => {
      const { planned, ceiling } = outlook.loadOn(date);
      return (
        !isAbove(planned + minutes, ceiling) &&
        !proposals.addsTo(date) &&
        !outlook.blocksOn(date).some((other) => other.taskId === taskId)
      );
    },
  );
  const [target] = sortedBy(
    dates.flatMap(
      (date) =>
        rankedTargets(outlook, proposed, date).find(
          ({ start, total }) =>
            gainsEnough(total, currentTotal) &&
            fits(outlook, block, { start, minutes }) &&
            proposals.isUnclaimed({ start, minutes }),
        ) ?? [],
    ),
    ({ total }) => highestFirst(total),
    ({ start }) => start,
  );
  return (
    target && {
      type: "moveDay",
      proposed: { ...proposed, hour: target.hour },
      slots: [{ start: target.start, minutes }],
    }
  );
};

/**
 * By the day's excess, if that leaves a block worth doing. A day that is out of
 * time gives up only what it must, or the half that a move needs to qualify.
 */
const shorter = (outlook, { block, current }) => {
  const { planned, ceiling, room, outOfTime } = current.load;
  const excess = planned - ceiling;
  const needed = outOfTime
    ? Math.max(planned - room, Math.min(excess, block.minutes) / 2)
    : excess;
  const removed = Math.ceil(needed / 5 - 1e-9) * 5;
  const minutes = block.minutes - removed;
  return (
    minutes >= SHORTEST_CUT_BLOCK && {
      type: "shorten",
      proposed: { ...current, removed },
      slots: [{ start: block.start, minutes }],
    }
  );
};

const dropped = (outlook, { block, current }) => ({
  type: "drop",
  proposed: { ...current, removed: block.minutes },
  slots: [],
});

/** An overloaded day's movable blocks, the long and unlikely ones first. */
const blocksAtRisk = (outlook, pattern, proposals) => {
  const { plan, history, tasks, blocksOn, loadOn, totalOf } = outlook;
  const cases = blocksOn(pattern.date)
    .filter(
      (block) =>
        mayMoveBlock(outlook, block) && !proposals.hasTask(block.taskId),
    )
    .map((block) => {
      const option = {
        task: tasks.get(block.taskId),
        hour: hourAt(block.start, plan.user.timeZone),
        minutes: block.minutes,
      };
      const current = { ...option, load: loadOn(pattern.date) };
      const shortfall =
        STRUGGLING_BELOW - adherenceAround(history, option.hour);
      const atRisk = block.minutes * Math.max(shortfall, LEAST_SHORTFALL);
      return {
        pattern,
        block,
        from: block,
        current,
        currentTotal: totalOf(current),
        atRisk,
      };
    });
  return sortedBy(
    cases,
    ({ atRisk }) => highestFirst(atRisk),
    ({ block }) => block.start,
    ({ block }) => block.id,
  );
};

const firstMove = (outlook, pattern, proposals) => {
  const cuts = mayCut(outlook, pattern);
  const troubles = blocksAtRisk(outlook, pattern, proposals).filter(
    ({ block }) => cuts || mayLeave(outlook, pattern, block),
  );
  const moves = cuts ? [toAnotherDay, shorter, dropped] : [toAnotherDay];
  for (const moveOf of moves) {
    for (const trouble of troubles) {
      const move = moveOf(outlook, trouble, proposals);
      if (move) return { ...trouble, ...move };
    }
  }
  return null;
};

/** Offers each overloaded day one move: another day, else shorten, else drop. */
export const proposeLoadMoves = (outlook, patterns, proposals) => {
  for (const pattern of patterns) {
    if (pattern.kind !== "overload" || proposals.isDismissed(pattern)) continue;
    const move = firstMove(outlook, pattern, proposals);
    if (move) proposals.add(move);
  }
};
