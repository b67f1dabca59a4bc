import { followsSeries } from "@hourkept/engine";
import { DATE_FIELDS, firstKeptMonth } from "../months.js";
import { pullMonths } from "../operations/history.js";
import { receiveRecords } from "../operations/receive.js";
import { reconcileOccurrences } from "../operations/save.js";
import { forgetDeletedAccount } from "../operations/session.js";
import { selectNow } from "../selectors.js";
import {
  blocksSeen,
  cursorMoved,
  profileChecked,
  recentMonthsPulled,
} from "../slices/progress.js";
import { delayed } from "../timing.js";

const PULLED_KINDS = [
  "users",
  "schedules",
  "entitlements",
  "tasks",
  "blocks",
  "recommendations",
];

// `syncedAt` is stamped just before a write commits, so two writes can arrive out
// of order. A cursor is trusted once the link has stayed up for this long after it.
const CURSOR_DELAY = 1000;

/**
 * Listens for changes past the stored cursors, after pulling the recent months on
 * a new phone. `onLive` means that everything is up to date. Returns a function
 * that stops it.
 */
export const startPuller = (
  { dispatch, getState },
  remote,
  { onLive, onLost },
) => {
  const behind = new Set(PULLED_KINDS);
  const cursorTimers = new Set();
  const stops = [];
  let stopped = false;

  const reconcile = delayed(() => dispatch(reconcileOccurrences()), 0);

  const moveCursorSoon = (kind, cursor) => {
    const timer = setTimeout(() => {
      cursorTimers.delete(timer);
      dispatch(cursorMoved({ kind, cursor }));
    }, CURSOR_DELAY);
    cursorTimers.add(timer);
  };

  const lose = () => {
    for (const timer of cursorTimers) clearTimeout(timer);
    if (!stopped) onLost();
  };

  const catchUp = async () => {
    const keptFrom = firstKeptMonth(selectNow(getState()));
    const { wholeFrom } = getState().progress;
    if (!wholeFrom || wholeFrom > keptFrom) {
      const [first] = await Promise.all([
        remote.fetchFirstBlock(),
        dispatch(pullMonths(keptFrom, wholeFrom)),
      ]);
      if (stopped) return;
      dispatch(blocksSeen(first));
      dispatch(recentMonthsPulled(keptFrom));
    }
    dispatch(profileChecked());
    dispatch(reconcileOccurrences());
    if (!behind.size) onLive();
  };

  const take = (kind, { records, cursor, reachable }) => {
    const adopted = dispatch(receiveRecords(kind, records));
    if (!reachable) {
      behind.add(kind);
      return lose();
    }
    if (cursor) moveCursorSoon(kind, cursor);
    if (behind.delete(kind)) {
      if (!behind.size) catchUp().catch(lose);
    } else if (!behind.size && !adopted.every(followsSeries)) {
      // Another phone's automatic writes wait for the next minute, so that two
      // phones that disagree cannot rewrite each other without end.
      reconcile.request();
    }
  };

  const listen = async (kind) => {
    let cursor = getState().progress.cursors[kind];
    if (cursor === undefined && DATE_FIELDS[kind]) {
      // History is pulled by month, so listening starts from the latest change.
      cursor = await remote.fetchLatestCursor(kind);
      if (stopped) return;
      dispatch(cursorMoved({ kind, cursor }));
    }
    stops.push(
      remote.watch(kind, cursor, (update) => stopped || take(kind, update)),
    );
  };

  for (const kind of PULLED_KINDS) listen(kind).catch(lose);
  stops.push(
    remote.watchDeletion(() => stopped || dispatch(forgetDeletedAccount())),
  );

  return () => {
    stopped = true;
    lose();
    reconcile.cancel();
    for (const stop of stops) stop();
  };
};
