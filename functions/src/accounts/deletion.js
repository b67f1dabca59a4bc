import { HOUR, MINUTE } from "@hourkept/engine";
import { HttpsError } from "firebase-functions/https";
import { deletionMarkers } from "../documents.js";

const FRESH_SIGN_IN = 5 * MINUTE;
// Longer than the hour for which another device's token stays valid.
const MARKER_LIFE = 2 * HOUR;

/** Safe to run again after it is cut off at any point. */
const erase = async ({ db, auth, now }, uid) => {
  await db.recursiveDelete(db.doc(`users/${uid}`));
  await auth.deleteUser(uid).catch((error) => {
    if (error.code !== "auth/user-not-found") throw error;
  });
  await deletionMarkers(db)
    .doc(uid)
    .set({ finished: true, expiresAt: now + MARKER_LIFE });
};

/** While the marker stands, the rules refuse every write to the account. */
export const deleteAccount = async (context, { auth: { uid, token } }) => {
  if (context.now - token.auth_time * 1000 > FRESH_SIGN_IN) {
    throw new HttpsError("failed-precondition", "Enter your password again.");
  }
  await deletionMarkers(context.db)
    .doc(uid)
    .set({ finished: false, expiresAt: context.now });
  await erase(context, uid);
};

/** Finishes deletions that were cut off, and removes the markers that have served. */
export const sweepDeletions = async (context) => {
  const due = await deletionMarkers(context.db)
    .where("expiresAt", "<=", context.now)
    .get();
  for (const marker of due.docs) {
    await (marker.get("finished")
      ? marker.ref.delete()
      : erase(context, marker.id));
  }
};
