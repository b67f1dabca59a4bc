import { DAY, writableFields } from "@hourkept/engine";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { DEMO_PROJECT } from "../project.js";

export const PASSWORD = "hourkept";

const BATCH_SIZE = 500;
const FOLDERS = { schedules: "schedule", entitlements: "entitlement" };

/** The Admin SDK on the running emulators. */
export const adminOf = (projectId = DEMO_PROJECT.projectId) => {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error("The emulators are not running.");
  const app = initializeApp({ projectId }, projectId);
  return { db: getFirestore(app), auth: getAuth(app) };
};

export const pathOf = (uid, kind, id) =>
  kind === "users"
    ? `users/${uid}`
    : `users/${uid}/${FOLDERS[kind] ?? kind}/${id}`;

const storedForm = (uid, kind, record) => {
  const owned = { writerId: "seed", ...record, userId: uid };
  const fields = kind === "entitlements" ? owned : writableFields(kind, owned);
  return {
    ...fields,
    ...(record.overLimit && { overLimit: true }),
    syncedAt: FieldValue.serverTimestamp(),
  };
};

/** Writes lists of records by kind into a user's tree, past the rules. */
export const storeRecords = async (db, uid, lists) => {
  const writes = Object.entries(lists).flatMap(([kind, records]) =>
    records.map((record) => [
      db.doc(pathOf(uid, kind, record.id)),
      storedForm(uid, kind, record),
    ]),
  );
  while (writes.length) {
    const batch = db.batch();
    for (const write of writes.splice(0, BATCH_SIZE)) batch.set(...write);
    await batch.commit();
  }
};

export const plusUntil = (expiresAt) => ({
  id: "current",
  plus: true,
  expiresAt,
  source: "store",
  updatedAt: 0,
});

/** Creates a login, with the records of an engine plan. */
export const createAccount = async ({ db, auth }, email, plan) => {
  const { uid } = await auth.createUser({ email, password: PASSWORD });
  const { user, workSchedule, tasks, blocks, recommendations } = plan;
  await storeRecords(db, uid, {
    entitlements: plan.plus
      ? [plusUntil(Math.max(plan.now, Date.now()) + 365 * DAY)]
      : [],
    users: [{ ...user, id: uid, email }],
    schedules: [workSchedule],
    tasks,
    blocks,
    recommendations,
  });
  return { uid, email };
};
