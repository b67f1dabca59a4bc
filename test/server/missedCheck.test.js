import { TODAY, aBlock, at, pastBlocks } from "@hourkept/engine/testing";
import { markMissedBlocks } from "../../functions/src/blocks/missedCheck.js";
import { synced, updateUnchanged } from "../../functions/src/documents.js";
import { newAccount } from "../support/emulated.js";

// The job reads every user's blocks, so it gets a project to itself.
const PROJECT = "demo-missed";
const now = at(`${TODAY} 12:00`);

const blocksOf = async (account) =>
  Object.fromEntries(
    (await account.listOf("blocks").get()).docs.map((block) => [
      block.id,
      block.data(),
    ]),
  );

test("it marks only overdue open blocks, through every page, as an automatic write", async () => {
  const early = (id, fields) => aBlock(`${TODAY} 07:00`, { id, ...fields });
  const blocks = [
    aBlock(`${TODAY} 09:00`, { id: "justDue" }),
    aBlock(`${TODAY} 09:01`, { id: "notYet" }),
    early("snoozed", { status: "snoozed" }),
    early("done", { status: "done" }),
    early("deleted", { deletedAt: 1 }),
    early("started", { actualStart: at(`${TODAY} 07:00`) }),
    early("notPlaced", { overLimit: true }),
  ];
  const account = await newAccount({ blocks }, PROJECT);
  const other = await newAccount(
    { blocks: pastBlocks("07:00", "mmmmm", { status: "planned" }) },
    PROJECT,
  );
  const before = await blocksOf(account);

  await markMissedBlocks({ db: account.db, now }, 2);

  const after = await blocksOf(account);
  expect(after).toMatchObject({
    justDue: {
      status: "missed",
      updatedAt: before.justDue.updatedAt,
      autoAt: now,
    },
    snoozed: { status: "missed" },
    notYet: before.notYet,
    done: before.done,
    deleted: before.deleted,
    started: before.started,
    notPlaced: { status: "planned", endAt: null },
  });
  expect(after.justDue.syncedAt > before.justDue.syncedAt).toBe(true);
  expect(Object.values(await blocksOf(other))).toMatchObject(
    Array(5).fill({ status: "missed" }),
  );
});

test("a block that was finished or removed after it was read is left alone", async () => {
  const account = await newAccount(
    { blocks: pastBlocks("07:00", "ss") },
    PROJECT,
  );
  const { docs } = await account.listOf("blocks").get();
  await Promise.all([
    docs[0].ref.update({ status: "done" }),
    docs[1].ref.delete(),
  ]);
  await updateUnchanged(account.db, docs, () => synced({ status: "missed" }));
  expect(Object.values(await blocksOf(account))).toMatchObject([
    { status: "done" },
  ]);
});
