import { FieldValue } from "firebase-admin/firestore";

export const blocksOf = (db, uid) => db.collection(`users/${uid}/blocks`);

export const entitlementOf = (db, uid) =>
  db.doc(`users/${uid}/entitlement/current`);

export const deletionMarkers = (db) => db.collection("deletions");

/** Phones pull by `syncedAt`, so every server write stamps it. */
export const synced = (fields) => ({
  ...fields,
  syncedAt: FieldValue.serverTimestamp(),
});

const NOT_FOUND = 5;
const FAILED_PRECONDITION = 9;

/**
 * Updates documents, passing over any that changed or went after it was read.
 * So no edit is overwritten, and nothing of a deleted account comes back.
 */
export const updateUnchanged = async (db, snapshots, fieldsFor) => {
  const writer = db.bulkWriter({ throttling: false });
  const updates = snapshots.map((snapshot) =>
    writer
      .update(snapshot.ref, fieldsFor(snapshot.data()), {
        lastUpdateTime: snapshot.updateTime,
      })
      .catch((error) => {
        if (error.code !== NOT_FOUND && error.code !== FAILED_PRECONDITION)
          throw error;
      }),
  );
  await Promise.all([...updates, writer.close()]);
};
