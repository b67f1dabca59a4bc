import { randomUUID } from "node:crypto";
import { aPlan } from "@hourkept/engine/testing";
import { connectToFirebase } from "@hourkept/services";
import { DEMO_PROJECT } from "../../dev/project.js";
import { PASSWORD, adminOf, createAccount } from "../../dev/seeds/admin.js";
import { createDevice, isSynced } from "./device.js";

/** Functions run only for the demo project, so this one takes writes without triggers. */
export const QUIET_PROJECT = "demo-quiet";

/** Resolves with a query's records as soon as they pass `check`. */
export const untilStored = (query, check) =>
  new Promise((resolve, reject) => {
    const stop = query.onSnapshot(({ docs }) => {
      const records = docs.map((each) => each.data());
      if (!check(records)) return;
      stop();
      resolve(records);
    }, reject);
  });

/** A new login on the emulators, holding an engine plan. */
export const newAccount = async (
  fields,
  projectId = DEMO_PROJECT.projectId,
) => {
  const { db } = adminOf(projectId);
  const login = await createAccount(
    { db, auth: adminOf().auth },
    `${randomUUID()}@example.com`,
    aPlan(fields),
  );
  return {
    ...login,
    projectId,
    db,
    listOf: (kind) => db.collection(`users/${login.uid}/${kind}`),
  };
};

const closers = [];

export const closeConnections = () =>
  Promise.all(
    closers
      .splice(0)
      .reverse()
      .map((close) => close()),
  );

/** The app's own Firebase connection, signed in to an account if it has an address. */
export const connectAs = async ({ email, projectId }) => {
  const connection = connectToFirebase({
    project: { ...DEMO_PROJECT, projectId },
    addresses: JSON.parse(process.env.EMULATOR_ADDRESSES),
    name: randomUUID(),
  });
  closers.push(connection.close);
  if (email) await connection.session.signIn({ email, password: PASSWORD });
  return connection;
};

/** A real store on the emulators, signed in and up to date. */
export const emulatedDevice = async (account, options) => {
  const connection = await connectAs(account);
  const device = createDevice({ connect: () => connection }, options);
  closers.push(device.kill);
  await device.signIn(account.email, PASSWORD);
  await device.until(isSynced);
  return device;
};
