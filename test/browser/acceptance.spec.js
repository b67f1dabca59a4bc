import { dateAt } from "@hourkept/engine";
import { TODAY, ZONE, aBlock, at, pastBlocks } from "@hourkept/engine/testing";
import { livedPlan } from "../../dev/seeds/livedPlan.js";
import { PEOPLE } from "../../dev/seeds/people.js";
import { suppressOnlineEvents } from "../support/browser.js";
import { untilStored } from "../support/emulated.js";
import { expect, expectNone, expectShown, test } from "./fixtures.js";

const fiveBlocksOn = (date) =>
  [9, 10, 11, 12, 13].map((hour) =>
    aBlock(`${date} ${String(hour).padStart(2, "0")}:00`),
  );

// The server judges a subscription's expiry by the real clock.
const realToday = dateAt(Date.now(), ZONE);

test("check 1: block limit", async ({ signedIn }) => {
  const phone = await signedIn({ blocks: fiveBlocksOn(TODAY) });
  await phone.addBlock({ Task: "Sixth" });
  await expectShown(
    phone.sheet("Hourkept Plus"),
    phone.text("Mon 11 Jan is full"),
  );
  await phone.page.reload();
  await expectShown(phone.text("5/5"));
  await phone.goTo("Tasks");
  await expectShown(phone.button(/^Gym/));
  await expectNone(phone.text("Sixth"));
});

test("check 2: unlimited after purchase", async ({ signedIn }) => {
  const phone = await signedIn(
    { now: at(`${realToday} 08:00`), blocks: fiveBlocksOn(realToday) },
    { withFunctions: true },
  );
  await phone.addBlock({ Task: "Sixth" });
  await phone.tap("Subscribe");
  await phone.tap("Save");
  await expectShown(phone.block("Sixth", "Planned"));
  await expectNone(phone.text(/\d\/5/));
  await untilStored(
    phone.account.listOf("blocks"),
    (blocks) => blocks.length === 6,
  );
});

test("check 3: restore", async ({ signedIn }) => {
  const phone = await signedIn({ now: Date.now() }, { withFunctions: true });
  await phone.goTo("Settings");
  await expectShown(phone.button(/^Get Hourkept Plus/));
  await phone.tap("Restore purchases");
  await expectShown(
    phone.text("Plus is active."),
    phone.text(/^Active until/),
    phone.button("Manage subscription"),
  );
});

test("check 4: recurrence", async ({ signedIn }) => {
  const phone = await signedIn({ now: at("2027-01-10 12:00"), tasks: [] });
  await phone.goTo("Tasks");
  await phone.tap("Create a task");
  await phone.fill({ Title: "Read" });
  await phone.choose("Weekdays");
  await phone.tap("Save");
  await phone.goTo("Planner");
  for (const count of [1, 1, 1, 1, 1, 0, 0]) {
    await phone.tap("Next day");
    await expectShown(phone.text(`${count}/5`));
    await expect(phone.block("Read", "Planned")).toHaveCount(count);
  }
});

test("check 5: reschedule", async ({ signedIn }) => {
  const phone = await signedIn({ blocks: [aBlock(`${TODAY} 10:00`)] });
  await phone.block("Gym").click();
  await phone.tap("Reschedule");
  await phone.fill({ Date: "2027-01-12", "Start time": "14:00" });
  await phone.tap("Save");
  await phone.block("Gym", "Rescheduled").click();
  await phone.tap("Rescheduled to Tue 12 Jan, 14:00");
  await expectShown(
    phone.text("Planned"),
    phone.button("Rescheduled from Mon 11 Jan, 10:00"),
  );
});

test("check 6: missed", async ({ signedIn }) => {
  const phone = await signedIn({
    now: at(`${TODAY} 14:00`),
    blocks: [aBlock(`${TODAY} 10:00`)],
  });
  await expectShown(phone.block("Gym", "Missed"));
});

