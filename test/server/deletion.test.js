import { HOUR, MINUTE, writableFields } from "@hourkept/engine";
import { aBlock, pastBlocks } from "@hourkept/engine/testing";
import { deleteAccount, saveLocally } from "@hourkept/store";
import { PASSWORD, adminOf } from "../../dev/seeds/admin.js";
import * as deletion from "../../functions/src/accounts/deletion.js";
import {
  QUIET_PROJECT,
  closeConnections,
  connectAs,
  emulatedDevice,
  newAccount,
} from "../support/emulated.js";

const { auth } = adminOf();
const NOTHING = { profile: false, collections: [], logins: [] };

const remainsOf = async ({ db, uid }) => ({
  profile: (await db.doc(`users/${uid}`).get()).exists,
  collections: (await db.doc(`users/${uid}`).listCollections()).map(
    ({ id }) => id,
  ),
  logins: (await auth.getUsers([{ uid }])).users,
});

afterEach(closeConnections);

test("deleting an account while a second device writes leaves no record and no login", async () => {
  const account = await newAccount({
    plus: true,
    blocks: pastBlocks("07:00", "dmdm"),
  });
  const devices = [
    await emulatedDevice(account),
    await emulatedDevice(account),
  ];
  const writer = (await connectAs(account)).recordsOf(account.uid);
  const write = (id) =>
    writer.write(
      "blocks",
      writableFields(
        "blocks",
        aBlock("2027-01-11 09:00", { id, userId: account.uid, writerId: "w" }),
      ),
    );
  const keepWriting = async () => {
    for (let count = 0; count < 5000; count += 1) await write(`late-${count}`);
  };

  await expect(
    devices[0].dispatch(deleteAccount("wrong")),
  ).rejects.toMatchObject({ reason: "wrongPassword" });
  await Promise.all([
    expect(keepWriting()).rejects.toMatchObject({ reason: "refused" }),
    devices[0].dispatch(deleteAccount(PASSWORD)),
  ]);
  await expect(write("afterwards")).rejects.toMatchObject({
    reason: "refused",
  });

  expect(await remainsOf(account)).toEqual(NOTHING);
  for (const device of devices) {
    await device.until((state) => !state.session.account);
    await device.dispatch(saveLocally());
    expect(await device.storage.getAllKeys()).toEqual(["hourkept/device"]);
  }
});

test("deletion needs a password entered in the last five minutes", async () => {
  const { db, uid } = await newAccount({}, QUIET_PROJECT);
  const request = { auth: { uid, token: { auth_time: 0 } } };
  await expect(
    deletion.deleteAccount({ db, auth, now: 5 * MINUTE + 1 }, request),
  ).rejects.toMatchObject({ code: "failed-precondition" });
  expect((await remainsOf({ db, uid })).profile).toBe(true);
});

test("the scheduled job finishes a deletion that was cut off, and later removes its marker", async () => {
  const { db, uid } = await newAccount({}, QUIET_PROJECT);
  const marker = db.doc(`deletions/${uid}`);
  await marker.set({ finished: false, expiresAt: 0 });
  const markerStandsAt = async (now) => {
    await deletion.sweepDeletions({ db, auth, now });
    return (await marker.get()).exists;
  };
  expect([
    await markerStandsAt(0),
    await markerStandsAt(HOUR),
    await markerStandsAt(2 * HOUR),
  ]).toEqual([true, true, false]);
  expect(await remainsOf({ db, uid })).toEqual(NOTHING);
});
