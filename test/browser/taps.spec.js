import { TODAY, aBlock, aTask, pastBlocks } from "@hourkept/engine/testing";
import { drag, expect, expectNone, expectShown, test } from "./fixtures.js";

const ONE_BLOCK = { blocks: [aBlock(`${TODAY} 09:00`)] };

test("marking done takes one tap, and so does undoing it", async ({
  signedIn,
}) => {
  const phone = await signedIn(ONE_BLOCK);
  await phone.tap("Mark Gym done");
  await expectShown(phone.block("Gym", "Done"));
  await phone.tap("Undo");
  await expectShown(phone.block("Gym", "Planned"));
});

test("adding a recent task at a visible time takes three taps", async ({
  signedIn,
}) => {
  const phone = await signedIn(ONE_BLOCK);
  await phone.page.getByLabel("Add at 11:30").click();
  await phone.choose("Gym");
  await phone.tap("Save");
  await expectShown(phone.button("Gym, 11:30–12:30, Planned"));
});

test("adding a new task from one typed line takes two taps, and one takes the reading back", async ({
  signedIn,
}) => {
  const phone = await signedIn();
  await phone.tap("Add block");
  await phone.page.keyboard.type("Dentist tomorrow 3pm 45m");
  await expect(phone.field("Start time")).toHaveValue("15:00");
  await phone.tap("Save");
  await expectShown(
    phone.text("Tue 12 Jan"),
    phone.button("Dentist, 15:00–15:45, Planned"),
  );

  await phone.tap("Add block");
  await phone.page.keyboard.type("Prepare for Friday");
  await expect(phone.field("Date")).toHaveValue("2027-01-15");
  await phone.tap(/Keep as typed$/);
  await phone.tap("Save");
  await expectShown(
    phone.text("Tue 12 Jan"),
    phone.block("Prepare for Friday"),
  );
});

test("moving a block to tomorrow takes two taps", async ({ signedIn }) => {
  const phone = await signedIn(ONE_BLOCK);
  await phone.block("Gym").click();
  await phone.tap("Move to tomorrow");
  await expectShown(phone.block("Gym", "Rescheduled"));

  await phone.tap("Next day");
  await expectShown(phone.button("Gym, 09:00–10:00, Planned"));
});

test("pushing the rest of the day by 30 minutes takes two taps, and spares fixed blocks", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    tasks: [aTask(), aTask({ id: "dentist", title: "Dentist", fixed: true })],
    blocks: [
      ...ONE_BLOCK.blocks,
      aBlock(`${TODAY} 11:00`, { taskId: "dentist" }),
    ],
  });
  await phone.tap("Running late");
  await expectShown(phone.text("09:30–10:30"));
  await phone.tap("Shift");
  await expectShown(
    phone.button("Gym, 09:30–10:30, Planned"),
    phone.button("Dentist, 11:00–12:00, Planned"),
  );
});

test("settling five days away takes two taps", async ({ signedIn }) => {
  const unattended = ["06:00", "07:00", "08:00"].flatMap((clock) =>
    pastBlocks(clock, "mmmmm", { status: "planned" }),
  );
  const phone = await signedIn({
    blocks: [aBlock("2027-01-04 18:00", { status: "done" }), ...unattended],
  });
  await expectShown(phone.button(/^Move ‘Gym’/));
  await phone.tap("15 blocks marked missed Catch up");
  await phone.tap("I was away");
  await expectShown(phone.text("Away 6 Jan – 10 Jan"));
  await expectNone(phone.button(/Catch up$|^Move ‘Gym’/));
});

test("a swipe finishes or skips a block, and a hold and drag moves it", async ({
  signedIn,
}) => {
  const phone = await signedIn(ONE_BLOCK);
  const block = phone.block("Gym");
  await drag(block, [0, 138], () => phone.page.clock.runFor(400));
  await expectShown(phone.button("Gym, 10:30–11:30, Planned"));
  await drag(block, [120, 0]);
  await expectShown(phone.block("Gym", "Done"));
  await drag(block, [-120, 0]);
  await expectShown(phone.block("Gym", "Skipped"));
});
