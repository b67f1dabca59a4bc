import {
  DAY,
  addDays,
  isPlaced,
  notPlacedOn,
  utcDateOf,
  writableFields,
} from "@hourkept/engine";
import { aBlock, at } from "@hourkept/engine/testing";
import { subscribe } from "@hourkept/store";
import { plusUntil, storeRecords } from "../../dev/seeds/admin.js";
import { isSynced } from "../support/device.js";
import {
  closeConnections,
  connectAs,
  emulatedDevice,
  newAccount,
  untilStored,
} from "../support/emulated.js";

// The emulated functions run on the real clock.
const DATE = addDays(utcDateOf(Date.now()), 3);

const dayOf = (count) =>
  Array.from({ length: count }, (_, index) =>
    aBlock(`${DATE} 12:00`, { id: `b${index}` }),
  );
const flaggedIn = (blocks) => blocks.filter(({ overLimit }) => overLimit);
const untilFlagged = (account, count) =>
  untilStored(
    account.listOf("blocks"),
    (blocks) => flaggedIn(blocks).length === count,
  );

const writePastTheApp = async (account, blocks) =>
  (await connectAs(account)).recordsOf(account.uid).writeBatch(
    "blocks",
    blocks.map((block) =>
      writableFields("blocks", {
        ...block,
        userId: account.uid,
        writerId: "raw",
      }),
    ),
  );

afterEach(closeConnections);

test("twenty blocks written at once leave exactly five placed, until a purchase places them all", async () => {
  const account = await newAccount();
  await writePastTheApp(account, dayOf(20));
  expect((await untilFlagged(account, 15)).filter(isPlaced)).toHaveLength(5);

  const device = await emulatedDevice(account);
  expect(notPlacedOn(device.plan(), DATE)).toHaveLength(15);
  expect(await device.dispatch(subscribe())).toBe("active");
  expect((await untilFlagged(account, 0)).filter(isPlaced)).toHaveLength(20);
});

test("two offline devices' fifth blocks are both kept, one not placed until there is room", async () => {
  const account = await newAccount({ blocks: dayOf(4) });
  const devices = [
    await emulatedDevice(account),
    await emulatedDevice(account),
  ];
  for (const device of devices) device.setOnline(false);
  for (const [index, device] of devices.entries()) {
    device.edit("addBlock", {
      id: `fifth-${index}`,
      taskId: "gym",
      start: at(`${DATE} 18:00`),
      minutes: 30,
    });
    device.setOnline(true);
    await device.until(isSynced);
  }
  for (const device of devices) {
    await device.until(() => notPlacedOn(device.plan(), DATE).length);
    expect(notPlacedOn(device.plan(), DATE)).toMatchObject([{ id: "fifth-1" }]);
    expect(device.blocksOn(DATE)).toHaveLength(6);
  }

  devices[0].edit("deleteBlock", { block: dayOf(1)[0] });
  await devices[1].until(() => !notPlacedOn(devices[1].plan(), DATE).length);
  expect(devices[1].blocksOn(DATE).filter(isPlaced)).toHaveLength(5);
});

test("after Plus ends, its blocks can be rescheduled within their day, but none added", async () => {
  const account = await newAccount({ plus: true, blocks: dayOf(7) });
  await storeRecords(account.db, account.uid, {
    entitlements: [plusUntil(Date.now() - DAY)],
  });
  const device = await emulatedDevice(account);
  device.edit("rescheduleBlock", {
    block: dayOf(1)[0],
    start: at(`${DATE} 20:00`),
    minutes: 60,
  });
  await device.until(isSynced);
  await writePastTheApp(account, [aBlock(`${DATE} 22:00`, { id: "extra" })]);

  const blocks = await untilStored(account.listOf("blocks"), (all) =>
    flaggedIn(all).some(({ id }) => id === "extra"),
  );
  expect(blocks.filter(isPlaced)).toHaveLength(7);
});
