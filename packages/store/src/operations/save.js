import { isLive, planOccurrences } from "@hourkept/engine";
import { selectPlan, selectToday } from "../selectors.js";
import { recordsEdited } from "../slices/events.js";
import { blocksSeen } from "../slices/progress.js";
import { cacheRecap, recapsTouchedBy } from "./recaps.js";

/** Stores changes and queues them, signed with the id that breaks a tie. */
export const saveRecords =
  (changes) =>
  (dispatch, getState, { writerId }) => {
    const signed = Object.entries(changes).map(([kind, records]) => [
      kind,
      records.map((record) => ({ ...record, writerId })),
    ]);
    const outdated = recapsTouchedBy(getState(), changes);
    dispatch(blocksSeen(changes.blocks ?? []));
    dispatch(recordsEdited(Object.fromEntries(signed)));
    for (const weekStart of outdated) dispatch(cacheRecap(weekStart));
  };

/** Brings recurring blocks in line with their series, and returns those it added. */
export const reconcileOccurrences = () => (dispatch, getState) => {
  const state = getState();
  const plan = selectPlan(state);
  const { wholeFrom } = state.progress;
  if (!plan.user || !wholeFrom || wholeFrom > selectToday(state)) return [];
  const { blocks } = planOccurrences(plan);
  if (blocks.length) dispatch(saveRecords({ blocks }));
  const wasLive = ({ id }) =>
    id in state.records.blocks && isLive(state.records.blocks[id]);
  return blocks.filter((block) => !wasLive(block));
};
