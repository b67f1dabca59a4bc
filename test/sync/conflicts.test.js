import { DAY, HOUR, isLive, statusAt } from "@hourkept/engine";
import { TODAY, aBlock, aTask, at } from "@hourkept/engine/testing";
import {
  cameToForeground,
  retryRefused,
  selectOffline,
  selectRefused,
} from "@hourkept/store";
import { UID, setClock, settle, startWorld } from "../support/fakeWorld.js";

const DAILY = [aTask({ recurrence: { kind: "daily" }, startTime: "18:00" })];
const block = aBlock(`${TODAY} 09:00`);

const withTwoDevices = async (plan, secondOptions) => {
  const world = startWorld(plan);
  const devices = [
    await world.addDevice(),
    await world.addDevice(secondOptions),
  ];
  return {
    ...world,
    devices,
    setOnline: async (online) => {
      for (const device of devices) {
        device.setOnline(online);
        await settle();
      }
    },
    expectEverywhere: (date, blocks) => {
      expect(
        world
          .onServer("blocks")
          .filter((each) => each.planDate === date && isLive(each)),
      ).toMatchObject(blocks);
      for (const device of devices)
        expect(device.blocksOn(date)).toMatchObject(blocks);
    },
  };
};

const markDone = (device, date) =>
  device.edit("setOutcome", { blocks: device.blocksOn(date), status: "done" });

test("two offline devices that generate the same occurrence make one block", async () => {
  const { devices, setOnline, expectEverywhere } = await withTwoDevices({
    tasks: DAILY,
  });
  await setOnline(false);
  setClock("2027-02-01 08:00");
  for (const device of devices) device.dispatch(cameToForeground());
  await setOnline(true);
  expectEverywhere("2027-02-01", [{ status: "planned" }]);
});

test("done at 08:00 beats the same occurrence generated at 09:00", async () => {
  const { devices, setOnline, expectEverywhere } = await withTwoDevices({
    tasks: DAILY,
  });
  await setOnline(false);
  setClock("2027-02-01 08:00");
  devices[0].dispatch(cameToForeground());
  markDone(devices[0], "2027-02-01");
  setClock("2027-02-01 09:00");
  devices[1].dispatch(cameToForeground());
  await setOnline(true);
  expectEverywhere("2027-02-01", [{ status: "done" }]);
});

test("done offline at 10:00 beats the server's missed at 12:00", async () => {
  const { server, devices, setOnline, expectEverywhere } = await withTwoDevices(
    { blocks: [block] },
  );
  devices[0].setOnline(false);
  setClock(`${TODAY} 10:00`);
  markDone(devices[0], TODAY);
  server.markMissed(UID, at(`${TODAY} 12:00`));
  await settle();
  expect(devices[1].blocksOn(TODAY)).toMatchObject([{ status: "missed" }]);
  setClock(`${TODAY} 18:00`);
  await setOnline(true);
  expectEverywhere(TODAY, [{ status: "done" }]);
});

test("a deleted occurrence stays deleted when a long-offline device returns", async () => {
  const { devices, setOnline, expectEverywhere } = await withTwoDevices({
    tasks: DAILY,
  });
  devices[1].setOnline(false);
  setClock("2027-01-15 08:00");
  for (const device of devices) device.dispatch(cameToForeground());
  devices[0].edit("deleteBlock", {
    block: devices[0].blocksOn("2027-01-28")[0],
  });
  await setOnline(true);
  expectEverywhere("2027-01-28", []);
});

test("two offline devices that reschedule one block make one successor", async () => {
  const { devices, setOnline, expectEverywhere } = await withTwoDevices({
    blocks: [block],
  });
  await setOnline(false);
  devices[1].edit("rescheduleBlock", {
    block,
    start: at("2027-01-12 14:00"),
    minutes: 60,
  });
  await settle();
  devices[0].edit("rescheduleBlock", {
    block,
    start: at("2027-01-12 16:00"),
    minutes: 60,
  });
  await setOnline(true);
  expectEverywhere("2027-01-12", [{ start: at("2027-01-12 16:00") }]);
});

test("a rename beats the one it follows, from a clock a year ahead, and no future block is missed", async () => {
  const { devices, onServer } = await withTwoDevices(
    { tasks: DAILY },
    { clockError: 365 * DAY },
  );
  devices[1].edit("saveTask", { id: "gym", title: "First" });
  await settle();
  devices[0].edit("saveTask", { id: "gym", title: "Second" });
  await settle();
  expect(devices.map((device) => device.plan().tasks[0].title)).toEqual([
    "Second",
    "Second",
  ]);

  devices[1].clockError = 0;
  devices[1].restart();
  await settle();
  expect(
    onServer("blocks").filter(({ status }) => status === "missed"),
  ).toEqual([]);
  expect(
    devices[1].blocksOn("2027-01-12").map((each) => statusAt(each, Date.now())),
  ).toEqual(["planned"]);
});

test("a phone an hour slow can finish a five-minute-old block", async () => {
  const { devices, expectEverywhere } = await withTwoDevices(
    {},
    { clockError: -HOUR },
  );
  devices[0].edit("addBlock", {
    id: "new",
    taskId: "gym",
    start: block.start,
    minutes: 30,
  });
  await settle();
  setClock(`${TODAY} 08:05`);
  markDone(devices[1], TODAY);
  await settle();
  expectEverywhere(TODAY, [{ status: "done" }]);
});

test("undo holds after the change has synced", async () => {
  const { devices, expectEverywhere } = await withTwoDevices({
    blocks: [block],
  });
  const { undo } = devices[0].edit("deleteBlock", { block });
  await settle();
  expectEverywhere(TODAY, []);
  devices[0].edit("undo", undo);
  await settle();
  expectEverywhere(TODAY, [{ id: block.id }]);
});

test("an edit made while its last version is in flight is sent too", async () => {
  const { devices, expectEverywhere } = await withTwoDevices(
    { blocks: [block] },
    { latency: () => 500 },
  );
  markDone(devices[1], TODAY);
  await jest.advanceTimersByTimeAsync(200);
  devices[1].edit("setOutcome", { blocks: [block], status: "skipped" });
  await settle();
  expectEverywhere(TODAY, [{ status: "skipped" }]);
});

test("a refused record is kept across a restart, and goes through on Retry", async () => {
  const {
    server,
    devices: [device],
    expectEverywhere,
  } = await withTwoDevices({ blocks: [block] });
  server.refuses = () => true;
  markDone(device, TODAY);
  await settle();
  device.restart();
  await settle();
  expect(selectRefused(device.state())).toMatchObject([{ id: block.id }]);
  expect(device.blocksOn(TODAY)).toMatchObject([{ status: "done" }]);

  server.refuses = () => false;
  device.dispatch(retryRefused());
  await settle();
  expectEverywhere(TODAY, [{ status: "done" }]);
});

test("a slow write shows as offline until it is answered", async () => {
  const {
    devices: [device],
  } = await withTwoDevices({ blocks: [block] });
  device.network.latency = () => 4000;
  markDone(device, TODAY);
  await jest.advanceTimersByTimeAsync(6000);
  expect(selectOffline(device.state())).toBe(true);
  await settle();
  expect(selectOffline(device.state())).toBe(false);
});
