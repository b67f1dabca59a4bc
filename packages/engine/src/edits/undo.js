import { dequal } from "dequal/lite";
import { findById } from "../lists.js";
import { editedByApp, editedByPerson } from "../records/versions.js";
import { isUntouchedFuture } from "../recurrence/occurrences.js";
import { followsSeries, rejoined } from "../recurrence/rules.js";

const PLACEMENT = ["start", "minutes", "endAt", "planDate", "timeZone"];

const recordIn = (plan, kind, id) => {
  if (kind === "users") return plan.user;
  return kind === "schedules" ? plan.workSchedule : findById(plan[kind], id);
};

/** The earlier values of the fields that an edit changed. A placement is one field. */
const reverting = (before, after) => {
  const changed = Object.keys(after).filter(
    (key) => !dequal(before[key], after[key]),
  );
  const moved = changed.some((key) => key === "start" || key === "minutes");
  return Object.fromEntries(
    [...changed, ...(moved ? PLACEMENT : [])].map((key) => [
      key,
      before[key] ?? null,
    ]),
  );
};

/** What undoing an edit needs: each record that the person changed, before and after. */
export const undoStepsFor = (plan, changes) =>
  Object.entries(changes).flatMap(([kind, records]) =>
    records
      .map((after) => ({ kind, before: recordIn(plan, kind, after.id), after }))
      .filter(
        ({ before, after }) => after.updatedAt !== (before?.updatedAt ?? 0),
      ),
  );

/**
 * Undo is a new edit, so it holds after the change has synced. It puts back only
 * the fields that were changed, and an untouched occurrence becomes one again.
 * Occurrences that were `generated` into the room that the edit made give it back.
 */
export const undo = (plan, { steps, generated = [] }) => {
  const displaced = generated
    .map(({ id }) => findById(plan.blocks, id))
    .filter((block) => isUntouchedFuture(block, plan.now))
    .map((block) => editedByApp(block, { deletedAt: plan.now }, plan.now));
  const changes = { tasks: [], blocks: displaced };
  for (const { kind, before, after } of [...steps].reverse()) {
    const current = recordIn(plan, kind, after.id) ?? after;
    const patch = before ? reverting(before, after) : { deletedAt: plan.now };
    const undone = editedByPerson(current, patch, plan.now);
    const followed = before ? followsSeries(before) : after.occurrenceDate;
    const editedSince = current.updatedAt !== after.updatedAt;
    (changes[kind] ??= []).push(
      followed && !editedSince ? rejoined(undone) : undone,
    );
  }
  return changes;
};
