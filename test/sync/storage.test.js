import { HOUR } from "@hourkept/engine";
import { TODAY, aBlock, aPlan, at } from "@hourkept/engine/testing";
import {
  cacheRecap,
  loadRange,
  saveLocally,
  selectRangeStatus,
  selectSessionLapsed,
  selectStage,
  signIn,
  signOut,
} from "@hourkept/store";
import { createDevice } from "../support/device.js";
import { UID, settle, startWorld } from "../support/fakeWorld.js";
import { FIVE_YEARS, longHistory } from "../support/longHistory.js";
import { createMemoryStorage } from "../support/memoryStorage.js";
import releasedStorage from "./storage-v1.json";

const now = at(`${TODAY} 06:00`);
const block = aBlock(`${TODAY} 09:00`);
const JANUARY = `hourkept/${UID}/blocks/2027-01`;

const restart = async (device) => {
  await settle();
  device.restart();
  await settle();
};

/** A device with one block, marked done while offline. */
const withUnsentEdit = async (blocks = [block]) => {
  const world = startWorld({ blocks });
  const device = await world.addDevice();
  device.setOnline(false);
  device.edit("setOutcome", { blocks: [block], status: "done" });
  await settle();
  const reconnect = async () => {
    device.setOnline(true);
    await settle();
    expect(world.onServer("blocks")[0].status).toBe("done");
  };
  return { ...world, device, reconnect };
};

test("a 200-block account on a slow link gets no onboarding, uploads nothing and loses nothing", async () => {
  const { server } = startWorld(longHistory({ now, days: 5 }));
  const device = createDevice(server, { latency: () => 8000 });
  await settle();
  const stages = new Set();
  device.store.subscribe(() => stages.add(selectStage(device.state())));
  await device.dispatch(signIn({ email: UID }));
  await jest.advanceTimersByTimeAsync(90_000);
  expect([...stages]).toEqual(["signedOut", "loading", "planning"]);
  expect([device.plan().blocks.length, server.counts.writes]).toEqual([200, 0]);
});

test("an offline edit shows after a restart offline, and arrives once", async () => {
  const { server, device, reconnect } = await withUnsentEdit();
  await restart(device);
  expect(device.blocksOn(TODAY)).toMatchObject([{ status: "done" }]);
  await reconnect();
  await restart(device);
  expect(server.counts.writes).toBe(1);
});

test("five years fit Android's caps: unsent edits survive, and old weeks load on demand", async () => {
  const { server, onServer, addDevice } = startWorld(
    longHistory({ now, days: FIVE_YEARS }),
  );
  const device = await addDevice();
  const OLD = "2023-03-06";
  const load = () =>
    Promise.all([device.dispatch(loadRange(OLD, OLD)), settle()]);
  await load();
  const [old] = device.blocksOn(OLD);
  device.setOnline(false);
  device.edit("setOutcome", { blocks: [old], status: "skipped" });
  await restart(device);

  expect(device.storage.bytes()).toBeLessThan(500_000);
  expect([device.blocksOn(TODAY).length, device.blocksOn(OLD).length]).toEqual([
    10, 1,
  ]);
  expect(selectRangeStatus(device.state(), OLD, OLD)).not.toBe("whole");
  device.setOnline(true);
  await settle();
  await load();
  expect(device.blocksOn(OLD)).toHaveLength(10);
  expect(onServer("blocks").find(({ id }) => id === old.id).status).toBe(
    "skipped",
  );

  const before = { ...server.counts };
  await restart(device);
  await jest.advanceTimersByTimeAsync(HOUR);
  expect(server.counts).toEqual({ ...before, reads: before.reads + 7 });
});

test("storage stays within 3 MB by letting its oldest months go", async () => {
  const { addDevice } = startWorld(longHistory({ now, days: 80, perDay: 180 }));
  const device = await addDevice();
  device.setOnline(false);
  await restart(device);
  expect(device.storage.bytes()).toBeLessThan(3_000_000);
  expect(selectRangeStatus(device.state(), "2026-12-01", TODAY)).toBe("whole");
  expect(selectRangeStatus(device.state(), "2026-11-01", TODAY)).not.toBe(
    "whole",
  );
});

