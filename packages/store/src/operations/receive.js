import { isNewer, monthOf } from "@hourkept/engine";
import { dequal } from "dequal/lite";
import { DATE_FIELDS, firstKeptMonth, keptMonthOf } from "../months.js";
import { selectMonthStatus, selectNow } from "../selectors.js";
import { recordsAdopted } from "../slices/events.js";
import { blocksSeen } from "../slices/progress.js";
import { queueKey, recordsSettled } from "../slices/queue.js";
import { cacheRecap, recapsTouchedBy } from "./recaps.js";

const isWanted = (state, kind, record) => {
  if (!DATE_FIELDS[kind]) return true;
  const month = monthOf(record[DATE_FIELDS[kind]]);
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
  if (kind === "blocks") dispatch(blocksSeen(records));
  if (adopted.length) dispatch(recordsAdopted({ [kind]: adopted }));
  if (settled.length) dispatch(recordsSettled(settled));
  for (const weekStart of outdated) dispatch(cacheRecap(weekStart));
  return adopted;
};
