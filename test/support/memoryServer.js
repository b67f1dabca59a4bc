import {
  editedByApp,
  isLive,
  isNewer,
  isOverdue,
  recordErrors,
  sortedBy,
  writableFields,
} from "@hourkept/engine";
import { fakeVerifier } from "../../dev/fakes/fakeVerifier.js";

const failure = (reason) => Object.assign(new Error(reason), { reason });

/** Firestore as the rules make it behave, in memory. An account's uid is its address. */
export const createMemoryServer = () => {
  const trees = new Map();
  const watchers = new Set();
  const counts = { reads: 0, writes: 0, blockWrites: 0 };
  let clock = 0;

  const folder = (uid, kind) => {
    const key = `${uid}/${kind}`;
    if (!trees.has(key)) trees.set(key, new Map());
    return trees.get(key);
  };
  const stored = (uid, kind) => [...folder(uid, kind).values()];
  const recordsOf = (uid, kind) =>
    stored(uid, kind).map(({ record }) => record);

  const put = (uid, kind, record) => {
    const entry = { record, syncedAt: (clock += 1) };
    folder(uid, kind).set(record.id, entry);
    if (kind === "blocks") counts.blockWrites += 1;
    for (const watcher of watchers) {
      if (watcher.uid === uid && watcher.kind === kind) watcher.tell([entry]);
    }
  };

  const write = (uid, kind, records) => {
    const isRefused = (record) => {
      const last = folder(uid, kind).get(record.id)?.record;
      return (
        server.refuses(record) ||
        recordErrors(kind, record) ||
        (last && isNewer(last, record))
      );
    };
    if (records.some(isRefused)) throw failure("refused");
    counts.writes += records.length;
    for (const record of records) put(uid, kind, record);
  };

  // Firestore bills an empty answer as one read.
  const billed = (records) => {
    counts.reads += Math.max(records.length, 1);
    return records;
  };

  /** `network` is `{up, latency(), losesAnswer()}`, and may change at any time. */
  const remoteFor = (uid, network) => {
    const travel = () =>
      new Promise((resolve) => setTimeout(resolve, network.latency()));
    const call =
      (job) =>
      async (...args) => {
        await travel();
        if (!network.up) throw failure("offline");
        const answer = job(...args);
        await travel();
        if (!network.up || network.losesAnswer()) throw failure("offline");
        return answer;
      };

    const watch = (kind, since = 0, listener) => {
      let inOrder = Promise.resolve();
      let broken = false;
      const tell = (entries) => {
        const arrival = travel();
        inOrder = inOrder.then(async () => {
          await arrival;
          broken ||= !network.up;
          if (!watchers.has(watcher)) return;
          const records = broken
            ? []
            : billed(entries.map(({ record }) => record));
          const cursor = entries.reduce(
            (latest, { syncedAt }) => Math.max(latest, syncedAt),
            0,
          );
          listener({ records, cursor, reachable: !broken });
        });
      };
      const watcher = { uid, kind, tell };
      watchers.add(watcher);
      tell(stored(uid, kind).filter(({ syncedAt }) => syncedAt > since));
      return () => watchers.delete(watcher);
    };

    return {
      watch,
      watchDeletion: () => {
        billed([]);
        return () => {};
      },
      write: call((kind, record) => write(uid, kind, [record])),
      writeBatch: call((kind, records) => write(uid, kind, records)),
      read: call((kind, id) => billed([folder(uid, kind).get(id)?.record])[0]),
      fetchAll: call((kind) => billed(recordsOf(uid, kind))),
      fetchRange: call((kind, { field, from, until }) =>
        billed(
          recordsOf(uid, kind).filter(
            (record) =>
              record[field] >= from && (!until || record[field] < until),
          ),
        ),
      ),
      fetchFirstBlock: call(() =>
        billed(
          sortedBy(
            recordsOf(uid, "blocks").filter(isLive),
            (block) => block.planDate,
          ).slice(0, 1),
        ),
      ),
      fetchLatestCursor: call(() => billed([clock])[0]),
    };
  };

  const connect = (network, keychain) => ({
    session: {
      signIn: async ({ email }) => {
        keychain.uid = email;
        return { uid: email, email };
      },
      signOut: async () => {
        keychain.uid = null;
      },
      onChange: (listener) => {
        listener(keychain.uid ?? null);
        return () => {};
      },
    },
    recordsOf: (uid) => remoteFor(uid, network),
    confirmPurchase: async (proof) => {
      if (!network.up) throw failure("offline");
      const entitlement = {
        id: "current",
        ...(await fakeVerifier.verify({ uid: keychain.uid, proof })),
      };
      put(keychain.uid, "entitlements", entitlement);
      return entitlement;
    },
    resetConnection: async () => {},
  });

  const server = {
    counts,
    connect,
    recordsOf,
    refuses: () => false,
    /** Stores an engine plan as an account. */
    seed: (
      uid,
      { user, workSchedule, tasks, blocks, recommendations, plus },
    ) => {
      const lists = {
        users: [{ ...user, id: uid }],
        schedules: [workSchedule],
        tasks,
        blocks,
        recommendations,
      };
      for (const [kind, records] of Object.entries(lists)) {
        for (const record of records)
          put(uid, kind, writableFields(kind, { ...record, userId: uid }));
      }
      if (plus)
        put(uid, "entitlements", { id: "current", plus, expiresAt: null });
    },
    markMissed: (uid, now) => {
      for (const block of recordsOf(uid, "blocks").filter((each) =>
        isOverdue(each, now),
      )) {
        put(uid, "blocks", editedByApp(block, { status: "missed" }, now));
      }
    },
  };
  return server;
};
