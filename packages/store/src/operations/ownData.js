import { chunksOf, indexedById, isNewer } from "@hourkept/engine";
import {
  selectAccount,
  selectLive,
  selectUnkeptFirstDate,
} from "../selectors.js";
import { BATCH_SIZE, sendBatch } from "../sync/sendBatch.js";
import { failure, withTimeout } from "../timing.js";
import { receiveRecords } from "./receive.js";
import { reconcileOccurrences } from "./save.js";

const BATCHES_AT_ONCE = 10;
const STEP_TIMEOUT = 60_000;

// Loaded on first use, since it brings a CSV library.
const portable = () => import("@hourkept/engine/portable");

const remoteFor = async (state, backend) => {
  if (!selectLive(state)) throw failure("offline");
  return (await backend()).recordsOf(selectAccount(state).uid);
};

/** Every record of the account: the server's, and ours where they are newer. */
const wholeAccount =
  (onProgress, { mayBeLocal }) =>
  async (dispatch, getState, { backend }) => {
    const state = getState();
    const isAllHere = state.progress.wholeFrom && !selectUnkeptFirstDate(state);
    const remote =
      mayBeLocal && isAllHere ? null : await remoteFor(state, backend);
    const account = {};
    let done = 0;
    for (const kind of (await portable()).BACKUP_KINDS) {
      const onPage = (count) => onProgress({ done: (done += count) });
      const byId = indexedById((await remote?.fetchAll(kind, onPage)) ?? []);
      for (const ours of Object.values(getState().records[kind])) {
        if (!byId.has(ours.id) || isNewer(ours, byId.get(ours.id)))
          byId.set(ours.id, ours);
      }
      account[kind] = [...byId.values()];
    }
    return account;
  };

const exported =
  (format) =>
  (onProgress) =>
  async (dispatch, getState, { now }) => {
    const account = await dispatch(
      wholeAccount(onProgress, { mayBeLocal: true }),
    );
    return (await portable())[format](account, now());
  };

export const exportCsv = exported("historyCsv");
export const exportBackup = exported("backupJson");

/** Checks a file `{size, text()}`, and returns the `{steps}` of a restore or an `{error}`. */
export const previewRestore =
  (file, onProgress) =>
  async (dispatch, getState, { now }) => {
    const { backupSizeError, readBackup, restoreSteps } = await portable();
    const tooLarge = backupSizeError(file.size);
    const { backup, error } = tooLarge
      ? { error: tooLarge }
      : readBackup(await file.text());
    if (error) return { error };
    const account = await dispatch(
      wholeAccount(onProgress, { mayBeLocal: false }),
    );
    return { steps: restoreSteps(backup, account, now()) };
  };

/** Uploads a batch, and returns the records as the server now has them. */
const upload = async (remote, kind, batch) =>
  (await sendBatch(remote, kind, batch)).map(({ theirs, reason }, index) => {
    if (reason) throw failure(reason);
    return theirs ?? batch[index];
  });

/** If this is cut off, a new preview of the same file holds only what is left. */
export const restoreBackup =
  (steps, onProgress) =>
  async (dispatch, getState, { backend, writerId }) => {
    const account = selectAccount(getState());
    const remote = await remoteFor(getState(), backend);
    const writes = steps.filter(({ record }) => record);
    let done = 0;
    for (const kind of (await portable()).BACKUP_KINDS) {
      const records = writes
        .filter((step) => step.kind === kind)
        .map(({ record }) => ({ ...record, writerId }));
      for (const wave of chunksOf(records, BATCH_SIZE * BATCHES_AT_ONCE)) {
        const uploads = chunksOf(wave, BATCH_SIZE).map((batch) =>
          upload(remote, kind, batch),
        );
        const sent = (
          await withTimeout(Promise.all(uploads), STEP_TIMEOUT)
        ).flat();
        if (selectAccount(getState()) !== account) return;
        const ours = getState().records[kind];
        const unheard = sent.filter(
          (each) => !ours[each.id] || isNewer(each, ours[each.id]),
        );
        dispatch(receiveRecords(kind, unheard));
        onProgress({ done: (done += wave.length), total: writes.length });
      }
    }
    dispatch(reconcileOccurrences());
  };
