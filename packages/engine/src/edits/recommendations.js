import { fits, followersOf } from "../advice/fit.js";
import { outlookOf } from "../advice/outlook.js";
import { mayMoveBlock, mayMoveTask } from "../advice/targets.js";
import { findById, upserted } from "../lists.js";
import { editedByPerson } from "../records/versions.js";
import { realignOccurrences } from "../recurrence/occurrences.js";
import {
  followsSeries,
  isInSeries,
  nextDates,
  ruleOn,
} from "../recurrence/rules.js";
import { isWorkday } from "../schedule/workHours.js";
import { clockAt } from "../time/zones.js";
import { deleteBlock, moveBlock } from "./planning.js";
import { changedFrom } from "./series.js";

const decided = (plan, { patternId, blockIds, ...recommendation }, decision) =>
  editedByPerson(
    findById(plan.recommendations ?? [], recommendation.id) ?? {},
    { ...recommendation, ...decision, decidedAt: plan.now, deletedAt: null },
    plan.now,
  );

/** Whether accepting changes a series, so that "Just this once" is another choice. */
export const movesSeries = (plan, { move, taskId, targetBlockId }) =>
  move.type === "moveTime" &&
  isInSeries(
    findById(plan.blocks, targetBlockId),
    findById(plan.tasks, taskId),
  );

const stillHolds = (
  outlook,
  { move, taskId, targetBlockId },
  block,
  wholeSeries,
) => {
  if (!targetBlockId) {
    return (
      mayMoveTask(outlook.tasks.get(taskId)) && fits(outlook, null, move.to)
    );
  }
  const unchanged =
    block?.start === move.from.start && block.minutes === move.from.minutes;
  if (!unchanged || !mayMoveBlock(outlook, block)) return false;
  if (move.type === "shorten" || move.type === "drop") return true;
  return fits(
    outlook,
    block,
    move.to,
    wholeSeries ? followersOf(outlook, block) : [],
  );
};

/** Workdays and days off keep separate times, unless the series has only one kind. */
const timesWith = (plan, task, block, clock) => {
  const date = block.planDate;
  const workday = isWorkday(plan.workSchedule, date);
  const hasBothKinds = nextDates(plan, task, 14).some(
    (other) => isWorkday(plan.workSchedule, other) !== workday,
  );
  if (!hasBothKinds) return { startTime: clock, dayOffStartTime: null };
  const rule = ruleOn(task, date);
  const startTime = rule.startTime ?? clockAt(block.start, plan.user.timeZone);
  return workday
    ? { startTime: clock, dayOffStartTime: rule.dayOffStartTime ?? startTime }
    : { startTime, dayOffStartTime: clock };
};

const onlyThisBlock = (plan, block, to) =>
  to
    ? moveBlock(plan, { block, ...to }).blocks.map((moved) => ({
        ...moved,
        origin: "recommendation",
      }))
    : deleteBlock(plan, { block }).blocks;

const wholeSeriesMoved = (plan, task, block, to) => {
  const zone = plan.user.timeZone;
  const times = timesWith(plan, task, block, clockAt(to.start, zone));
  const tasks = [changedFrom(plan, task, block.planDate, times)];
  const movesWithSeries =
    followsSeries(block) && (block.timeZone ?? zone) === zone;
  return {
    tasks,
    blocks: upserted(
      realignOccurrences({ ...plan, tasks }),
      movesWithSeries ? [] : onlyThisBlock(plan, block, to),
    ),
  };
};

/**
 * The records that accepting changes. A move that no longer fits changes no task
 * or block, and comes back expired.
 */
export const acceptRecommendation = (
  wholePlan,
  recommendation,
  { once = false } = {},
) => {
  const outlook = outlookOf(wholePlan);
  const { plan } = outlook;
  const { move, taskId, targetBlockId } = recommendation;
  const task = outlook.tasks.get(taskId);
  const block = findById(plan.blocks, targetBlockId);
  const wholeSeries = !once && movesSeries(plan, recommendation);
  if (!stillHolds(outlook, recommendation, block, wholeSeries)) {
    return {
      tasks: [],
      blocks: [],
      recommendations: [{ ...recommendation, state: "expired" }],
    };
  }

  const scope = wholeSeries || !block ? "series" : "once";
  const recommendations = [
    decided(plan, recommendation, { state: "accepted", scope }),
  ];
  if (wholeSeries)
    return { ...wholeSeriesMoved(plan, task, block, move.to), recommendations };
  if (block)
    return {
      tasks: [],
      blocks: onlyThisBlock(plan, block, move.to),
      recommendations,
    };
  const times = {
    startTime: clockAt(move.to.start, plan.user.timeZone),
    dayOffStartTime: null,
  };
  return {
    tasks: [changedFrom(plan, task, outlook.today, times)],
    blocks: [],
    recommendations,
  };
};

const withChanges = (records, changes) => ({
  ...records,
  tasks: upserted(records.tasks, changes.tasks),
  blocks: upserted(records.blocks, changes.blocks),
  recommendations: upserted(records.recommendations, changes.recommendations),
});

/** Accepts several moves as one edit, or none of them if one has expired. */
export const acceptMoves = (plan, { recommendations, once }) => {
  let changes = { tasks: [], blocks: [], recommendations: [] };
  for (const recommendation of recommendations) {
    const step = acceptRecommendation(
      withChanges(plan, changes),
      recommendation,
      { once },
    );
    if (step.recommendations[0].state === "expired") {
      return {
        errors: { move: "Your plan has changed, so that move no longer fits." },
      };
    }
    changes = withChanges(changes, step);
  }
  return changes;
};

export const dismissMove = (plan, { recommendation }) => ({
  recommendations: [decided(plan, recommendation, { state: "dismissed" })],
});
