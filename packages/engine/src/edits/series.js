import { isOpen } from "../blocks/status.js";
import { findById } from "../lists.js";
import { SERIES_RULE_FIELDS } from "../records/schemas.js";
import { editedByPerson } from "../records/versions.js";
import { realignOccurrences } from "../recurrence/occurrences.js";
import { rejoined, ruleOn } from "../recurrence/rules.js";
import { isWorkday } from "../schedule/workHours.js";
import { addDays, weekdayOf } from "../time/dates.js";
import { clockAt, todayOf } from "../time/zones.js";
import { deleteBlock, moveBlock } from "./planning.js";

const ruleFieldsOn = (task, date) => {
  const rule = ruleOn(task, date);
  return Object.fromEntries(
    SERIES_RULE_FIELDS.map((key) => [key, rule[key] ?? null]),
  );
};

/** The task with its rule changed from a date on. Dates before it keep theirs. */
export const changedFrom = (plan, task, from, patch) => {
  const today = todayOf(plan);
  const earlier = [
    ...(task.earlier ?? []).filter(({ until }) => until < from),
    { ...ruleFieldsOn(task, addDays(from, -1)), until: from },
  ].filter(({ until }) => until > today);
  return editedByPerson(
    task,
    { ...ruleFieldsOn(task, from), ...patch, earlier },
    plan.now,
  );
};

/** Moving to another date swaps the weekday, or restarts the count of days. */
const daysMoved = ({ recurrence }, from, to) => {
  if (recurrence.kind === "everyN") return { anchorDate: to };
  if (recurrence.kind !== "weekly") return {};
  const kept = recurrence.days.filter((day) => day !== weekdayOf(from));
  const days = [...new Set([...kept, weekdayOf(to)])].sort();
  return { recurrence: { kind: "weekly", days } };
};

/** "This and following": moves an occurrence and the rest of its series with it. */
export const moveFollowing = (plan, draft) => {
  const [moved] = moveBlock(plan, draft).blocks;
  const { occurrenceDate, planDate, start, minutes } = moved;
  const task = findById(plan.tasks, moved.taskId);
  const rule = ruleOn(task, occurrenceDate);
  const timeField =
    rule.dayOffStartTime && !isWorkday(plan.workSchedule, planDate)
      ? "dayOffStartTime"
      : "startTime";
  const timing = {
    [timeField]: clockAt(start, moved.timeZone),
    defaultMinutes: minutes,
  };
  if (planDate === occurrenceDate) {
    const untouched = moved.status === "planned" && !moved.actualStart;
    return {
      tasks: [changedFrom(plan, task, planDate, timing)],
      blocks: [untouched ? rejoined(moved) : moved],
    };
  }
  // The new rule starts after the moved block, or it would double that day.
  const patch = { ...timing, ...daysMoved(rule, occurrenceDate, planDate) };
  return {
    tasks: [changedFrom(plan, task, addDays(planDate, 1), patch)],
    blocks: [moved],
  };
};

/** "This and following": ends a series before one of its occurrences. */
export const deleteFollowing = (plan, { block }) => {
  const task = findById(plan.tasks, block.taskId);
  const dayBefore = addDays(block.occurrenceDate, -1);
  const endDate =
    task.endDate && task.endDate < dayBefore ? task.endDate : dayBefore;
  const following = plan.blocks.filter(
    (other) =>
      other.taskId === task.id &&
      other.occurrenceDate > block.occurrenceDate &&
      other.updatedAt > 0 &&
      isOpen(other, plan.now),
  );
  return {
    tasks: [editedByPerson(task, { endDate }, plan.now)],
    blocks: [block, ...following].flatMap(
      (each) => deleteBlock(plan, { block: each }).blocks,
    ),
  };
};

/** Moves untouched future occurrences to their clock time in the account's zone. */
export const retimeOccurrences = (plan) => ({
  blocks: realignOccurrences(plan, plan.user.timeZone),
});

export const hasOccurrencesToRetime = (plan) => {
  const blocks = plan.blocks.filter(
    ({ timeZone }) => timeZone && timeZone !== plan.user.timeZone,
  );
  return (
    blocks.length > 0 &&
    retimeOccurrences({ ...plan, blocks }).blocks.length > 0
  );
};
