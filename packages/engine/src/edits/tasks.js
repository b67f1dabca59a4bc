import { dequal } from "dequal/lite";
import { findById } from "../lists.js";
import { SERIES_RULE_FIELDS, recordErrors } from "../records/schemas.js";
import { cleanLine, cleanParagraphs } from "../records/text.js";
import { editedByPerson, isLive } from "../records/versions.js";
import { firstFreeTime } from "../recurrence/firstFreeTime.js";
import { repeats } from "../recurrence/rules.js";
import { todayOf } from "../time/zones.js";

export const NEW_TASK = {
  title: "",
  defaultMinutes: 30,
  preferredPart: "any",
  recurrence: { kind: "none" },
  notes: null,
  archived: false,
  fixed: false,
  startTime: null,
  dayOffStartTime: null,
  anchorDate: null,
  endDate: null,
};

const withoutTask = (plan, { id }) => ({
  ...plan,
  blocks: plan.blocks.filter((block) => block.taskId !== id),
});

/** Creates a task, or changes the fields of one that `draft` holds. */
export const saveTask = (plan, draft) => {
  const { now, user } = plan;
  const stored = findById(plan.tasks, draft.id) ?? {
    ...NEW_TASK,
    userId: user.id,
    createdAt: now,
  };
  const task = editedByPerson(stored, { ...draft, deletedAt: null }, now);
  task.title = cleanLine(task.title);
  task.notes = cleanParagraphs(task.notes ?? "") || null;
  if (SERIES_RULE_FIELDS.some((key) => !dequal(task[key], stored[key]))) {
    task.earlier = null;
  }
  if (!repeats(task)) return { tasks: [task] };

  if (!repeats(stored)) task.anchorDate ??= todayOf(plan);
  const datesChanged = "endDate" in draft || "anchorDate" in draft;
  const errors =
    datesChanged && task.endDate && task.endDate < task.anchorDate
      ? { endDate: "The last day can't be before the first." }
      : recordErrors("tasks", task);
  if (errors) return { errors };
  task.startTime ??= firstFreeTime(withoutTask(plan, task), task);
  return { tasks: [task] };
};

// Occurrences are left to the series, so that they come back if the task does.
const withoutComingBlocks = ({ now, blocks }, taskId) =>
  blocks
    .filter(
      (block) =>
        block.taskId === taskId &&
        !block.occurrenceDate &&
        !block.actualStart &&
        block.status === "planned" &&
        block.start > now &&
        isLive(block),
    )
    .map((block) => editedByPerson(block, { deletedAt: now }, now));

export const archiveTask = (plan, draft) => ({
  ...saveTask(plan, { ...draft, archived: true }),
  blocks: withoutComingBlocks(plan, draft.id),
});

/** A deleted task keeps its title, which its past blocks still show. */
export const deleteTask = (plan, { id }) => ({
  tasks: [
    editedByPerson(findById(plan.tasks, id), { deletedAt: plan.now }, plan.now),
  ],
  blocks: withoutComingBlocks(plan, id),
});
