import { chunksOf, groupedBy, isNewer } from "@hourkept/engine";
import { receiveRecords } from "../operations/receive.js";
import { reconcileOccurrences } from "../operations/save.js";
import { selectLive } from "../selectors.js";
import { deviceChanged } from "../slices/device.js";
import { recordRefused, recordsSettled } from "../slices/queue.js";
import { delayed, observe } from "../timing.js";
import { BATCH_SIZE, sendBatch } from "./sendBatch.js";

// Long enough for the edit to be drawn and stored on the phone first.
const SEND_DELAY = 100;
const RETRY_DELAY = 3000;
const SLOW_AFTER = 5000;
const MOST_IN_FLIGHT = 100;

/** Sends the queue while the link is live. Returns a function that stops it. */
export const startSender = (store, remote) => {
  const { dispatch, getState } = store;
  const inFlight = new Set();
  let answers = [];
  let stopped = false;

  const send = async (kind, batch) => {
    const results = await sendBatch(
      remote,
      kind,
      batch.map(({ record }) => record),
    );
    if (stopped) return;
    answers.push(
      ...batch.map((sent, index) => ({ ...sent, ...results[index] })),
    );
    pass.request();
  };

  /** An answer counts only if the record has not been edited again meanwhile. */
  const isCurrent = ({ key, kind, record }) => {
    const { queue, records } = getState();
    return key in queue && !isNewer(records[kind][record.id], record);
  };

  const takeAnswers = () => {
    const taken = answers;
    answers = [];
    for (const { key } of taken) inFlight.delete(key);
    const current = taken.filter(isCurrent);
    dispatch(
      recordsSettled(
        current.filter(({ reason }) => !reason).map(({ key }) => key),
      ),
    );
    for (const { key, reason } of current) {
      if (reason === "refused") dispatch(recordRefused(key));
    }
    // Another phone's recap may predate a correction, so ours is never replaced.
    const beaten = taken.filter(
      ({ theirs, kind }) => theirs && kind !== "recaps",
    );
    for (const { kind, theirs } of beaten)
      dispatch(receiveRecords(kind, [theirs]));
    if (beaten.length) dispatch(reconcileOccurrences());
    return taken.every(({ reason }) => !reason || reason === "refused");
  };

  const sendQueue = () => {
    const state = getState();
    if (!selectLive(state)) return;
    const due = Object.entries(state.queue)
      .filter(([key, { refused }]) => !refused && !inFlight.has(key))
      .slice(0, MOST_IN_FLIGHT - inFlight.size)
      .map(([key, { kind, id }]) => ({
        key,
        kind,
        record: state.records[kind][id],
      }));
    for (const { key } of due) inFlight.add(key);
    for (const [kind, entries] of groupedBy(due, (entry) => entry.kind)) {
      for (const batch of chunksOf(entries, BATCH_SIZE)) send(kind, batch);
    }
    if (inFlight.size) stall.request();
  };

  const stall = delayed(
    () => dispatch(deviceChanged({ stalled: true })),
    SLOW_AFTER,
  );
  const retry = delayed(sendQueue, RETRY_DELAY);
  const pass = delayed(() => {
    const answered = answers.length > 0;
    if (answered && !takeAnswers()) return retry.request();
    if (answered || !inFlight.size) {
      stall.cancel();
      dispatch(deviceChanged({ stalled: false }));
    }
    return sendQueue();
  }, SEND_DELAY);

  const stopObserving = observe(
    store,
    (state) => [state.queue, selectLive(state)],
    pass.request,
  );
  return () => {
    stopped = true;
    stopObserving();
    for (const timer of [stall, retry, pass]) timer.cancel();
    dispatch(deviceChanged({ stalled: false }));
  };
};
