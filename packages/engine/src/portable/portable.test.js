import { readFileSync } from "node:fs";
import Papa from "papaparse";
import {
  aBlock,
  aPlan,
  aSchedule,
  aTask,
  aUser,
  act,
  applied,
  pastBlocks,
} from "../../testing/index.js";
import { advise, groupedBy, receiptsBetween, weekOfShifts } from "../index.js";
import {
  backupJson,
  backupSizeError,
  historyCsv,
  readBackup,
  restoreSteps,
} from "./index.js";

const recordsOf = ({ user, workSchedule, tasks, blocks, recommendations }) => ({
  users: [user],
  schedules: [workSchedule],
  tasks,
  blocks,
  recommendations,
});
const fileOf = (plan) => backupJson(recordsOf(plan), plan.now);
const stepsFor = (plan, text) =>
  restoreSteps(readBackup(text).backup, recordsOf(plan), plan.now);
const restored = (plan, text) => {
  const writes = groupedBy(
    stepsFor(plan, text).filter(({ record }) => record),
    ({ kind }) => kind,
  );
  return applied(
    plan,
    Object.fromEntries(
      [...writes].map(([kind, steps]) => [
        kind,
        steps.map(({ record }) => record),
      ]),
    ),
  );
};

const original = aPlan({
  user: aUser({
    wakeTime: "06:00",
    away: [{ from: "2027-01-01", to: "2027-01-02" }],
  }),
  blocks: [
    ...pastBlocks("07:00", "dmmmm".repeat(5)),
    ...pastBlocks("19:00", "dddds".repeat(5)),
  ],
});
const emptyAccount = aPlan({
  user: aUser({
    id: "other",
    email: "other@example.com",
    timeZone: "Asia/Tokyo",
    updatedAt: original.now,
  }),
  workSchedule: aSchedule({ days: weekOfShifts([]), updatedAt: original.now }),
  tasks: [],
});

const reversedKeys = (key, value) =>
  value?.constructor?.name === "Object"
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test.each([
  ["as saved", (text) => text],
  ["with a byte-order mark", (text) => `\ufeff${text}`],
  [
    "with Windows line ends",
    (text) =>
      JSON.stringify(JSON.parse(text), null, 2).replaceAll("\n", "\r\n"),
  ],
  [
    "with its keys in another order",
    (text) => JSON.stringify(JSON.parse(text), reversedKeys),
  ],
])(
  "a backup %s gives an empty account the same receipts and advice",
  (name, saveAgain) => {
    const seenIn = (plan) =>
      JSON.stringify([
        receiptsBetween(plan, "2026-01-01", "2027-12-31"),
        advise(plan),
      ]).replaceAll('"other"', '"user"');
    const copy = restored(emptyAccount, saveAgain(fileOf(original)));
    expect(seenIn(copy)).toBe(seenIn(original));
    expect(copy.user).toMatchObject({
      id: "other",
      email: "other@example.com",
    });
  },
);

test("restoring a 50-block backup twice leaves 50 blocks", () => {
  const once = restored(emptyAccount, fileOf(original));
  expect(stepsFor(once, fileOf(original))).toEqual([]);
  expect(once.blocks).toHaveLength(50);
});

test("a restore revives what was deleted as a newer edit, and keeps what is newer", () => {
  const changed = act(
    act(original, "deleteTask", { id: "gym" }),
    "setOutcome",
    { blocks: [original.blocks[1]], status: "done" },
  );
  expect(stepsFor(changed, fileOf(original))).toMatchObject([
    { kind: "blocks", effect: "kept" },
    {
      kind: "tasks",
      effect: "revived",
      record: { deletedAt: null, updatedAt: original.now + 1 },
    },
  ]);
});

test("a restore never grants Plus or sets a server's field", () => {
  const forged = JSON.parse(fileOf(original));
  forged.entitlements = [{ id: "current", plus: true }];
  forged.users[0].plus = true;
  forged.blocks[0].overLimit = false;
  expect(
    JSON.stringify(stepsFor(emptyAccount, JSON.stringify(forged))),
  ).not.toMatch(/plus|overLimit/);
});

test.each([
  ["", "That file is empty."],
  ["Date,Start\n", "That file is not a Hourkept backup."],
  ["null", "That file is not a Hourkept backup."],
  ['{"tasks":[]}', "That file is not a Hourkept backup."],
  [
    fileOf(original).slice(0, 900),
    "That file is cut off or damaged, so it can't be read.",
  ],
  [
    fileOf(original).replace('"version":1', '"version":2'),
    "That backup was made by a newer version of Hourkept. Update the app first.",
  ],
  [
    fileOf(original).replace('"minutes":60', '"minutes":0'),
    'That backup is damaged: block 1 has a bad "minutes".',
  ],
  [
    fileOf(original).replace('"planDate":"2026', '"planDate":"2025'),
    'That backup is damaged: block 1 has a bad "planDate".',
  ],
  [
    fileOf(original).replace('"tasks"', '"other"'),
    "That backup is damaged: its tasks are missing.",
  ],
])("bad file %# is refused with its cause", (text, error) => {
  expect(readBackup(text)).toEqual({ error });
});

test("a file over 50 MB is refused by its size", () => {
  expect(
    [0, 1].map((over) => backupSizeError(50 * 1024 * 1024 + over)),
  ).toEqual([null, "That file is over 50 MB, the limit for a backup."]);
});

test("a version 1 backup, frozen as released, still restores whole", () => {
  const copy = restored(
    emptyAccount,
    readFileSync(`${__dirname}/../../testing/backup-v1.json`, "utf8"),
  );
  expect(copy.tasks).toMatchObject([{ title: "Gym", startTime: "17:00" }]);
  expect([copy.blocks.length, copy.recommendations.length]).toEqual([6, 1]);
});

test("the CSV has the same columns on every row, its text intact and no formula", () => {
  const titles = ['Read, "slowly"', "=1+1", "晨跑", "a;b"];
  const plan = aPlan({
    tasks: titles.map((title, index) => aTask({ id: `t${index}`, title })),
    blocks: titles.map((_, index) =>
      aBlock(`2027-01-0${index + 1} 23:30`, {
        taskId: `t${index}`,
        skipReason: "@a\nb",
      }),
    ),
  });
  const csv = historyCsv(recordsOf(plan), plan.now);
  const [header, ...rows] = Papa.parse(csv).data;
  expect(csv[0]).toBe("\ufeff");
  expect(rows.map((row) => row.length)).toEqual(Array(4).fill(header.length));
  expect(rows.map((row) => row[3])).toEqual([
    'Read, "slowly"',
    "'=1+1",
    "晨跑",
    "a;b",
  ]);
  expect(rows[2]).toEqual([
    "2027-01-03",
    "23:30",
    "00:30",
    "晨跑",
    "missed",
    "60",
    "0",
    "",
    "0",
    "'@a\nb",
    "Europe/London",
  ]);
});
