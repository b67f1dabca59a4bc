import {
  isLive,
  isNewer,
  planOccurrences,
  recapRange,
  weeklyRecap,
  editedByApp,
} from "@hourkept/engine";
import { dequal } from "dequal/lite";
import { DATE_FIELDS, firstKeptMonth, keptMonthOf } from "../months.js";
import {
  selectMonthStatus,
  selectNow,
  selectPlan,
  selectRangeStatus,
  selectToday,
} from "../selectors.js";
import {
  recapsDropped,
  recordsAdopted,
  recordsEdited,
} from "../slices/events.js";
import { firstDateFound } from "../slices/progress.js";
import { queueKey, recordsSettled } from "../slices/queue.js";

// The two ways in for a record: edited on this phone, or received from the server.

export const noteFirstDate = (blocks) => (dispatch, getState) => {
  const known = getState().progress.firstDate;
  const [first] = blocks
    .filter(isLive)
    .map((block) => block.planDate)
    .sort();
  if (first && (!known || first < known)) dispatch(firstDateFound(first));
};

/** The cached weeks whose recap these records could change. */
const recapsTouchedBy = ({ records }, { users, schedules, blocks = [] }) => {
  const weeks = Object.keys(records.recaps);
  if (users?.length || schedules?.length) return weeks;
  const dates = blocks.flatMap(({ id, planDate }) => [
    planDate,
    records.blocks[id]?.planDate,
  ]);
  return weeks.filter((weekStart) => {
    const { from, to } = recapRange(weekStart);
    return dates.some((date) => date >= from && date <= to);
  });
};

/** Stores changes and queues them, signed with the id that breaks a tie. */
export const saveRecords =
  (changes) =>
  (dispatch, getState, { writerId }) => {
    const signed = Object.entries(changes).map(([kind, records]) => [
      kind,
      records.map((record) => ({ ...record, writerId })),
    ]);
    const outdated = recapsTouchedBy(getState(), changes);
    dispatch(noteFirstDate(changes.blocks ?? []));
    dispatch(recordsEdited(Object.fromEntries(signed)));
    for (const weekStart of outdated) dispatch(cacheRecap(weekStart));
  };

/** Caches a finished week's recap, or drops it if its blocks are not all here. */
export const cacheRecap = (weekStart) => (dispatch, getState) => {
  const state = getState();
  const { from, to } = recapRange(weekStart);
  if (
    to >= selectToday(state) ||
    selectRangeStatus(state, from, to) !== "whole"
  ) {
    dispatch(recapsDropped([weekStart]));
    return;
  }
  const cached = state.records.recaps[weekStart];
  const recap = weeklyRecap(selectPlan(state), weekStart);
  if (cached ? dequal(cached, { ...cached, ...recap }) : !recap.plannedMin)
    return;
  const recaps = [
    editedByApp(cached ?? { id: weekStart }, recap, selectNow(state)),
  ];
  dispatch(saveRecords({ recaps }));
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

const isWanted = (state, kind, record) => {
  if (!DATE_FIELDS[kind]) return true;
  const month = record[DATE_FIELDS[kind]].slice(0, 7);
  return (
    keptMonthOf(kind, record) >= firstKeptMonth(selectNow(state)) ||
    Boolean(selectMonthStatus(state, month))
  );
};

/** What to keep of a record that the server sent, or null to leave ours as it is. */
const merged = (state, kind, theirs) => {
  const ours = state.records[kind][theirs.id];
  if (!ours) return isWanted(state, kind, theirs) ? theirs : null;
  if (kind === "entitlements") return dequal(ours, theirs) ? null : theirs;
  if (isNewer(theirs, ours)) return theirs;
  // `overLimit` is the server's whichever version wins, but it speaks of one day.
  const overLimit =
    Boolean(theirs.overLimit) && theirs.planDate === ours.planDate;
  return overLimit === Boolean(ours.overLimit) ? null : { ...ours, overLimit };
};

/** Takes in the server's records where they are newer, and returns those taken. */
export const receiveRecords = (kind, records) => (dispatch, getState) => {
  const state = getState();
  const adopted = records.flatMap(
    (record) => merged(state, kind, record) ?? [],
  );
  const settled = records
    .filter((record) => state.queue[queueKey(kind, record.id)])
    .filter((record) => !isNewer(state.records[kind][record.id], record))
    .map(({ id }) => queueKey(kind, id));
  // A block from a month that the phone does not keep still outdates that month's recaps.
  const unknown = records.filter(({ id }) => !state.records[kind][id]);
  const outdated = recapsTouchedBy(state, { [kind]: [...adopted, ...unknown] });
  if (kind === "blocks") dispatch(noteFirstDate(records));
  if (adopted.length) dispatch(recordsAdopted({ [kind]: adopted }));
  if (settled.length) dispatch(recordsSettled(settled));
  for (const weekStart of outdated) dispatch(cacheRecap(weekStart));
  return adopted;
};
