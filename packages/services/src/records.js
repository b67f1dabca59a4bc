import {
  Timestamp,
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  where,
  writeBatch,
} from "firebase/firestore";
import { explained } from "./errors.js";

const PAGE_SIZE = 1000;

/** The kinds that have one document, with its path below the user's. */
const SINGLES = {
  users: "",
  schedules: "/schedule/current",
  entitlements: "/entitlement/current",
};

// A cursor is `syncedAt` in microseconds.
const cursorOf = (snapshots) =>
  snapshots.reduce((latest, snapshot) => {
    const { seconds = 0, nanoseconds = 0 } = snapshot.get("syncedAt") ?? {};
    return Math.max(latest, seconds * 1e6 + Math.floor(nanoseconds / 1000));
  }, 0);

const timestampOf = (cursor) =>
  new Timestamp(Math.floor(cursor / 1e6), (cursor % 1e6) * 1000);

/** The SDK shows a write before the server has accepted it; those are left out. */
const accepted = (snapshots) =>
  snapshots.filter(
    (snapshot) => snapshot.exists() && !snapshot.metadata.hasPendingWrites,
  );

const recordsIn = (snapshots) =>
  accepted(snapshots).map((snapshot) => {
    const { syncedAt, ...fields } = snapshot.data();
    return { ...fields, id: snapshot.id };
  });

/** Names whole fields, so that server-owned ones stay and maps are replaced, not merged. */
const mergeWriteOf = (record) => [
  { ...record, syncedAt: serverTimestamp() },
  { mergeFields: [...Object.keys(record), "syncedAt"] },
];

/** One user's tree. Every read goes to the server: a cached answer could be partial. */
export const recordsOf = (db, uid) => {
  const listOf = (kind) => collection(db, "users", uid, kind);
  const documentOf = (kind, id) =>
    kind in SINGLES
      ? doc(db, `users/${uid}${SINGLES[kind]}`)
      : doc(listOf(kind), id);
  const fetchWhere = async (kind, ...clauses) =>
    (await getDocsFromServer(query(listOf(kind), ...clauses.filter(Boolean))))
      .docs;
  const fetchOne = async (kind, id) =>
    recordsIn([await getDocFromServer(documentOf(kind, id))]);

  const fetchAll = async (kind, onPage) => {
    if (kind in SINGLES) return fetchOne(kind);
    const records = [];
    let page = null;
    do {
      const rest = page && startAfter(page.at(-1));
      page = await fetchWhere(
        kind,
        orderBy(documentId()),
        rest,
        limit(PAGE_SIZE),
      );
      records.push(...recordsIn(page));
      onPage(page.length);
    } while (page.length === PAGE_SIZE);
    return records;
  };

  /** Reports `{records, cursor, reachable}` for each change past `cursor`. */
  const watch = (kind, cursor, listener) => {
    const single = kind in SINGLES;
    const changes =
      cursor === undefined ? [] : [where("syncedAt", ">", timestampOf(cursor))];
    const source = single ? documentOf(kind) : query(listOf(kind), ...changes);
    const options = { includeMetadataChanges: true };
    const report = (snapshot) => {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      const changed = accepted(
        single
          ? [snapshot]
          : snapshot
              .docChanges(options)
              .flatMap((change) =>
                change.type === "removed" ? [] : change.doc,
              ),
      );
      // Our own pending write says nothing about the server.
      if (fromCache && hasPendingWrites && !changed.length) return;
      listener({
        records: recordsIn(changed),
        cursor: single ? 0 : cursorOf(changed),
        reachable: !fromCache,
      });
    };
    return onSnapshot(source, options, report, () =>
      listener({ records: [], reachable: false }),
    );
  };

  return {
    watch,
    // A failure here also fails the other listeners, which reconnect all of them.
    watchDeletion: (listener) =>
      onSnapshot(
        doc(db, "deletions", uid),
        (marker) => marker.get("finished") && listener(),
        () => {},
      ),
    write: explained((kind, record) =>
      setDoc(documentOf(kind, record.id), ...mergeWriteOf(record)),
    ),
    writeBatch: explained((kind, records) => {
      const batch = writeBatch(db);
      for (const record of records)
        batch.set(documentOf(kind, record.id), ...mergeWriteOf(record));
      return batch.commit();
    }),
    read: explained(async (kind, id) => (await fetchOne(kind, id))[0]),
    fetchAll: explained(fetchAll),
    fetchRange: explained(async (kind, { field, from, until }) =>
      recordsIn(
        await fetchWhere(
          kind,
          where(field, ">=", from),
          until && where(field, "<", until),
        ),
      ),
    ),
    fetchFirstBlock: explained(async () =>
      recordsIn(
        await fetchWhere(
          "blocks",
          where("deletedAt", "==", null),
          orderBy("planDate"),
          limit(1),
        ),
      ),
    ),
    fetchLatestCursor: explained(async (kind) =>
      cursorOf(await fetchWhere(kind, orderBy("syncedAt", "desc"), limit(1))),
    ),
  };
};
