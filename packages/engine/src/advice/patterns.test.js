import {
  TODAY,
  aBlock,
  aPlan,
  aTask,
  aUser,
  act,
  at,
  pastBlocks,
} from "../../testing/index.js";
import { HOUR, advise, daysUntilPatterns, historyOf } from "../index.js";

// Too old to be scored, but it starts the history.
const FIRST_BLOCK = aBlock("2026-11-01 12:00", { status: "done" });

const found = (kind, blocks, fields) =>
  advise(
    aPlan({ blocks: [FIRST_BLOCK, ...blocks], plus: true, ...fields }),
  ).patterns.filter((each) => each.kind === kind);

test("patterns need seven days of history, counting today", () => {
  const planWith = (outcomes) =>
    aPlan({ blocks: pastBlocks("07:00", outcomes) });
  expect(
    ["", "mmmmm", "mmmmmm"].map((outcomes) =>
      daysUntilPatterns(planWith(outcomes)),
    ),
  ).toEqual([7, 1, 0]);
  expect(advise(planWith("mmmmm"))).toEqual({
    patterns: [],
    recommendations: [],
  });
  expect(daysUntilPatterns({ ...planWith("m"), firstDate: "2025-01-01" })).toBe(
    0,
  );
});

test.each([
  ["fakeMorning", "07:00", "mmmm", 0],
  ["fakeMorning", "07:00", "dmmms", 1],
  ["fakeMorning", "07:00", "dmmmmm", 1],
  ["fakeMorning", "07:00", "dddmmmmm", 1],
  ["fakeMorning", "07:00", "ddmmm", 0],
  ["fakeMorning", "07:00", "dddmmmm", 0],
  ["fakeMorning", "07:00", "mmmmr", 0],
  ["fakeMorning", "08:59", "mmmmm", 1],
  ["fakeMorning", "09:00", "mmmmm", 0],
  ["fakeMorning", "09:01", "mmmmm", 0],
  ["ignoredSlot", "20:00", "mmm", 0],
  ["ignoredSlot", "20:00", "dmms", 1],
  ["ignoredSlot", "20:00", "dmmmm", 1],
  ["ignoredSlot", "20:00", "ddmmmmm", 1],
  ["ignoredSlot", "20:00", "dddmmmmmmm", 0],
  ["ignoredSlot", "20:00", "ddmmmm", 0],
  ["repeatMiss", "20:00", "mmmdddmm", 0],
  ["repeatMiss", "20:00", "dddmdsdm", 1],
  ["repeatMiss", "20:00", "dmmmm", 1],
  ["repeatMiss", "20:00", "mmmrrr", 1],
])("%s at %s after %s is found %i times", (kind, clock, outcomes, count) => {
  expect(found(kind, pastBlocks(clock, outcomes))).toHaveLength(count);
});

describe("overload", () => {
  const tomorrow = (minutes) => aBlock("2027-01-12 12:00", { minutes });

  // A 09:00–17:00 workday leaves 480 waking minutes, and 85% of that is 408.
  test.each([
    [407, 0],
    [408, 0],
    [409, 1],
  ])("%i planned minutes of 480 is found %i times", (minutes, count) => {
    expect(found("overload", [tomorrow(minutes)])).toHaveLength(count);
  });

  test.each([
    [7, 129, 0],
    [7, 130, 0],
    [7, 131, 1],
    [8, 131, 1],
    [6, 300, 0],
  ])(
    "after %i days of 100 done minutes, %i is found %i times",
    (days, minutes, count) => {
      const history = pastBlocks("18:00", "d".repeat(days) + "mmmmmmmm", {
        actualMinutes: 100,
      });
      expect(found("overload", [...history, tomorrow(minutes)])).toHaveLength(
        count,
      );
    },
  );

  test("available time follows waking hours that cross midnight", () => {
    const user = aUser({ wakeTime: "14:00", sleepTime: "02:00" });
    expect(found("overload", [tomorrow(500)], { user })).toMatchObject([
      { available: 540 },
    ]);
  });
});

test("the window is today and the 27 days before", () => {
  const counted = (date) =>
    historyOf(aPlan({ blocks: [aBlock(`${date} 04:00`, { status: "done" })] }))
      .overall.total;
  expect(
    ["2026-12-14", "2026-12-15", "2026-12-16", TODAY].map(counted),
  ).toEqual([0, 1, 1, 1]);
});

test("days away count in no pattern", () => {
  const user = aUser({ away: [{ from: "2027-01-09", to: "2027-01-10" }] });
  expect(found("fakeMorning", pastBlocks("07:00", "mmmmmm"), { user })).toEqual(
    [],
  );
});

test("a done block counts in the hour it was started, a failed one where first planned, each in its own zone", () => {
  const blocks = [
    aBlock("2027-01-08 07:00", {
      status: "done",
      actualStart: at("2027-01-08 19:10"),
    }),
    aBlock("2027-01-09 08:00", {
      status: "snoozed",
      originalStart: at("2027-01-09 07:00"),
    }),
    aBlock("2027-01-10 06:00", { status: "done", timeZone: "Asia/Tokyo" }),
  ];
  expect(historyOf(aPlan({ blocks })).outcomes.map(({ hour }) => hour)).toEqual(
    [19, 7, 6],
  );
});

test("repeat miss starts afresh after an accepted move", () => {
  const plan = aPlan({ blocks: pastBlocks("20:00", "ddmmmm") });
  const accepted = act(plan, "acceptMoves", advise(plan));
  expect(advise(plan).patterns).toMatchObject([{ kind: "repeatMiss" }]);
  expect(advise({ ...accepted, now: plan.now + HOUR }).patterns).toEqual([]);
});

test("a task with its own day-off time can slip on days off alone", () => {
  const blocks = pastBlocks("20:00", "dddddmmdddddmm");
  const withDayOffTime = (dayOffStartTime) => ({
    tasks: [aTask({ startTime: "20:00", dayOffStartTime })],
  });
  expect(found("repeatMiss", blocks, withDayOffTime(null))).toEqual([]);
  expect(found("repeatMiss", blocks, withDayOffTime("20:30"))).toMatchObject([
    { done: 0, total: 4 },
  ]);
});
