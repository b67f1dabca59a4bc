import { movedTo } from "../blocks/placement.js";
import { awaitsOutcome, endOf, isOpen, isRunning } from "../blocks/status.js";
import { earliestFirst, findById, indexedById } from "../lists.js";
import { MAX_BLOCK_MINUTES } from "../records/limits.js";
import { cleanLine } from "../records/text.js";
import { editedByPerson, isLive } from "../records/versions.js";
import { MINUTE } from "../time/dates.js";
import { daySpan, todayOf } from "../time/zones.js";
import { editBlock } from "./changes.js";

const wholeMinute = (instant) => instant - (instant % MINUTE);

/** A block that was started and stopped took the time between; others, the plan's. */
const actualsWhenDone = (block, now) => {
  if (!isRunning(block, now)) return {};
  const elapsed = Math.round((now - block.actualStart) / MINUTE);
  return { actualMinutes: Math.min(Math.max(elapsed, 1), MAX_BLOCK_MINUTES) };
};

/** A block that is no longer rescheduled takes back its successor, if still unused. */
const withdrawnSuccessors = (plan, block) => {
  const successor = findById(plan.blocks, block.rescheduledToId);
  return successor && isLive(successor) && awaitsOutcome(successor)
    ? [editedByPerson(successor, { deletedAt: plan.now }, plan.now)]
    : [];
};

/** Records or corrects what happened: done, skipped, missed or planned again. */
export const setOutcome = (plan, { blocks, status, reason = "" }) => ({
  blocks: blocks.flatMap((block) => [
    ...withdrawnSuccessors(plan, block),
    editBlock(plan, block, (current) => ({
      status,
      doneAt: status === "done" ? plan.now : null,
      settledAt: status === "missed" ? plan.now : null,
      skipReason: (status === "skipped" && cleanLine(reason)) || null,
      rescheduledToId: null,
      ...(status === "done"
        ? actualsWhenDone(current, plan.now)
        : { actualStart: null, actualMinutes: null }),
    })),
  ]),
});

export const startBlock = (plan, { block }) => ({
  blocks: [editBlock(plan, block, () => ({ actualStart: plan.now }))],
});

/** Marks a block done, with the start and length that it really had. */
export const recordActuals = (plan, { block, actualStart, actualMinutes }) => ({
  blocks: setOutcome(plan, { blocks: [block], status: "done" }).blocks.map(
    (changed) =>
      changed.id === block.id
        ? { ...changed, actualStart, actualMinutes }
        : changed,
  ),
});

const postponed = (plan, block, start) => ({
  ...movedTo(plan, block, { start, minutes: block.minutes }),
  originalStart: block.originalStart ?? block.start,
});

/** Shifts a block from the later of its start and now. */
export const snoozeBlock = (plan, { block, minutes }) => ({
  blocks: [
    editBlock(plan, block, (current) => ({
      ...postponed(
        plan,
        current,
        Math.max(current.start, wholeMinute(plan.now)) + minutes * MINUTE,
      ),
      status: "snoozed",
      snoozeCount: current.snoozeCount + 1,
      actualStart: null,
    })),
  ],
});

/** Today's open blocks that have not ended or been started, as `{movable, fixed}`. */
export const restOfToday = (plan) => {
  const { now, user } = plan;
  const tasks = indexedById(plan.tasks);
  const midnight = daySpan(todayOf(plan), user.timeZone).end;
  const rest = earliestFirst(
    plan.blocks.filter(
      (block) =>
        endOf(block) > now &&
        block.start < midnight &&
        isOpen(block, now) &&
        !block.actualStart,
    ),
  );
  const isFixed = (block) => tasks.get(block.taskId)?.fixed;
  return {
    movable: rest.filter((block) => !isFixed(block)),
    fixed: rest.filter(isFixed),
  };
};

export const pushRestOfToday = (plan, { minutes }) => ({
  blocks: restOfToday(plan).movable.map((block) =>
    editedByPerson(
      block,
      postponed(plan, block, block.start + minutes * MINUTE),
      plan.now,
    ),
  ),
});
