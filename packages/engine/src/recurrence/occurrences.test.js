import {
  TODAY,
  ZONE,
  aBlock,
  aPlan,
  aTask,
  aUser,
  act,
  at,
  reconciled,
} from "../../testing/index.js";
import {
  blocksPlannedOn,
  clockAt,
  hasOccurrencesToRetime,
  isLive,
  nextDates,
  notPlacedOn,
  planOccurrences,
  receiptsBetween,
  remindersFor,
  sortedBy,
} from "../index.js";

const NEW_YORK = "America/New_York";
const DAILY = { kind: "daily" };

const withSeries = (task, plan) =>
  reconciled(
    aPlan({
      tasks: [aTask({ recurrence: DAILY, startTime: "18:00", ...task })],
      ...plan,
    }),
  );
const live = (plan) =>
  sortedBy(plan.blocks.filter(isLive), (block) => block.start);
const daysOf = (plan) =>
  live(plan).map(({ planDate }) => Number(planDate.slice(8)));
const on = (plan, day) => blocksPlannedOn(plan, `2027-01-${day}`);
const clocksOn = (plan, ...days) =>
  days.flatMap((day) => on(plan, day).map(({ start }) => clockAt(start, ZONE)));

test.each([
  [{ kind: "none" }, []],
  [DAILY, [11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25]],
  [{ kind: "weekdays" }, [11, 12, 13, 14, 15, 18, 19, 20, 21, 22, 25]],
  [{ kind: "weekly", days: [2, 6] }, [13, 17, 20, 24]],
  [{ kind: "everyN", n: 5 }, [15, 20, 25]],
])("%j is stored for today and the next 14 days", (recurrence, days) => {
  const plan = withSeries({ recurrence, anchorDate: "2027-01-10" });
  expect(daysOf(plan)).toEqual(days);
  expect(nextDates(plan, plan.tasks[0], 3)).toEqual(
    days.slice(0, 3).map((day) => `2027-01-${day}`),
  );
});

test("an occurrence has a fixed id, and loses to any edit by a person", () => {
  expect(on(withSeries(), 11)).toMatchObject([
    {
      id: "cf105c12-db88-5bf6-a41b-f411aadfbdc3",
      updatedAt: 0,
      origin: "recurrence",
    },
  ]);
});

test("an occurrence that has already ended is not created", () => {
  expect(daysOf(withSeries({ startTime: "07:00" }))[0]).toBe(12);
  expect(daysOf(withSeries({ startTime: "07:01" }))[0]).toBe(11);
});

test("a deleted Wednesday stays empty, and Thursday is intact", () => {
  const plan = withSeries({ recurrence: { kind: "weekdays" } });
  const after = reconciled(
    act(plan, "deleteBlock", { block: on(plan, 13)[0] }),
  );
  expect(daysOf(after).slice(0, 4)).toEqual([11, 12, 14, 15]);
});

test("an occurrence edited to another day does not come back", () => {
  const plan = withSeries({
    recurrence: { kind: "weekly", days: [0, 2, 4] },
    endDate: "2027-01-15",
  });
  const after = act(plan, "moveBlock", {
    block: on(plan, 13)[0],
    start: at("2027-01-14 18:00"),
    minutes: 60,
  });
  expect(daysOf(reconciled(after))).toEqual([11, 14, 15]);
});

test("an occurrence moved far into the past does not come back either", () => {
  const plan = withSeries();
  const after = act(plan, "moveBlock", {
    block: on(plan, 13)[0],
    start: at("2026-06-01 18:00"),
    minutes: 60,
  });
  expect(on(reconciled(after), 13)).toEqual([]);
});

test("changing a series twice leaves one block today, and the past untouched", () => {
  let plan = {
    ...withSeries({}, { now: at("2027-01-10 08:00") }),
    now: at("2027-01-11 09:00"),
  };
  for (const startTime of ["19:00", "20:00"])
    plan = act(plan, "saveTask", { id: "gym", startTime });
  expect(clocksOn(plan, 10, 11, 12)).toEqual(["18:00", "20:00", "20:00"]);
});

test("a series moved to a time that has passed keeps today's block where it was", () => {
  expect(
    clocksOn(
      act(withSeries(), "saveTask", { id: "gym", startTime: "06:00" }),
      11,
      12,
    ),
  ).toEqual(["18:00", "06:00"]);
});

test.each([
  ["09:00", "2027-03-13", "2027-03-13T14:00Z"],
  ["09:00", "2027-03-14", "2027-03-14T13:00Z"],
  ["02:30", "2027-03-14", "2027-03-14T03:30-04:00"],
  ["01:30", "2027-11-07", "2027-11-07T05:30Z"],
])("in New York, daily %s on %s is once at %s", (startTime, date, instant) => {
  const plan = withSeries(
    { startTime },
    { user: aUser({ timeZone: NEW_YORK }), now: Date.parse(date) },
  );
  expect(blocksPlannedOn(plan, date).map(({ start }) => start)).toEqual([
    Date.parse(instant),
  ]);
});

test("a zone change moves nothing until re-timing is accepted, and never the past", () => {
  const london = reconciled({
    ...withSeries({ startTime: "07:00" }, { now: at("2027-01-08 06:00") }),
    now: at("2027-01-11 15:00"),
  });
  const moved = act(london, "saveProfile", { timeZone: NEW_YORK });
  expect(moved.blocks).toEqual(london.blocks);
  expect(hasOccurrencesToRetime(moved)).toBe(true);

  const retimed = act(moved, "retimeOccurrences");
  expect(
    remindersFor(retimed).map((reminder) => clockAt(reminder.at, NEW_YORK)),
  ).toEqual(Array(14).fill("07:00"));
  expect(receiptsBetween(retimed, "2027-01-01", TODAY)).toEqual(
    receiptsBetween(london, "2027-01-01", TODAY),
  );
  expect(hasOccurrencesToRetime(retimed)).toBe(false);
});

