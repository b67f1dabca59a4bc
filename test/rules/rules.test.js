import { readFileSync } from "node:fs";
import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  RECORD_KINDS,
  advise,
  recordErrors,
  weeklyRecap,
  writableFields,
} from "@hourkept/engine";
import {
  aBlock,
  aPlan,
  aTask,
  act,
  pastBlocks,
} from "@hourkept/engine/testing";
import {
  Timestamp,
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
} from "firebase/firestore";
import { pathOf, plusUntil } from "../../dev/seeds/admin.js";

const start = aPlan({ blocks: pastBlocks("07:00", "dmmmmm") });
const plan = act(start, "acceptMoves", advise(start));
const { now } = plan;

// Every optional field is filled in, which is also the most work for the rules.
const SAMPLES = {
  users: {
    ...plan.user,
    wakeTime: "07:00",
    sleepTime: "23:00",
    away: [{ from: "2027-01-01", to: "2027-01-02" }],
  },
  schedules: act(plan, "saveShiftOn", {
    date: "2027-01-12",
    shift: plan.workSchedule.days[0],
  }).workSchedule,
  tasks: aTask({
    recurrence: { kind: "weekly", days: [0, 6] },
    notes: "a\nb",
    startTime: "07:00",
    dayOffStartTime: "09:00",
    anchorDate: "2027-01-01",
    endDate: "2027-12-31",
    fixed: true,
    earlier: [],
  }),
  blocks: aBlock("2027-01-11 09:00", {
    skipReason: "Tired",
    occurrenceDate: "2027-01-11",
    rescheduledToId: "next",
    rescheduledFromId: "last",
    actualMinutes: 1,
    doneAt: now,
    originalStart: now,
    actualStart: now,
    settledAt: now,
    rejoinedAt: now,
    deletedAt: now,
  }),
  recommendations: plan.recommendations[0],
  recaps: { id: "2027-01-04", ...weeklyRecap(plan, "2027-01-04") },
  entitlements: plusUntil(now),
};

let environment;
let accounts = 0;

beforeAll(async () => {
  setLogLevel("silent");
  const rules = readFileSync("firestore.rules", "utf8");
  environment = await initializeTestEnvironment({
    projectId: "demo-rules",
    firestore: { rules },
  });
  await environment.clearFirestore();
});
afterAll(() => environment.cleanup());

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) =>
      error.code === "permission-denied" ? false : Promise.reject(error),
  );

const asServer = (path, fields) =>
  environment.withSecurityRulesDisabled((server) =>
    setDoc(doc(server.firestore(), path), fields, { merge: true }),
  );

/** One record of a new account, and a way for `caller` to write it. */
const recordFor = (kind, caller = "owner") => {
  const uid = `owner-${(accounts += 1)}`;
  const context =
    caller === "nobody"
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(caller === "owner" ? uid : caller);
  const db = context.firestore();
  const sample = {
    ...SAMPLES[kind],
    userId: uid,
    updatedAt: 100,
    autoAt: 100,
    writerId: "m",
    ...(kind === "users" && { id: uid }),
  };
  const record =
    kind === "entitlements" ? sample : writableFields(kind, sample);
  const ref = doc(db, pathOf(uid, kind, record.id));
  const write = (patch) =>
    isAllowed(
      setDoc(
        ref,
        { ...record, syncedAt: serverTimestamp(), ...patch },
        { merge: true },
      ),
    );
  return { uid, db, ref, record, write };
};

describe.each(Object.keys(SAMPLES))("%s", (kind) => {
  test.each(["owner", "stranger", "nobody"])(
    "each operation by %s",
    async (caller) => {
      const { db, ref, record, write } = recordFor(kind, caller);
      const create = await write();
      await asServer(ref.path, record);
      const owner = caller === "owner";
      const writes = owner && kind !== "entitlements";
      expect({
        create,
        update: await write({ updatedAt: 101 }),
        get: await isAllowed(getDoc(ref)),
        list: await isAllowed(getDocs(collection(db, ref.parent.path))),
        listEveryones: await isAllowed(
          getDocs(collectionGroup(db, ref.parent.id)),
        ),
        delete: await isAllowed(deleteDoc(ref)),
      }).toEqual({
        create: writes,
        update: writes,
        get: owner,
        list: owner && !["users", "schedules", "entitlements"].includes(kind),
        listEveryones: false,
        delete: false,
      });
    },
  );
});

