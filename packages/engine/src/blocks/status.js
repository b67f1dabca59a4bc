import { MAX_BLOCK_MINUTES } from "../records/limits.js";
import { HOUR, MINUTE } from "../time/dates.js";

export const MISSED_AFTER = 2 * HOUR;

export const endOf = ({ start, minutes }) => start + minutes * MINUTE;

export const awaitsOutcome = ({ status }) =>
  status === "planned" || status === "snoozed";

/** Rescheduled and deleted blocks count in no limit, score or receipt. */
export const isCounted = (block) =>
  !block.deletedAt && block.status !== "rescheduled";

/** Whether a block holds one of its day's places. */
export const isPlaced = (block) => isCounted(block) && !block.overLimit;

/** When an open block becomes missed. A started one may run for 12 hours. */
export const missedAt = (block) =>
  Math.max(
    endOf(block) + MISSED_AFTER,
    block.actualStart ? block.actualStart + MAX_BLOCK_MINUTES * MINUTE : 0,
  );

export const isOverdue = (block, now) =>
  awaitsOutcome(block) && isPlaced(block) && now >= missedAt(block);

/**
 * The status to show and to score. A phone derives "missed" from its own clock
 * and never stores it, so a wrong clock spreads nothing.
 */
export const statusAt = (block, now) =>
  isOverdue(block, now) ? "missed" : block.status;

export const isOpen = (block, now) =>
  awaitsOutcome(block) && isPlaced(block) && now < missedAt(block);

export const isRunning = (block, now) =>
  Boolean(block.actualStart) && isOpen(block, now);

export const doneMinutesOf = (block) =>
  block.status === "done" ? (block.actualMinutes ?? block.minutes) : 0;

/** Whether another block at the same time would clash with this one. */
export const takesTime = (block) =>
  isPlaced(block) && block.status !== "skipped";

/** When a done block really happened, if that was recorded; otherwise null. */
export const actualSpanOf = (block) => {
  if (block.status !== "done" || !(block.actualStart || block.actualMinutes))
    return null;
  const start = block.actualStart ?? block.start;
  return { start, end: start + doneMinutesOf(block) * MINUTE };
};
