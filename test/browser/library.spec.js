import { aTask } from "@hourkept/engine/testing";
import { expect, expectNone, expectShown, test } from "./fixtures.js";

test("the Task Editor names bad input, previews dates, asks before discarding and saves once", async ({
  signedIn,
}) => {
  const phone = await signedIn({ tasks: [] });
  await phone.goTo("Tasks");
  await phone.tap("New task");
  await phone.choose("Every few days");
  await phone.fill({
    Title: "x".repeat(81),
    "Length in minutes": "721",
    "Every how many days": "0",
    Notes: "x".repeat(501),
  });
  await phone.tap("Save");
  await expect(phone.sheet("New task").getByRole("alert")).toHaveText([
    /80 characters/,
    /5 to 720/,
    /1 to 365/,
    /500 characters/,
  ]);

  await phone.fill({
    Title: "Water plants",
    "Length in minutes": "１０",
    "Every how many days": "3",
    Notes: "",
  });
  await expectShown(phone.text(/^Mon 11\sJan, Thu 14\sJan, Sun 17\sJan/));
  await phone.tap("Cancel");
  await phone.tap("Keep editing");
  await phone.button("Save").evaluate((save) => [save.click(), save.click()]);
  await expect(phone.button(/^Water plants 10 min · Every 3 days/)).toHaveCount(
    1,
  );
});

test("the library searches without accents, and archives, restores and deletes", async ({
  signedIn,
}) => {
  const phone = await signedIn({
    tasks: [aTask(), aTask({ id: "cafe", title: "Café run" })],
  });
  await phone.goTo("Tasks");
  await phone.fill({ "Search tasks": " CAFE" });
  await expectNone(phone.button(/^Gym/));
  for (const [button, list] of [
    ["Archive", "Archived"],
    ["Unarchive", "Active"],
  ]) {
    await phone.tap(/^Café run/);
    await phone.tap(button);
    await expectShown(phone.text("No task matches"));
    await phone.choose(list);
  }
  for (const button of [/^Café run/, "Delete", "Delete task"])
    await phone.tap(button);
  await expectShown(phone.text("No task matches"));
});
