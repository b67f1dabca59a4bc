import { MINUTE, weekOfShifts } from "@hourkept/engine";
import { TODAY, aBlock, aSchedule, aTask, at } from "@hourkept/engine/testing";
import { expect, expectNone, expectShown, test } from "./fixtures.js";

const daily = (startTime) => [
  aTask({ recurrence: { kind: "daily" }, startTime }),
];

test("on a 25-hour day the now line and a block sit at their mark, and the night shift is nine hours", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    now: at("2027-10-31 09:30"),
    workSchedule: aSchedule({ days: weekOfShifts([5], "22:00", "06:00") }),
    blocks: [aBlock("2027-10-31 09:30")],
  });
  const { page } = phone;
  await expect(page.getByText("01:00", { exact: true })).toHaveCount(2);
  const middleOf = async (clock) => {
    const { y, height } = await page
      .getByText(clock, { exact: true })
      .boundingBox();
    return y + height / 2;
  };
  const [nine, ten] = [await middleOf("09:00"), await middleOf("10:00")];
  for (const drawn of [page.getByTestId("now-line"), phone.block("Gym")]) {
    expect(((await drawn.boundingBox()).y - nine) / (ten - nine)).toBeCloseTo(
      0.5,
      1,
    );
  }

  const shiftHours = async () =>
    (await page.getByTestId("work-hours").boundingBox()).height / (ten - nine);
  expect(await shiftHours()).toBe(7);
  await phone.tap("Previous day");
  await expect.poll(shiftHours).toBe(2);
});

test("left open across midnight, today, the counter and missed blocks move on", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    now: at(`${TODAY} 23:50`),
    blocks: [
      aBlock(`${TODAY} 21:00`),
      aBlock("2027-01-12 09:00"),
      aBlock("2027-01-12 11:00"),
    ],
  });
  await expectShown(phone.text("1/5"), phone.block("Gym", "Planned"));
  await phone.page.clock.fastForward(11 * MINUTE);
  await expectShown(phone.text("Tue 12 Jan"), phone.text("2/5"));
  await phone.tap("Previous day");
  await expectShown(phone.block("Gym", "Missed"));
});

test("a phone in another zone is offered a switch, and then re-timing", async ({
  signedIn,
}) => {
  const phone = await signedIn(
    { tasks: daily("18:00") },
    { timezoneId: "America/New_York", locale: "en-US" },
  );
  await phone.addBlock({ Task: "Lunch", "Start time": "12:30" });
  await expectShown(phone.button("Lunch, 12:30 pm–1:00 pm, Planned"));
  await phone.tap(/^Your phone is on New York time/);
  await expectShown(phone.button("Gym, 1:00 pm–2:00 pm, Planned"));
  await phone.tap(/Re-time$/);
  await expectShown(
    phone.button("Gym, 6:00 pm–7:00 pm, Planned"),
    phone.button("Lunch, 7:30 am–8:00 am, Planned"),
  );
});

test("a far occurrence can be edited or deleted alone, or with those that follow", async ({
  signedIn,
}) => {
  const phone = await signedIn({ tasks: daily("18:00") });
  const deleteIt = async (choice) => {
    await phone.tap("Gym, 19:00–20:00, Planned");
    await phone.tap("Delete");
    await phone.tap(choice);
    await phone.tap("Next day");
  };
  await phone.showDate("2027-06-01");
  await phone.block("Gym").click();
  await phone.tap("Edit");
  await phone.choose("This and following");
  await phone.fill({ "Start time": "19:00" });
  await phone.tap("Save");
  await deleteIt("This one");
  await deleteIt("This and following");
  await expectShown(phone.text("No blocks this day — add one"));
  await phone.tap("Today");
  await expectShown(phone.button("Gym, 18:00–19:00, Planned"));
});

test("an occurrence that a full day has no room for can be moved to another", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    tasks: [
      aTask(),
      aTask({
        id: "read",
        title: "Read",
        recurrence: { kind: "weekly", days: [0] },
        startTime: "20:00",
      }),
    ],
    blocks: [10, 11, 12, 13, 14].map((hour) => aBlock(`${TODAY} ${hour}:00`)),
  });
  await phone.tap("1 block not placed");
  await phone.tap("Move");
  await phone.fill({ Date: "2027-01-12" });
  await phone.tap("Save");
  await expectShown(phone.text("Everything has a place"));
  await phone.tap("Close");
  await phone.tap("Next day");
  await expectShown(phone.block("Read", "Planned"));
});

test("one date can be taken off, and dates away pause a series", async ({
  signedIn,
}) => {
  const phone = await signedIn({ tasks: daily("18:00") });
  await phone.tap(/^Work 09:00–17:00/);
  await phone.toggle("Working this day").click();
  await phone.tap("Save");
  await expectShown(phone.button(/^Day off/));

  await phone.goTo("Settings");
  await expectShown(phone.text("Mon–Fri · 09:00–17:00"));
  for (const button of [/^Dates away/, "Add dates", "Save", "Close"])
    await phone.tap(button);
  await phone.goTo("Planner");
  await expectNone(phone.block("Gym"));
  for (const button of [/^Away/, "11 Jan 1 day", "Remove these dates", "Close"])
    await phone.tap(button);
  await expectShown(phone.block("Gym", "Planned"));
});
