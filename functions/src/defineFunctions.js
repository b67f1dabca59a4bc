import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import { deleteAccount, sweepDeletions } from "./accounts/deletion.js";
import { enforceFreeLimit } from "./blocks/freeLimit.js";
import { markMissedBlocks } from "./blocks/missedCheck.js";
import { confirmPurchase } from "./purchases/confirmPurchase.js";

/** Every Cloud Function, built around the purchase verifier that an entry point hands in. */
export const defineFunctions = ({ verifier }) => {
  initializeApp();
  const context = () => ({
    db: getFirestore(),
    auth: getAuth(),
    now: Date.now(),
    verifier,
  });

  const forSignedIn = (job) => (request) => {
    if (!request.auth)
      throw new HttpsError("unauthenticated", "Sign in first.");
    return job(context(), request);
  };

  return {
    confirmPurchase: onCall(forSignedIn(confirmPurchase)),
    deleteAccount: onCall({ timeoutSeconds: 540 }, forSignedIn(deleteAccount)),
    enforceFreeLimit: onDocumentWritten(
      { document: "users/{uid}/blocks/{blockId}", retry: true },
      (event) => enforceFreeLimit(context(), event),
    ),
    markMissedBlocks: onSchedule(
      { schedule: "every 15 minutes", timeoutSeconds: 840 },
      async () => {
        await Promise.all([
          markMissedBlocks(context()),
          sweepDeletions(context()),
        ]);
      },
    ),
  };
};
