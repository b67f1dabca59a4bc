import { TODAY, aPlan, at } from "@hourkept/engine/testing";
import {
  exportBackup,
  exportCsv,
  previewRestore,
  restoreBackup,
  signIn,
  signOut,
} from "@hourkept/store";
import { settle, startWorld } from "../support/fakeWorld.js";
import { longHistory } from "../support/longHistory.js";

const YEAR = longHistory({ now: at(`${TODAY} 06:00`), days: 365, perDay: 2 });
const ignore = () => {};

const finished = async (device, job) =>
  (await Promise.all([device.dispatch(job), settle()]))[0];

const stepsFor = async (device, text) =>
  (
    await finished(
      device,
      previewRestore({ size: text.length, text: async () => text }, ignore),
    )
  ).steps;

test("an export covers months that are not on the phone, and says so when it can't", async () => {
  const device = await startWorld(YEAR).addDevice();
  expect(device.plan().blocks.length).toBeLessThan(200);
  expect(
    (await finished(device, exportCsv(ignore))).split("\r\n"),
  ).toHaveLength(1 + YEAR.blocks.length);
  device.setOnline(false);
  await expect(device.dispatch(exportCsv(ignore))).rejects.toMatchObject({
    reason: "offline",
  });
});

test("a task deleted after a backup is back once it is restored, and stays after sync", async () => {
  const { addDevice } = startWorld(YEAR);
  const [device, other] = [await addDevice(), await addDevice()];
  const text = await finished(device, exportBackup(ignore));
  device.edit("deleteTask", YEAR.tasks[0]);
  await settle();
  expect(other.blocksOn(TODAY)).toHaveLength(1);

  await finished(device, restoreBackup(await stepsFor(device, text), ignore));
  for (const each of [device, other]) {
    expect(each.state().records.tasks[YEAR.tasks[0].id].deletedAt).toBeNull();
    expect(each.blocksOn(TODAY)).toHaveLength(2);
  }
});

test("a restore that is cut off carries on from where it stopped", async () => {
  const { server, addDevice } = startWorld(YEAR);
  const device = await addDevice();
  const text = await finished(device, exportBackup(ignore));
  server.seed("other", aPlan({ tasks: [] }));
  await device.dispatch(signOut());
  await finished(device, signIn({ email: "other" }));

  const all = await stepsFor(device, text);
  const cutOff = ({ done }) => done > 200 && device.setOnline(false);
  await expect(
    finished(device, restoreBackup(all, cutOff)),
  ).rejects.toMatchObject({ reason: "offline" });
  device.setOnline(true);
  await settle();
  expect(server.recordsOf("other", "blocks").length).toBeGreaterThanOrEqual(
    200,
  );
  const rest = await stepsFor(device, text);
  expect(rest).toHaveLength(
    YEAR.blocks.length -
      server.recordsOf("other", "blocks").length +
      YEAR.tasks.length,
  );
  await finished(device, restoreBackup(rest, ignore));
  expect(server.recordsOf("other", "blocks")).toHaveLength(YEAR.blocks.length);
});
