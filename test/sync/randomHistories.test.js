import { HOUR, MINUTE } from "@hourkept/engine";
import { aTask, pastBlocks, seededRandom } from "@hourkept/engine/testing";
import { UID, startWorld } from "../support/fakeWorld.js";
import {
  SYNCED_KINDS,
  differences,
  liveRandomHistory,
  lostEdits,
} from "../support/randomHistory.js";

const HISTORIES = Number(process.env.SYNC_HISTORIES ?? 200);
const PER_TEST = 20;

const checkHistory = async (seed) => {
  const random = seededRandom(seed);
  const { server, onServer, addDevice } = startWorld({
    tasks: [aTask({ recurrence: { kind: "daily" }, startTime: "07:00" })],
    blocks: pastBlocks("07:00", "dmmmmm"),
    plus: random.chance(0.5),
  });
  let lossRate = 0;
  const link = {
    permission: "denied",
    latency: () => random.oneOf([1, 50, 300]),
    losesAnswer: () => random.chance(lossRate),
  };
  const devices = [
    await addDevice(link),
    await addDevice(link),
    await addDevice(link),
  ];

  lossRate = 0.1;
  const latestEdits = await liveRandomHistory(devices, random, {
    steps: 30,
    afterStep: async () => {
      if (random.chance(0.1)) {
        jest.setSystemTime(Date.now() + 5 * HOUR);
        server.markMissed(UID, Date.now());
      }
      await jest.advanceTimersByTimeAsync(random.oneOf([0, 120, 1500]));
    },
  });
  lossRate = 0;
  await jest.advanceTimersByTimeAsync(3 * MINUTE);

  const { writes } = server.counts;
  await jest.advanceTimersByTimeAsync(2 * MINUTE);
  const stored = Object.fromEntries(
    SYNCED_KINDS.map((kind) => [kind, onServer(kind)]),
  );
  expect({
    seed,
    unsent: devices.flatMap((device) => Object.keys(device.state().queue)),
    different: devices.flatMap((device) => differences(device, stored)),
    lost: lostEdits(latestEdits, stored),
    idleWrites: server.counts.writes - writes,
  }).toEqual({ seed, unsent: [], different: [], lost: [], idleWrites: 0 });
  jest.clearAllTimers();
};

test.each(
  Array.from({ length: HISTORIES / PER_TEST }, (_, index) => index * PER_TEST),
)(
  `three devices converge and lose no edit, in ${PER_TEST} histories from seed %i`,
  async (first) => {
    for (let seed = first; seed < first + PER_TEST; seed += 1)
      await checkHistory(seed);
  },
);