describe.each(RECORD_KINDS)("%s", (kind) => {
  test("only a later version, or an identical retry, is written", async () => {
    const { write } = recordFor(kind);
    const tries = [
      [{}, true],
      [{}, true],
      [{ deletedAt: 5 }, false],
      [{ updatedAt: 99, autoAt: 999 }, false],
      [{ autoAt: 99, writerId: "z" }, false],
      [{ writerId: "a" }, false],
      [{ writerId: "z" }, true],
      [{ autoAt: 101 }, true],
      [{ updatedAt: 101, autoAt: 0 }, true],
    ];
    for (const [patch, allowed] of tries)
      expect([patch, await write(patch)]).toEqual([patch, allowed]);
  });

  test("forged fields are refused", async () => {
    const { write } = recordFor(kind);
    const forgeries = [
      { plus: true },
      { role: "admin" },
      { overLimit: false },
      { userId: "stranger" },
      { id: "another" },
      { syncedAt: new Timestamp(4e9, 0) },
    ];
    for (const patch of forgeries)
      expect([patch, await write(patch)]).toEqual([patch, false]);
  });

  test("every field has a type", async () => {
    const { record, write } = recordFor(kind);
    for (const [field, value] of Object.entries(record)) {
      expect([
        field,
        await write({ [field]: typeof value === "boolean" ? 1 : true }),
      ]).toEqual([field, false]);
    }
  });

  test("nothing is written while the account is being deleted", async () => {
    const { uid, write } = recordFor(kind);
    await asServer(`deletions/${uid}`, { finished: false });
    expect(await write()).toBe(false);
  });
});

test.each([
  ["tasks", { title: "🏃".repeat(80) }, true],
  ["tasks", { title: "x".repeat(81) }, false],
  ["tasks", { title: "" }, false],
  ["tasks", { notes: "晨\n".repeat(250) }, true],
  ["tasks", { notes: "x".repeat(501) }, false],
  ["tasks", { defaultMinutes: 720 }, true],
  ["tasks", { defaultMinutes: 721 }, false],
  ["tasks", { defaultMinutes: 4 }, false],
  ["tasks", { startTime: "24:00" }, false],
  ["tasks", { recurrence: { kind: "everyN", n: 366 } }, false],
  ["tasks", { recurrence: { kind: "weekly", days: [7] } }, false],
  ["blocks", { skipReason: "x".repeat(201) }, false],
  ["blocks", { actualMinutes: 721 }, false],
  ["blocks", { status: "paid" }, false],
  ["users", { away: Array(501).fill(SAMPLES.users.away[0]) }, false],
  ["schedules", { days: SAMPLES.schedules.days.slice(1) }, false],
  ["recommendations", { explanation: "x".repeat(1001) }, false],
  ["recaps", { completionPct: 101 }, false],
])(
  "the rules and the engine agree on %s limit %#",
  async (kind, patch, allowed) => {
    const { record, write } = recordFor(kind);
    expect([
      await write(patch),
      !recordErrors(kind, { ...record, ...patch }),
    ]).toEqual([allowed, allowed]);
  },
);

test("a block's planDate and endAt must match its time", async () => {
  const { write } = recordFor("blocks");
  expect([
    await write({ planDate: "2027-01-13" }),
    await write({ endAt: 0 }),
  ]).toEqual([false, false]);
});

test("a flagged block can be edited, but its flag cannot be cleared", async () => {
  const { ref, record, write } = recordFor("blocks");
  await asServer(ref.path, { ...record, overLimit: true });
  expect(await write({ updatedAt: 101, overLimit: false })).toBe(false);
  expect(await write({ updatedAt: 101, overLimit: deleteField() })).toBe(false);
  expect(await write({ updatedAt: 101 })).toBe(true);
});

test("a client cannot touch a deletion marker, or any path without a rule", async () => {
  const { uid, db } = recordFor("users");
  await asServer(`deletions/${uid}`, { finished: true });
  const requests = [
    deleteDoc(doc(db, `deletions/${uid}`)),
    setDoc(doc(db, "deletions/stranger"), {}),
    getDoc(doc(db, "deletions/stranger")),
    setDoc(doc(db, `users/${uid}/roles/admin`), {}),
  ];
  expect(await Promise.all(requests.map(isAllowed))).toEqual([
    false,
    false,
    false,
    false,
  ]);
});
