import { TODAY, aBlock, at, pastBlocks } from "@hourkept/engine/testing";
import { expect, expectShown, test } from "./fixtures.js";

const block = aBlock(`${TODAY} 09:00`);

const pendingOn = async ({ page }) =>
  (await page.evaluate(() => window.hourkept.notifier.listPending())).map(
    (reminder) => reminder.at,
  );

test("the Block Sheet snoozes, skips with a reason, corrects and deletes", async ({
  signedIn,
}) => {
  const phone = await signedIn({ blocks: [block] });
  await phone.block("Gym").click();
  await phone.tap("Snooze 30 min");
  await phone.tap("Gym, 09:30–10:30, Snoozed");
  await phone.tap("Skip");
  await phone.fill({ "Reason (optional)": " Sore  knee " });
  await phone.tap("Skip");
  await phone.block("Gym", "Skipped").click();
  await expectShown(phone.text("Reason: Sore knee"));
  await phone.choose("Planned");
  await phone.block("Gym", "Planned").click();
  await phone.tap("Delete");
  await expectShown(phone.text("No blocks today — add one"));
  await phone.tap("Undo");
  await expectShown(phone.block("Gym", "Planned"));
});

test("a started block keeps its clock across a restart, and its real length is offered next time", async ({
  signedIn,
}) => {
  const phone = await signedIn({ blocks: [block] });
  const { page } = phone;
  await page.clock.setFixedTime(at(`${TODAY} 09:10`));
  await phone.block("Gym").click();
  await phone.tap("Start");
  await page.waitForFunction(() =>
    Object.values(window.localStorage).join().includes("actualStart"),
  );
  await page.clock.setFixedTime(at(`${TODAY} 09:50`));
  await page.reload();
  await expectShown(phone.block("Gym", "Started"));
  await phone.tap("Mark Gym done");
  await expectShown(
    phone.text("Actually 09:10–09:50"),
    page.getByTestId("actual-time"),
  );

  await phone.tap("Add block");
  await phone.choose("Gym");
  await phone.choose("Usually takes 40 min");
  await phone.fill({ "Start time": "07:00" });
  await phone.toggle("Already done").click();
  await phone.tap("Save");
  await phone.tap("Gym, 07:00–07:40, Done");
  await phone.tap("Set the actual time");
  await phone.fill({ "Minutes it took": "25" });
  await phone.tap("Save");
  await phone.goTo("Receipts");
  await expectShown(
    phone.text("Patterns need 7 days of history: 6 more days to go."),
  );
  await phone.tap("Today 100% 1 h 40 min planned · 1 h 5 min done");
  await expectShown(
    phone.button("Gym Planned 07:00–07:40 Actually 07:00–07:25 Done"),
  );
});

test("days and weeks that are not on the phone load when they are asked for", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    blocks: [aBlock("2026-09-29 18:00", { status: "done" })],
  });
  await phone.goTo("Receipts");
  for (let month = 12; month >= 9; month -= 1)
    await phone.tap("Show earlier days");
  await expectShown(phone.button(/^Tue 29\sSep\s2026 100%/));
  await phone.tap(/^Weekly recap/);
  for (let week = 0; week < 15; week += 1) await phone.tap("Previous week");
  await expectShown(phone.text("1 of 1 block done"));
});

test("catching up settles a block or a day at a time", async ({ signedIn }) => {
  const phone = await signedIn({
    blocks: [...pastBlocks("18:00", "mm"), ...pastBlocks("20:00", "m")],
  });
  await phone.tap(/Catch up$/);
  await phone.tap("Gym, Sat 9 Jan: skipped");
  await phone.tap("Yesterday: all done");
  await expectShown(
    phone.text("2 blocks marked done"),
    phone.text("You're all caught up"),
  );
});

test("correcting a counted block changes the advice, and a dismissal reaches another phone", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    blocks: pastBlocks("07:00", "dmmmmm", { settledAt: 1 }),
  });
  await phone.tap(/^Move ‘Gym’/);
  await phone.tap("See the 6 blocks counted");
  await phone.tap("Gym Sun 10 Jan, 07:00 Missed");
  await phone.choose("Done");
  await phone.tap("Close");
  await expectShown(phone.text(/^You finished 2 of 6 blocks before 09:00;/));
  await phone.tap("Dismiss");

  const other = await phone.another();
  await other.goTo("Receipts");
  await expect(other.text("No move qualifies right now.")).toHaveCount(2);
});

test("Fix my day previews its moves, and an accepted one gets its own receipt", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    blocks: [...pastBlocks("08:30", "dmmmmm"), aBlock(`${TODAY} 08:30`)],
  });
  await phone.tap("Fix my day");
  await expectShown(phone.page.getByLabel("From 08:30–09:30 to 17:00–18:00"));
  await phone.tap("Accept all");
  await phone.tap("Mark Gym done");
  await phone.goTo("Receipts");
  await phone.tap("Jump to the days");
  await expectShown(
    phone.text("Gym: 1 of 6 at 08:30, 1 of 1 since moving to 17:00"),
  );
});

test("a reminder opens its block, and its Snooze and Done apply once", async ({
  signedIn,
}) => {
  const phone = await signedIn();
  await phone.addBlock({ Task: "Gym", "Start time": "09:00" });
  await expect.poll(() => pendingOn(phone)).toEqual([block.start]);
  const deliverTwice = (action) =>
    phone.page.evaluate(async (given) => {
      const { notifier } = window.hourkept;
      const [reminder] = await notifier.listPending();
      notifier.respond({ ...reminder, action: given });
      notifier.respond({ ...reminder, action: given });
    }, action);

  await deliverTwice("open");
  await phone.tap("Close");
  await deliverTwice("snooze");
  await expect.poll(() => pendingOn(phone)).toEqual([at(`${TODAY} 09:15`)]);
  await deliverTwice("done");
  await expectShown(phone.button("Gym, 09:15–10:15, Done"));
  await expect.poll(() => pendingOn(phone)).toEqual([]);
});

test("with reminders denied the planner works, and Settings says how to turn them on", async ({
  signedIn,
}) => {
  const phone = await signedIn();
  await phone.page.evaluate(() =>
    window.hourkept.notifier.willAnswer("denied"),
  );
  await phone.addBlock({ Task: "Gym" });
  await expectShown(phone.block("Gym", "Planned"));
  await phone.goTo("Settings");
  await expectShown(
    phone.text(/^Off\. To turn them on, open your phone's Settings/),
  );
});