test.each([
  [
    "archiving",
    ["archiveTask", { id: "gym" }],
    ["saveTask", { id: "gym", archived: false }],
  ],
  [
    "dropping a weekday",
    ["saveTask", { id: "gym", recurrence: { kind: "weekly", days: [0] } }],
    ["saveTask", { id: "gym", recurrence: DAILY }],
  ],
  [
    "being away",
    ["saveAway", { ranges: [{ from: "2027-01-12", to: "2027-01-13" }] }],
    ["saveAway", { ranges: [], replacing: { from: "2027-01-12" } }],
  ],
])(
  "occurrences removed by %s come back when the reason goes",
  (name, remove, restore) => {
    const without = act(withSeries(), ...remove);
    expect(on(without, 12)).toEqual([]);
    expect(daysOf(act(without, ...restore))).toEqual(daysOf(withSeries()));
  },
);

test("deleting a task keeps its title and its past, and removes what lies ahead", () => {
  const blocks = [
    aBlock("2027-01-10 18:00", { status: "done" }),
    aBlock("2027-01-12 07:00"),
  ];
  const plan = act(withSeries({}, { blocks }), "deleteTask", { id: "gym" });
  expect(daysOf(plan)).toEqual([10]);
  expect(plan.tasks).toMatchObject([{ title: "Gym", deletedAt: plan.now }]);
});

test("an occurrence whose task has not arrived is left alone", () => {
  expect(planOccurrences({ ...withSeries(), tasks: [] }).blocks).toEqual([]);
});

test("with no time chosen, a series takes the first free one in its part of the day, once", () => {
  const blocks = [aBlock("2027-01-12 17:00", { taskId: "other" })];
  const task = { startTime: null, preferredPart: "evening" };
  const plan = withSeries(task, { blocks });
  expect(clocksOn(plan, 11, 16)).toEqual(["18:00", "18:00"]);
  expect(
    clocksOn(reconciled({ ...plan, now: at("2027-01-14 08:00") }), 27),
  ).toEqual(["18:00"]);

  const saved = act(aPlan({ blocks }), "saveTask", {
    id: "gym",
    recurrence: DAILY,
    ...task,
  });
  expect(saved.tasks[0].startTime).toBe("18:00");
});

test("a day off takes the day-off time, also when it is a one-off", () => {
  const plan = act(withSeries({ dayOffStartTime: "10:00" }), "saveShiftOn", {
    date: "2027-01-13",
    shift: { enabled: false, start: "09:00", end: "17:00" },
  });
  expect(clocksOn(plan, 12, 13, 16, 20)).toEqual([
    "18:00",
    "10:00",
    "10:00",
    "18:00",
  ]);
});

test("on a full free day the oldest tasks are placed, and the rest wait for room", () => {
  const tasks = [6, 5, 4, 3, 2, 1].map((age) =>
    aTask({
      id: `t${age}`,
      createdAt: 100 - age,
      recurrence: DAILY,
      startTime: "18:00",
    }),
  );
  const plan = reconciled(aPlan({ tasks }));
  expect(planOccurrences(plan)).toMatchObject({
    blocks: [],
    notPlaced: Array(15).fill({ taskId: "t1" }),
  });

  const roomy = act(plan, "deleteBlock", { block: on(plan, 11)[0] });
  expect(notPlacedOn(roomy, TODAY)).toEqual([]);
  const undone = act(roomy, "undo", roomy.undo);
  expect(notPlacedOn(undone, TODAY)).toMatchObject([{ taskId: "t1" }]);
});

test("a far date shows its occurrence, which is stored once touched", () => {
  const plan = withSeries();
  const [block] = blocksPlannedOn(plan, "2027-06-01");
  expect(plan.blocks).not.toContainEqual(block);
  const after = act(plan, "setOutcome", { blocks: [block], status: "skipped" });
  expect(blocksPlannedOn(after, "2027-06-01")).toMatchObject([
    { id: block.id, status: "skipped" },
  ]);
  expect(
    blocksPlannedOn(act(after, "undo", after.undo), "2027-06-01"),
  ).toMatchObject([{ status: "planned" }]);
});

describe("this and following", () => {
  const moveFrom = (plan, day, when) =>
    act(plan, "moveFollowing", {
      block: on(plan, day)[0],
      start: at(when),
      minutes: 60,
    });

  test("changes the time from one date on, and leaves one task", () => {
    const plan = moveFrom(
      moveFrom(withSeries(), 14, "2027-01-14 19:00"),
      30,
      "2027-01-30 20:00",
    );
    expect(clocksOn(plan, 13, 14, 29, 30, 31)).toEqual([
      "18:00",
      "19:00",
      "19:00",
      "20:00",
      "20:00",
    ]);
    expect(plan.tasks).toHaveLength(1);
  });

  test("swaps a weekly series' weekday without doubling or dropping a day", () => {
    const plan = withSeries({ recurrence: { kind: "weekly", days: [0, 2] } });
    expect(daysOf(moveFrom(plan, 11, "2027-01-14 18:00"))).toEqual([
      13, 14, 20, 21,
    ]);
    expect(daysOf(moveFrom(plan, 13, "2027-01-12 18:00"))).toEqual([
      11, 12, 18, 19, 25,
    ]);
  });

  test("deletes later blocks too, even ones that were moved", () => {
    let plan = withSeries();
    plan = act(plan, "snoozeBlock", { block: on(plan, 16)[0], minutes: 15 });
    expect(
      daysOf(act(plan, "deleteFollowing", { block: on(plan, 14)[0] })),
    ).toEqual([11, 12, 13]);
  });
});
