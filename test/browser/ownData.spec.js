import { readFile } from "node:fs/promises";
import { aBlock, aTask, pastBlocks } from "@hourkept/engine/testing";
import { expect, expectShown, test } from "./fixtures.js";

const HISTORY = {
  tasks: [
    aTask({ title: 'Read, "slowly"' }),
    aTask({ id: "sum", title: "=1+1" }),
    aTask({ id: "run", title: "晨跑" }),
  ],
  blocks: [
    aBlock("2025-03-01 18:00", { taskId: "sum", status: "done" }),
    aBlock("2025-03-02 18:00", { taskId: "run", status: "done" }),
    ...pastBlocks("07:00", "dmmmmm"),
  ],
};

const openOwnData = async (phone) => {
  await phone.goTo("Settings");
  await phone.tap(/^Your data/);
  return phone;
};

const download = async (phone, button) => {
  const [file] = await Promise.all([
    phone.page.waitForEvent("download"),
    phone.tap(button),
  ]);
  return readFile(await file.path(), "utf8");
};

const upload = async (phone, text) => {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent("filechooser"),
    phone.tap(/^Restore a backup/),
  ]);
  await chooser.setFiles({
    name: "backup.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
};

test("under a Spanish locale the CSV holds old months, its text intact and no formula", async ({
  signedIn,
}) => {
  const phone = await openOwnData(await signedIn(HISTORY, { locale: "es-ES" }));
  const rows = (await download(phone, /^Export history/)).split("\r\n");
  expect(rows.slice(1, 4)).toEqual([
    `"2025-03-01","18:00","19:00","'=1+1","done",60,60,,0,,"Europe/London"`,
    `"2025-03-02","18:00","19:00","晨跑","done",60,60,,0,,"Europe/London"`,
    `"2027-01-05","07:00","08:00","Read, ""slowly""","done",60,60,,0,,"Europe/London"`,
  ]);
});

test("a backup gives an empty account the same receipts and advice, and a cut-off one changes nothing", async ({
  signedIn,
}) => {
  const first = await openOwnData(await signedIn(HISTORY));
  const backup = await download(first, /^Save a backup/);
  const second = await openOwnData(await signedIn({ tasks: [] }));
  await upload(second, backup.slice(0, 500));
  await expectShown(
    second.text("That file is cut off or damaged, so it can't be read."),
  );

  await upload(
    second,
    `\ufeff${JSON.stringify(JSON.parse(backup), null, 2).replaceAll("\n", "\r\n")}`,
  );
  await expectShown(second.text("Adds 8 blocks; 3 tasks."));
  await second.tap("Restore");
  await expectShown(second.text("Backup restored."));

  const receiptsOn = async (phone) => {
    await phone.tap("Close");
    await phone.page.setViewportSize({ width: 390, height: 2000 });
    await phone.goTo("Receipts");
    await expectShown(phone.button(/^Tue 5\sJan/), phone.button(/^Move /));
    return (await phone.page.getByRole("button").allInnerTexts()).sort();
  };
  expect(await receiptsOn(second)).toEqual(await receiptsOn(first));
});
