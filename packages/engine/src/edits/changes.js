import { dateOverLimit } from "../blocks/limit.js";
import { findById } from "../lists.js";
import { recordErrors } from "../records/schemas.js";
import { editedByPerson } from "../records/versions.js";

// An edit is a pure function from a plan to `changes`: the records to write, in
// lists by kind. It returns `{errors}` for input that makes no record.

/** A person's edit to the stored copy of a block, or to one not stored yet. */
export const editBlock = (plan, block, patchOf) => {
  const stored = findById(plan.blocks, block.id);
  const current =
    stored && !stored.deletedAt
      ? stored
      : { ...block, updatedAt: stored?.updatedAt };
  return editedByPerson(current, patchOf(current), plan.now);
};

/** Why changes cannot be saved: `{errors}` by field, `{fullDate}`, or null. */
export const refusalOf = (plan, changes) => {
  if (changes.errors) return { errors: changes.errors };
  const faults = Object.entries(changes)
    .flatMap(([kind, records]) =>
      records.map((record) => recordErrors(kind, record)),
    )
    .filter(Boolean);
  if (faults.length) return { errors: Object.assign({}, ...faults) };
  const fullDate = dateOverLimit(plan, changes.blocks ?? []);
  return fullDate ? { fullDate } : null;
};