test.each([
  ["month", (text) => text.slice(0, 40)],
  ["record", (text) => text.replace('"planned"', "17")],
])(
  "an unreadable %s is set aside and pulled again, and the unsent edit in it survives",
  async (name, damage) => {
    const { device, reconnect } = await withUnsentEdit([
      block,
      aBlock(`${TODAY} 12:00`),
    ]);
    const { values } = device.storage;
    const damaged = damage(values.get(JANUARY));
    values.set(JANUARY, damaged);
    await restart(device);
    expect(values.get(`hourkept/${UID}/unreadable`)).toBe(damaged);
    expect(device.blocksOn(TODAY)).toMatchObject([{ status: "done" }]);
    await reconnect();
    expect(device.blocksOn(TODAY)).toHaveLength(2);
  },
);

test.each([0, 1, 2, 3])(
  "a save cut off after %i writes leaves a block moved between months whole",
  async (writes) => {
    const device = await startWorld({
      blocks: [block, aBlock("2027-01-12 09:00")],
    }).addDevice();
    device.setOnline(false);
    device.storage.writesLeft = writes;
    device.edit("moveBlock", {
      block,
      start: at("2027-02-01 09:00"),
      minutes: 60,
    });
    await settle();
    expect(device.state().device.storageFailed).toBe(true);
    await restart(device);
    expect(device.state().records.blocks[block.id].planDate).toBe(
      writes ? "2027-02-01" : TODAY,
    );

    device.storage.writesLeft = Infinity;
    await device.dispatch(saveLocally());
    expect(device.state().device.storageFailed).toBe(false);
  },
);

test("signing out leaves only unsent edits, which no other account sees", async () => {
  const { server, device, reconnect } = await withUnsentEdit();
  server.seed("other", aPlan({ tasks: [] }));
  await device.dispatch(signOut());
  expect(await device.storage.getAllKeys()).toEqual([
    "hourkept/device",
    `hourkept/${UID}/unsent/blocks/2027-01`,
  ]);

  device.setOnline(true);
  await device.dispatch(signIn({ email: "other" }));
  await settle();
  expect(device.plan()).toMatchObject({
    user: { id: "other" },
    tasks: [],
    blocks: [],
  });

  await device.dispatch(signOut());
  await device.dispatch(signIn({ email: UID }));
  await reconnect();
  expect(server.recordsOf("other", "blocks")).toEqual([]);
});

test("a session that lapses keeps its plan and its edits", async () => {
  const { device, reconnect } = await withUnsentEdit();
  device.keychain.uid = null;
  await restart(device);
  expect([
    selectStage(device.state()),
    selectSessionLapsed(device.state()),
  ]).toEqual(["planning", true]);
  await device.dispatch(signOut());
  await device.dispatch(signIn({ email: UID }));
  await reconnect();
});

test("a cached recap is stored, and follows a correction made on any device", async () => {
  const WEEK = "2027-01-04";
  const past = aBlock("2027-01-05 09:00", { status: "done" });
  const { onServer, addDevice } = startWorld({ blocks: [past] });
  const [first, second] = [await addDevice(), await addDevice()];
  first.dispatch(cacheRecap(WEEK));
  await settle();
  expect(onServer("recaps")).toMatchObject([
    { weekStart: WEEK, completionPct: 100 },
  ]);
  second.edit("setOutcome", { blocks: [past], status: "skipped" });
  await settle();
  expect([
    first.state().records.recaps[WEEK],
    ...onServer("recaps"),
  ]).toMatchObject([{ completionPct: 0 }, { completionPct: 0 }]);
});

test("a cached recap outlives its months on the phone, but not a correction to them", async () => {
  const WEEK = "2026-06-01";
  const old = aBlock(`${WEEK} 09:00`, { status: "done" });
  const { addDevice } = startWorld({ blocks: [old] });
  const [first, second] = [await addDevice(), await addDevice()];
  await Promise.all([first.dispatch(loadRange(WEEK, WEEK)), settle()]);
  first.dispatch(cacheRecap(WEEK));
  await restart(first);
  expect(first.state().records.recaps[WEEK].completionPct).toBe(100);
  second.edit("setOutcome", { blocks: [old], status: "skipped" });
  await settle();
  expect(first.state().records.recaps).toEqual({});
});

test("version 1 storage, frozen as released, opens whole", async () => {
  const { server } = startWorld();
  const device = createDevice(server, {
    storage: createMemoryStorage(Object.entries(releasedStorage)),
    up: false,
  });
  await settle();
  expect(device.plan()).toMatchObject({
    user: { id: UID },
    tasks: [{ title: "Gym" }],
    blocks: [{ status: "done" }],
  });
  expect(Object.keys(device.state().queue)).toEqual([`blocks/${block.id}`]);
  expect(selectRangeStatus(device.state(), TODAY, TODAY)).toBe("whole");
});
