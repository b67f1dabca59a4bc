import { blocksSince } from "../blocks/between.js";
import { newBlock, placementOf } from "../blocks/placement.js";
import { awaitsOutcome, endOf, isCounted } from "../blocks/status.js";
import {
  earliestFirst,
  groupedBy,
  indexedById,
  memoized,
  sortedBy,
  upserted,
} from "../lists.js";
import { derivedId } from "../records/ids.js";
import { FREE_BLOCKS_PER_DAY } from "../records/limits.js";
import { editedByApp, isLive } from "../records/versions.js";
import { DAY, addDays, datesBetween } from "../time/dates.js";
import { clockAt, instantAt, todayOf } from "../time/zones.js";
import { firstFreeTime } from "./firstFreeTime.js";
import {
  HORIZON_DAYS,
  followsSeries,
  isActive,
  occursOn,
  repeats,
  ruleOn,
  startTimeOn,
} from "./rules.js";

const lastStoredDate = (plan) => addDays(todayOf(plan), HORIZON_DAYS);

/**
 * The plan without its blocks from well before `date`. One of those may be an
 * occurrence that was moved into the past, which `isInThePast` looks for on demand.
 */
const fromDate = (plan, date) => {
  const earliest = Date.parse(date) - DAY;
  let moved = null;
  const isInThePast = (taskId, occurrenceDate) => {
    moved ??= plan.blocks.filter(
      (block) => block.start < earliest && (block.occurrenceDate ?? "") >= date,
    );
    return moved.some(
      (block) =>
        block.taskId === taskId &&
        block.occurrenceDate === occurrenceDate &&
        !followsSeries(block),
    );
  };
  return { ...plan, blocks: blocksSince(plan.blocks, earliest), isInThePast };
};

/** Whether the app may still rewrite or remove an occurrence. */
export const isUntouchedFuture = (block, now) =>
  followsSeries(block) &&
  isLive(block) &&
  awaitsOutcome(block) &&
  endOf(block) > now;

/** The write that brings an untouched occurrence in line with its series, if any. */
const realigned = (plan, task, block, zone) => {
  const { now, user } = plan;
  const date = block.occurrenceDate;
  if (!isActive(task) || !occursOn(plan, task, date)) {
    return [editedByApp(block, { deletedAt: now }, now)];
  }
  const ownZone = block.timeZone ?? user.timeZone;
  const clock = startTimeOn(plan, task, date) ?? clockAt(block.start, ownZone);
  const slot = {
    start: instantAt(date, clock, zone ?? ownZone),
    minutes: ruleOn(task, date).defaultMinutes,
  };
  const inLine =
    slot.start === block.start &&
    slot.minutes === block.minutes &&
    (zone ?? ownZone) === ownZone;
  // Moving it to a time that has passed would make a miss out of nothing.
  if (inLine || endOf(slot) <= now) return [];
  return [editedByApp(block, placementOf(slot, zone ?? ownZone), now)];
};

/**
 * The writes that bring untouched future occurrences in line with their series,
 * each in its own zone unless `zone` is given. One whose task has not arrived
 * yet is left alone.
 */
export const realignOccurrences = (plan, zone) => {
  const tasks = indexedById(plan.tasks);
  const untouched = plan.blocks.filter(
    (block) => isUntouchedFuture(block, plan.now) && tasks.has(block.taskId),
  );
  const changed = untouched.flatMap((block) =>
    realigned(plan, tasks.get(block.taskId), block, zone),
  );
  return earliestFirst(changed);
};

/** The occurrences that `dates` lack, oldest task first, and those with no room. */
const missingOccurrences = (plan, dates) => {
  const { now, user } = plan;
  const series = sortedBy(
    plan.tasks.filter((task) => repeats(task) && isActive(task)),
    (task) => task.createdAt,
    (task) => task.id,
  );
  const counted = groupedBy(
    plan.blocks.filter(isCounted),
    (block) => block.planDate,
  );
  const occurrences = groupedBy(
    plan.blocks,
    (block) =>
      block.occurrenceDate ?? (block.origin === "recurrence" && block.planDate),
  );
  const blocks = [];
  const notPlaced = [];

  const timeTakenBy = memoized((task) => {
    const [latest] = sortedBy(
      plan.blocks.filter(
        (block) => block.taskId === task.id && followsSeries(block),
      ),
      (block) => -block.start,
    );
    return latest
      ? clockAt(latest.start, latest.timeZone ?? user.timeZone)
      : firstFreeTime({ ...plan, blocks: [...plan.blocks, ...blocks] }, task);
  });

  const days = dates.map((date) => ({
    date,
    taken: counted.get(date)?.length ?? 0,
    stored: new Map(
      occurrences.get(date)?.map((block) => [block.taskId, block]),
    ),
  }));
  for (const task of series) {
    for (const day of days) {
      const { date } = day;
      const stored = day.stored.get(task.id);
      const mayCreate = !stored || (stored.deletedAt && followsSeries(stored));
      if (!mayCreate || !occursOn(plan, task, date)) continue;
      const clock = startTimeOn(plan, task, date) ?? timeTakenBy(task);
      const occurrence = {
        taskId: task.id,
        start: instantAt(date, clock, user.timeZone),
        minutes: ruleOn(task, date).defaultMinutes,
      };
      if (endOf(occurrence) <= now || plan.isInThePast(task.id, date)) continue;
      if (!plan.plus && day.taken >= FREE_BLOCKS_PER_DAY) {
        notPlaced.push({ ...occurrence, date });
        continue;
      }
      day.taken += 1;
      const block = occurrenceBlock(plan, { ...occurrence, date });
      const { overLimit, ...previous } = stored ?? {};
      blocks.push(editedByApp(previous, block, now));
    }
  }
  return { blocks, notPlaced };
};

const occurrenceBlock = (plan, { taskId, date, start, minutes }) =>
  newBlock(plan, {
    id: derivedId("occurrence", taskId, date),
    taskId,
    start,
    minutes,
    origin: "recurrence",
    occurrenceDate: date,
  });

/**
 * The recurring blocks to create, rewrite or mark deleted, and the occurrences
 * that a full free day has no room for.
 */
export const planOccurrences = (wholePlan) => {
  const today = todayOf(wholePlan);
  // A block's own zone can be more than a day behind the account's.
  const plan = fromDate(wholePlan, addDays(today, -2));
  const rewritten = realignOccurrences(plan);
  const { blocks, notPlaced } = missingOccurrences(
    { ...plan, blocks: upserted(plan.blocks, rewritten) },
    datesBetween(today, lastStoredDate(plan)),
  );
  return { blocks: [...rewritten, ...blocks], notPlaced };
};

/** A far date's occurrences, which are shown but not stored until touched. */
export const occurrencesBeyondHorizon = (plan, date) =>
  date > lastStoredDate(plan)
    ? missingOccurrences(fromDate(plan, date), [date]).blocks
    : [];

/** What a full free day has no room for: flagged blocks, then unsaved occurrences. */
export const notPlacedOn = (plan, date) => {
  const flagged = plan.blocks.filter(
    (block) =>
      block.overLimit &&
      block.planDate === date &&
      awaitsOutcome(block) &&
      isLive(block),
  );
  const waiting = plan.plus
    ? []
    : missingOccurrences(fromDate(plan, date), [date]).notPlaced;
  return [
    ...flagged,
    ...waiting.map((occurrence) => occurrenceBlock(plan, occurrence)),
  ];
};
