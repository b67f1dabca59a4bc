import { movedTo, newBlock } from "../blocks/placement.js";
import { endOf } from "../blocks/status.js";
import { findById } from "../lists.js";
import { derivedId } from "../records/ids.js";
import { editedByPerson } from "../records/versions.js";
import { taskTitled } from "../tasks/library.js";
import { addDays } from "../time/dates.js";
import { clockAt, dateAt, instantAt, todayOf } from "../time/zones.js";
import { editBlock } from "./changes.js";
import { saveTask } from "./tasks.js";

/** The task that a draft names: the one picked, its namesake, or a new one. */
const taskFor = (plan, { id, taskId, title, minutes }) => {
  const knownId = taskId ?? taskTitled(plan.tasks, title)?.id;
  if (knownId) return { taskId: knownId, tasks: [] };
  const { tasks } = saveTask(plan, {
    id: derivedId("task", id),
    title,
    defaultMinutes: minutes,
  });
  return { taskId: tasks[0].id, tasks };
};

/** Adds a block from `{id, taskId or title, start, minutes}`; `done` logs past work. */
export const addBlock = (plan, draft) => {
  const { id, start, minutes, done } = draft;
  const { taskId, tasks } = taskFor(plan, draft);
  const block = newBlock(plan, { id, taskId, start, minutes });
  const outcome = done ? { status: "done", doneAt: plan.now } : {};
  return { tasks, blocks: [editedByPerson(block, outcome, plan.now)] };
};

export const deleteBlock = (plan, { block }) => ({
  blocks: [editBlock(plan, block, () => ({ deletedAt: plan.now }))],
});

/** Changes a block's time in place. A missed one moved ahead is open again. */
export const moveBlock = (plan, { block, start, minutes }) => ({
  blocks: [
    editBlock(plan, block, (current) => {
      const placement = movedTo(plan, current, { start, minutes });
      if (start === current.start) return placement;
      const reopens =
        current.status === "missed" && endOf(placement) > plan.now;
      return {
        ...placement,
        originalStart: null,
        ...(reopens && {
          status: "planned",
          settledAt: null,
          actualStart: null,
        }),
      };
    }),
  ],
});

/** Saves the Block Editor's draft over `draft.block`; `draft.id` is a spare id. */
export const reviseBlock = (plan, draft) => {
  const { taskId, tasks } = taskFor(plan, draft);
  const [moved] = moveBlock(plan, draft).blocks;
  if (taskId === moved.taskId || !moved.occurrenceDate) {
    return { tasks, blocks: [{ ...moved, taskId }] };
  }
  // An occurrence's id names its task, so another task needs another record.
  const replacement = {
    id: draft.id,
    taskId,
    origin: "manual",
    occurrenceDate: null,
  };
  return {
    tasks,
    blocks: [...deleteBlock(plan, draft).blocks, { ...moved, ...replacement }],
  };
};

/** The first derived id that no live block holds, with any deleted holder's version. */
const successorOf = (plan, block, attempt = 0) => {
  const id = derivedId("successor", block.id, attempt);
  const holder = findById(plan.blocks, id);
  return holder && !holder.deletedAt
    ? successorOf(plan, block, attempt + 1)
    : { id, updatedAt: holder?.updatedAt };
};

/** Closes a block as rescheduled, and links it to a new planned one. */
export const rescheduleBlock = (plan, { block, start, minutes }) => {
  const successor = editedByPerson(
    successorOf(plan, block),
    newBlock(plan, {
      taskId: block.taskId,
      start,
      minutes,
      rescheduledFromId: block.id,
    }),
    plan.now,
  );
  const closed = editBlock(plan, block, () => ({
    status: "rescheduled",
    rescheduledToId: successor.id,
    doneAt: null,
    skipReason: null,
    actualStart: null,
    actualMinutes: null,
  }));
  return { blocks: [closed, successor] };
};

/** Tomorrow, or for a block that is further ahead, the day after its own. */
export const nextDayFor = (plan, block) => {
  const date = dateAt(block.start, plan.user.timeZone);
  const today = todayOf(plan);
  return addDays(date > today ? date : today, 1);
};

export const moveToNextDay = (plan, { block }) => {
  const zone = plan.user.timeZone;
  const clock = clockAt(block.originalStart ?? block.start, zone);
  const start = instantAt(nextDayFor(plan, block), clock, zone);
  return rescheduleBlock(plan, { block, start, minutes: block.minutes });
};
