import { dateAt } from "@hourkept/engine";
import { ZONE, aTask, seededRandom } from "@hourkept/engine/testing";
import { isSynced } from "../support/device.js";
import {
  QUIET_PROJECT,
  closeConnections,
  connectAs,
  emulatedDevice,
  newAccount,
} from "../support/emulated.js";
import {
  SYNCED_KINDS,
  differences,
  liveRandomHistory,
  lostEdits,
} from "../support/randomHistory.js";

afterEach(closeConnections);

const listsOf = (device) =>
  Object.fromEntries(
    SYNCED_KINDS.map((kind) => [
      kind,
      Object.values(device.state().records[kind]),
    ]),
  );

const untilAgreed = (devices) => {
  const agreed = () =>
    devices.every((device) => isSynced(device.state())) &&
    devices.every((device) => !differences(device, listsOf(devices[0])).length);
  return Promise.race(devices.map((device) => device.until(agreed)));
};

test.each([1, 2, 3])(
  "three devices converge through the real rules and lose no edit, from seed %i",
  async (seed) => {
    const random = seededRandom(seed);
    const account = await newAccount(
      { tasks: [aTask({ recurrence: { kind: "daily" }, startTime: "18:00" })] },
      QUIET_PROJECT,
    );
    const devices = [
      await emulatedDevice(account),
      await emulatedDevice(account),
      await emulatedDevice(account),
    ];
    const latestEdits = await liveRandomHistory(devices, random, {
      steps: 30,
      afterStep: async () => {
        const device = random.oneOf(devices);
        if (device.network.up && random.chance(0.5))
          await device.until(isSynced);
      },
    });
    await untilAgreed(devices);
    for (const device of devices) device.kill();

    const remote = (await connectAs(account)).recordsOf(account.uid);
    const stored = {};
    for (const kind of SYNCED_KINDS)
      stored[kind] = await remote.fetchAll(kind, () => {});
    expect(latestEdits.length).toBeGreaterThan(5);
    expect(lostEdits(latestEdits, stored)).toEqual([]);
    expect(differences(devices[0], stored)).toEqual([]);
  },
);

test("a date's own work hours, once removed, are gone on other devices too", async () => {
  const account = await newAccount({}, QUIET_PROJECT);
  const devices = [
    await emulatedDevice(account),
    await emulatedDevice(account),
  ];
  const date = dateAt(Date.now(), ZONE);
  for (const shift of [{ enabled: true, start: "10:00", end: "12:00" }, null]) {
    devices[0].edit("saveShiftOn", { date, shift });
    await untilAgreed(devices);
  }
  expect(devices[1].plan().workSchedule.overrides).toEqual({});
});
