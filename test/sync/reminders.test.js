import { TODAY, aBlock, aTask, at } from "@hourkept/engine/testing";
import { cameToForeground, listenToReminders, signOut } from "@hourkept/store";
import { setClock, settle, startWorld } from "../support/fakeWorld.js";
import { longHistory } from "../support/longHistory.js";

const block = aBlock(`${TODAY} 18:00`);
const AT_THREE = { now: at(`${TODAY} 15:00`), blocks: [block] };

const pendingOn = async (device) => {
  await settle();
  return (await device.notifier.listPending())
    .map((reminder) => reminder.at)
    .sort();
};

test.each([
  [
    "finishing it",
    (device) => device.edit("setOutcome", { blocks: [block], status: "done" }),
    [],
  ],
  [
    "skipping it",
    (device) =>
      device.edit("setOutcome", { blocks: [block], status: "skipped" }),
    [],
  ],
  ["deleting it", (device) => device.edit("deleteBlock", { block }), []],
  [
    "archiving its task",
    (device) => device.edit("archiveTask", { id: "gym" }),
    [],
  ],
  [
    "going away",
    (device) =>
      device.edit("saveAway", { ranges: [{ from: TODAY, to: TODAY }] }),
    [],
  ],
  ["signing out", (device) => device.dispatch(signOut()), []],
  [
    "snoozing it",
    (device) => device.edit("snoozeBlock", { block, minutes: 30 }),
    [`${TODAY} 18:30`],
  ],
  [
    "rescheduling it",
    (device) => device.edit("moveToNextDay", { block }),
    ["2027-01-12 18:00"],
  ],
])("the 18:00 block's reminder follows %s", async (name, change, times) => {
  const device = await startWorld(AT_THREE).addDevice();
  expect(await device.notifier.listPending()).toEqual([
    { blockId: block.id, at: block.start, title: "Gym" },
  ]);
  await change(device);
  expect(await pendingOn(device)).toEqual(times.map((time) => at(time)));
});

test("finishing it on another device cancels it here", async () => {
  const { addDevice } = startWorld(AT_THREE);
  const [here, there] = [await addDevice(), await addDevice()];
  there.edit("setOutcome", { blocks: [block], status: "done" });
  expect(await pendingOn(here)).toEqual([]);
});

test("a daily task made on Monday has a reminder each day, with the app closed", async () => {
  const device = await startWorld().addDevice();
  device.edit(
    "saveTask",
    aTask({ recurrence: { kind: "daily" }, startTime: "18:00" }),
  );
  await settle();
  device.kill();
  expect((await pendingOn(device)).slice(0, 6)).toEqual(
    [11, 12, 13, 14, 15, 16].map((day) => at(`2027-01-${day} 18:00`)),
  );
});

test("ten blocks a day keep the soonest 64 pending, topped up at each open", async () => {
  const device = await startWorld(
    longHistory({ now: at(`${TODAY} 06:00`), days: 0 }),
  ).addDevice();
  const soonest = () =>
    device
      .plan()
      .blocks.map(({ start }) => start)
      .filter((start) => start > Date.now())
      .sort()
      .slice(0, 64);
  expect(await pendingOn(device)).toEqual(soonest());
  setClock("2027-01-14 06:00");
  device.restart();
  expect(await pendingOn(device)).toEqual(soonest());
  expect(soonest()).toHaveLength(64);
});

test("permission is asked at the first block, and a denial breaks nothing", async () => {
  const device = await startWorld().addDevice();
  device.notifier.setPermission("undetermined");
  device.notifier.willAnswer("denied");
  device.restart();
  await settle();
  expect(await device.notifier.getPermission()).toBe("undetermined");

  expect(device.edit("addBlock", block).saved).toBe(true);
  expect([
    await pendingOn(device),
    await device.notifier.getPermission(),
  ]).toEqual([[], "denied"]);
  device.notifier.setPermission("granted");
  device.dispatch(cameToForeground());
  expect(await pendingOn(device)).toEqual([block.start]);
});

test("a response is acted on once, also across a restart, and a stale button only opens the block", async () => {
  const device = await startWorld(AT_THREE).addDevice();
  const actions = [];
  const deliver = (response) => {
    const stop = device.dispatch(
      listenToReminders(({ action }) => actions.push(action)),
    );
    device.notifier.respond({
      blockId: block.id,
      at: block.start,
      action: "snooze",
      ...response,
    });
    stop();
  };
  deliver();
  await settle();
  device.restart();
  await settle();
  deliver();
  deliver({ at: block.start - 1 });
  expect(actions).toEqual(["snooze", "open"]);
});
