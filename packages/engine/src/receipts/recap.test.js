import {
  TODAY,
  aBlock,
  aPlan,
  aUser,
  pastBlocks,
} from "../../testing/index.js";
import { receiptsBetween, weeklyRecap } from "../index.js";

const LAST_MONDAY = "2027-01-04";
const week = [
  ...pastBlocks("18:00", "dddmddd"),
  ...pastBlocks("07:00", "msm", { taskId: "run", minutes: 30 }),
];

test("ten blocks with six done is 60%, whatever was rescheduled or deleted", () => {
  const ignored = [
    aBlock("2027-01-05 12:00", { status: "rescheduled" }),
    aBlock("2027-01-05 13:00", { deletedAt: 1 }),
  ];
  const recap = weeklyRecap(
    aPlan({ blocks: [...week, ...ignored] }),
    LAST_MONDAY,
  );
  expect(recap).toMatchObject({
    completionPct: 60,
    plannedMin: 510,
    doneMin: 360,
    topMisses: ["run", "gym"],
    missCounts: [3, 1],
  });
  expect(recap.perDay.map(({ doneMin }) => doneMin)).toEqual([
    60, 60, 60, 0, 60, 60, 60,
  ]);
});

test("it names ignored hours and overloaded days", () => {
  const blocks = [
    ...week,
    aBlock("2026-12-20 07:00"),
    aBlock("2027-01-06 10:00", { minutes: 400 }),
  ];
  expect(weeklyRecap(aPlan({ blocks }), LAST_MONDAY)).toMatchObject({
    ignoredSlots: ["07:00"],
    overloadDays: ["2027-01-06"],
  });
});

test("days away are left out, and an empty week is 0%", () => {
  const user = aUser({ away: [{ from: "2027-01-07", to: "2027-01-10" }] });
  expect(weeklyRecap(aPlan({ blocks: week, user }), LAST_MONDAY)).toMatchObject(
    { completionPct: 100, topMisses: [] },
  );
  expect(weeklyRecap(aPlan(), LAST_MONDAY).completionPct).toBe(0);
});

test("completion counts blocks still to come, adherence does not, and actual minutes beat planned", () => {
  const plan = aPlan({
    blocks: [
      aBlock(`${TODAY} 06:00`, { status: "done", actualMinutes: 25 }),
      aBlock(`${TODAY} 23:30`, { minutes: 90 }),
    ],
  });
  expect(weeklyRecap(plan, TODAY).completionPct).toBe(50);
  expect(receiptsBetween(plan, TODAY, "2027-01-12")).toMatchObject([
    { date: TODAY, plannedMin: 150, doneMin: 25, adherencePct: 100, open: 1 },
  ]);
});
