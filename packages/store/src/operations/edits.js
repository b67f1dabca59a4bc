import { edits, refusalOf, undoStepsFor } from "@hourkept/engine";
import { selectPlan } from "../selectors.js";
import { deviceChanged } from "../slices/device.js";
import { reconcileOccurrences, saveRecords } from "./save.js";
import { askForReminders } from "./reminders.js";

const operationFor =
  (edit) =>
  (input) =>
  (dispatch, getState, { now }) => {
    dispatch(deviceChanged({ now: now() }));
    const { records, preferences } = getState();
    const plan = selectPlan(getState());
    const changes = edit(plan, input);
    const refusal = refusalOf(plan, changes);
    if (refusal) return { saved: false, ...refusal };

    dispatch(saveRecords(changes));
    const generated = dispatch(reconcileOccurrences());
    const addsBlocks =
      generated.length || changes.blocks?.some(({ id }) => !records.blocks[id]);
    if (addsBlocks && !preferences.askedForReminders)
      dispatch(askForReminders());
    return {
      saved: true,
      changes,
      undo: { steps: undoStepsFor(plan, changes), generated },
    };
  };

/**
 * One thunk for each of the engine's edits. Each returns `{saved, changes, undo}`,
 * where `undo` is the input for `operations.undo`, or else `{errors}` or `{fullDate}`.
 */
export const operations = Object.fromEntries(
  Object.entries(edits).map(([name, edit]) => [name, operationFor(edit)]),
);