test("check 7: overnight", async ({ signedIn }) => {
  const phone = await signedIn();
  await phone.goTo("Settings");
  await phone.tap(/^Work schedule/);
  await phone.tap(/^Saturday/);
  await phone.fill({ "Work starts": "22:00", "Work ends": "06:00" });
  await phone.tap("Save");
  await phone.goTo("Planner");
  await phone.addBlock({
    Task: "Gym",
    Date: "2027-01-16",
    "Start time": "23:30",
    "Length in minutes": "90",
  });

  const block = phone.button("Gym, 23:30–01:00, Planned");
  const shift = phone.page.getByTestId("work-hours");
  await expectShown(phone.text("Sat 16 Jan"), block, shift, phone.text("1/5"));
  await phone.tap("Next day");
  await expectShown(phone.text("Sun 17 Jan"), block, shift, phone.text("0/5"));

  await block.click();
  await phone.tap("Edit");
  await phone.fill({ "Length in minutes": "120" });
  await phone.tap("Save");
  await expectShown(
    phone.button("Gym, 23:30–01:30, Planned"),
    phone.text("0/5"),
  );
});

test("check 8: fake morning", async ({ signedIn }) => {
  const phone = await signedIn({ blocks: pastBlocks("07:00", "dmmmmm") });
  await phone.goTo("Receipts");
  await expectShown(
    phone.text("Mornings aren't going to plan"),
    phone.text("You finished 1 of 6 blocks before 09:00."),
  );
  await phone.tap("Move ‘Gym’ 07:00 → 17:00");
  const row = (name) => phone.page.getByRole("group", { name });
  await expect(row(/contribution/)).toContainText([
    "0.300",
    "0.180",
    "0.100",
    "0.000",
  ]);
  await expect(row(/contribution/)).toHaveCount(4);
  await expect(row(/^Total/)).toContainText("0.580");
});

test("check 9: determinism", async ({ signedIn }) => {
  const first = await signedIn(
    livedPlan(PEOPLE[1], at(`${TODAY} 12:10`), ZONE),
  );
  const second = await first.another({
    timezoneId: "Asia/Tokyo",
    locale: "de-DE",
  });

  const adviceOn = async (phone) => {
    await phone.page.setViewportSize({ width: 390, height: 1600 });
    await phone.goTo("Receipts");
    await expectShown(phone.button(/^Shorten/));
    const explanations = [];
    for (const move of await phone.button(/^(Move|Shorten|Drop) /).all()) {
      await move.click();
      explanations.push(await phone.sheet("Why this move").innerText());
      await phone.tap("Close");
    }
    return explanations;
  };
  const advice = await adviceOn(first);
  expect(advice.length).toBeGreaterThan(2);
  expect(await adviceOn(second)).toEqual(advice);
});

for (const [variant, prepare] of [
  ["", undefined],
  [", with no online events", suppressOnlineEvents],
]) {
  test(`check 10: offline sync${variant}`, async ({ signedIn }) => {
    const phone = await signedIn(
      { blocks: [aBlock(`${TODAY} 09:00`)] },
      { prepare },
    );
    const other = await phone.another();
    const banner = phone.text("Offline — changes will sync");
    await phone.page.context().setOffline(true);
    await phone.tap("Mark Gym done");
    await expectShown(
      banner,
      phone.block("Gym", "Done"),
      other.block("Gym", "Planned"),
    );
    await phone.page.context().setOffline(false);
    await expect(other.block("Gym", "Done")).toBeVisible({ timeout: 10_000 });
    await expectNone(banner);
  });
}

test("check 11: weekly recap", async ({ signedIn }) => {
  const phone = await signedIn({
    blocks: [...pastBlocks("18:00", "dddmddd"), ...pastBlocks("20:00", "msm")],
  });
  await phone.goTo("Receipts");
  await phone.tap(/^Weekly recap/);
  await phone.tap("Previous week");
  await expectShown(phone.text("60%"), phone.text("6 of 10 blocks done"));
  await untilStored(
    phone.account.listOf("recaps"),
    ([recap]) => recap?.completionPct === 60,
  );
});
