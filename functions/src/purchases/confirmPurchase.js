import { hasPlus } from "@hourkept/engine";
import { HttpsError } from "firebase-functions/https";
import { placedAgain } from "../blocks/freeLimit.js";
import {
  blocksOf,
  deletionMarkers,
  entitlementOf,
  synced,
} from "../documents.js";

/**
 * Asks the store about a proof of purchase. `verify` resolves to the subscription
 * as it stands now, or to null if the proof is false or another account's. It
 * throws if the store cannot be reached, and the app then asks again later.
 *
 * @typedef {object} PurchaseVerifier
 * @property {(claim: {uid: string, proof: string}) =>
 *   Promise<{plus: boolean, expiresAt: number | null} | null>} verify
 */

const LONGEST_PROOF = 200_000;

/** The only writer of the entitlement. It stores the verifier's answer, never the caller's. */
export const confirmPurchase = async (
  { db, now, verifier },
  { auth: { uid }, data },
) => {
  const proof = data?.proof;
  if (typeof proof !== "string" || !proof || proof.length > LONGEST_PROOF) {
    throw new HttpsError("invalid-argument", "A proof of purchase is needed.");
  }
  if (!verifier)
    throw new HttpsError(
      "failed-precondition",
      "Purchases cannot be verified.",
    );
  const answer = await verifier.verify({ uid, proof });
  if (!answer)
    throw new HttpsError(
      "permission-denied",
      "The store does not know this purchase.",
    );

  const entitlement = {
    userId: uid,
    plus: answer.plus,
    expiresAt: answer.expiresAt ?? null,
    source: "store",
    updatedAt: now,
  };
  return db.runTransaction(async (transaction) => {
    const [marker, stored] = await transaction.getAll(
      deletionMarkers(db).doc(uid),
      entitlementOf(db, uid),
    );
    if (marker.exists)
      throw new HttpsError("permission-denied", "This account is deleted.");
    const { syncedAt, ...last } = stored.data() ?? {
      ...entitlement,
      plus: false,
    };
    // The free limit reads when this document last changed, so a replay must not touch it.
    const isNews = entitlement.plus
      ? !last.plus || last.expiresAt !== entitlement.expiresAt
      : last.plus;
    if (!isNews || last.updatedAt > now) return last;

    if (hasPlus(entitlement, now)) {
      const notPlaced = await transaction.get(
        blocksOf(db, uid).where("overLimit", "==", true),
      );
      for (const block of notPlaced.docs)
        transaction.update(block.ref, placedAgain(block.data()));
    }
    transaction.set(stored.ref, synced(entitlement));
    return entitlement;
  });
};
