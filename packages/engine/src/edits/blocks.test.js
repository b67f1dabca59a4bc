import {
  TODAY,
  aBlock,
  aPlan,
  aTask,
  aUser,
  act,
  at,
  pastBlocks,
  reconciled,
} from "../../testing/index.js";
import {
  HOUR,
  MINUTE,
  blocksShownOn,
  conflictsOf,
  daysToCatchUp,
  findById,
  followsSeries,
  hasPlus,
  rangesAway,
  statusAt,
  usualLengthOf,
} from "../index.js";

const block = aBlock(`${TODAY} 10:00`);
const withBlock = (fields) => aPlan({ blocks: [block], ...fields });
const dayOf = (date, count, fields) =>
  Array.from({ length: count }, (_, index) =>
    aBlock(`${date} ${12 + index}:00`, fields),
  );

describe("the free limit", () => {
  const full = dayOf("2027-01-12", 5);
  const late = aBlock(`${TODAY} 23:30`);
  const moved = aBlock("2027-01-12 08:00", { status: "rescheduled" });
  const slot = { start: at("2027-01-12 20:00"), minutes: 30 };

  test.each([
    ["addBlock", { id: "new", title: "New", ...slot }],
    ["addBlock", { id: "new", taskId: "gym", done: true, ...slot }],
    ["moveBlock", { block: late, ...slot }],
    ["rescheduleBlock", { block: late, ...slot }],
    ["moveToNextDay", { block: late }],
    ["snoozeBlock", { block: late, minutes: 30 }],
    ["pushRestOfToday", { minutes: 30 }],
    ["setOutcome", { blocks: [moved], status: "done" }],
  ])("refuses a sixth block by %s, except with Plus", (name, input) => {
    const plan = aPlan({ blocks: [...full, late, moved] });
    expect(act(plan, name, input).refusal).toEqual({ fullDate: "2027-01-12" });
    expect(act({ ...plan, plus: true }, name, input).refusal).toBeNull();
  });

  test.each([
    [{ status: "skipped" }, true],
    [{ status: "missed" }, true],
    [{ status: "rescheduled" }, false],
    [{ deletedAt: 1 }, false],
  ])("counts blocks with %j: %s", (fields, counts) => {
    const plan = aPlan({ blocks: dayOf("2027-01-12", 5, fields) });
    expect(
      Boolean(
        act(plan, "addBlock", { id: "new", taskId: "gym", ...slot }).refusal,
      ),
    ).toBe(counts);
  });

  test("leaves blocks made under Plus usable within their day", () => {
    const plan = aPlan({ blocks: dayOf("2027-01-12", 8) });
    const [first] = plan.blocks;
    expect(
      act(plan, "setOutcome", { blocks: [first], status: "done" }).refusal,
    ).toBeNull();
    expect(
      act(plan, "moveBlock", { block: first, ...slot }).refusal,
    ).toBeNull();
    expect(
      act(plan, "rescheduleBlock", { block: first, ...slot }).refusal,
    ).toBeNull();
  });

  test("Plus holds until it expires, and an unknown entitlement is free", () => {
    const entitlement = { plus: true, expiresAt: 100 };
    expect([
      hasPlus(entitlement, 99),
      hasPlus(entitlement, 100),
      hasPlus(undefined, 0),
    ]).toEqual([true, false, false]);
  });
});

test.each([
  ["23:00", 60, [1, 0]],
  ["23:00", 120, [1, 1]],
])(
  "a block at %s for %i minutes shows on its days, also after an edit",
  (clock, minutes, shown) => {
    const late = aBlock(`${TODAY} ${clock}`, { minutes: 30 });
    const plan = act(aPlan({ blocks: [late] }), "reviseBlock", {
      block: late,
      taskId: "gym",
      start: late.start,
      minutes,
    });
    expect(
      [TODAY, "2027-01-12"].map((date) => blocksShownOn(plan, date).length),
    ).toEqual(shown);
    expect(plan.blocks[0].planDate).toBe(TODAY);
  },
);

test.each([
  [4, false],
  [5, true],
  [720, true],
  [721, false],
  [NaN, false],
])("a length of %d is allowed: %s", (minutes, allowed) => {
  const { refusal } = act(aPlan(), "addBlock", {
    id: "new",
    taskId: "gym",
    start: block.start,
    minutes,
  });
  expect(refusal?.errors.minutes).toBe(
    allowed ? undefined : "Enter 5 to 720 whole minutes (12 hours).",
  );
});

test("a typed title reuses its namesake in the library, whatever its case and spaces", () => {
  const plan = act(aPlan(), "addBlock", {
    id: "new",
    title: "  gYM ",
    start: block.start,
    minutes: 30,
  });
  expect([plan.tasks.length, plan.blocks[0].taskId]).toEqual([1, "gym"]);
});

test("an overlap is flagged, and touching ends are not one", () => {
  const clashes = (clock) =>
    conflictsOf(withBlock(), { start: at(`${TODAY} ${clock}`), minutes: 30 });
  expect(clashes("10:45")).toEqual({
    blocks: [block],
    work: true,
    sleep: false,
  });
  expect(clashes("11:00").blocks).toEqual([]);
  expect(clashes("22:45")).toEqual({ blocks: [], work: false, sleep: true });
});

test("an open block is missed two hours after its end, unless it was not placed", () => {
  const due = at(`${TODAY} 13:00`);
  expect([statusAt(block, due - 1), statusAt(block, due)]).toEqual([
    "planned",
    "missed",
  ]);
  expect(statusAt({ ...block, status: "snoozed" }, due)).toBe("missed");
  expect(statusAt({ ...block, overLimit: true }, due)).toBe("planned");
});

test("snoozing shifts from the later of the start and now, and counts", () => {
  const once = act(withBlock(), "snoozeBlock", { block, minutes: 15 });
  expect(once.blocks[0].start).toBe(at(`${TODAY} 10:15`));
  const twice = act(
    { ...once, now: at(`${TODAY} 11:00`) + 20_000 },
    "snoozeBlock",
    { block, minutes: 30 },
  );
  expect(twice.blocks).toMatchObject([
    {
      status: "snoozed",
      snoozeCount: 2,
      start: at(`${TODAY} 11:30`),
      originalStart: block.start,
    },
  ]);
});

test("rescheduling links a new block, and correcting the old one takes it back", () => {
  const plan = act(withBlock(), "rescheduleBlock", {
    block,
    start: at("2027-01-12 14:00"),
    minutes: 60,
  });
  const [old, next] = plan.blocks;
  expect(old).toMatchObject({
    status: "rescheduled",
    rescheduledToId: next.id,
  });
  expect(next).toMatchObject({
    status: "planned",
    planDate: "2027-01-12",
    rescheduledFromId: old.id,
  });
  expect(
    act(plan, "setOutcome", { blocks: [old], status: "done" }).blocks,
  ).toMatchObject([{ status: "done" }, { deletedAt: plan.now }]);
});

test("Done assumes the plan, and stops a started block's clock however long it ran", () => {
  const finish = (plan) =>
    act(plan, "setOutcome", { blocks: [block], status: "done" });
  expect(finish(withBlock()).blocks[0].actualMinutes).toBeUndefined();
  const started = act(withBlock({ now: at(`${TODAY} 10:10`) }), "startBlock", {
    block,
  });
  const done = finish({ ...started, now: started.now + 4 * HOUR + 2 * MINUTE });
  expect(done.blocks).toMatchObject([
    { actualStart: started.now, actualMinutes: 242 },
  ]);
  expect(usualLengthOf(done, "gym")).toBe(240);
});

test("running late shifts only what is open, ahead, today and not fixed", () => {
  const stay = [
    aBlock(`${TODAY} 06:30`),
    aBlock(`${TODAY} 12:00`, { status: "done" }),
    aBlock(`${TODAY} 15:00`, { taskId: "dentist" }),
    aBlock("2027-01-12 10:00"),
  ];
  const plan = aPlan({
    tasks: [aTask(), aTask({ id: "dentist", fixed: true })],
    blocks: [block, ...stay],
  });
  const [moved, ...rest] = act(plan, "pushRestOfToday", { minutes: 30 }).blocks;
  expect([moved.start, rest]).toEqual([at(`${TODAY} 10:30`), stay]);
});

describe("undo", () => {
  test("is a newer edit that lets an occurrence follow its series again", () => {
    const plan = reconciled(
      aPlan({
        tasks: [aTask({ recurrence: { kind: "daily" }, startTime: "18:00" })],
      }),
    );
    const [{ id }] = plan.blocks;
    const deleted = act(plan, "deleteBlock", { block: plan.blocks[0] });
    const undone = act(deleted, "undo", deleted.undo);
    expect(findById(undone.blocks, id).updatedAt).toBeGreaterThan(
      findById(deleted.blocks, id).updatedAt,
    );
    expect(followsSeries(findById(undone.blocks, id))).toBe(true);
    expect(
      findById(
        act(undone, "saveTask", { id: "gym", startTime: "19:00" }).blocks,
        id,
      ).start,
    ).toBe(at(`${TODAY} 19:00`));
  });

  test("keeps what another edit changed meanwhile", () => {
    const away = act(aPlan(), "saveAway", {
      ranges: [{ from: TODAY, to: TODAY }],
    });
    const later = act(away, "saveProfile", {
      wakeTime: "06:00",
      sleepTime: "22:00",
    });
    expect(act(later, "undo", away.undo).user).toMatchObject({
      away: null,
      wakeTime: "06:00",
    });
  });
});

test("catching up lists what was missed without a word, and away spares days with work done", () => {
  const blocks = [
    ...pastBlocks("18:00", "mmmmm"),
    aBlock("2027-01-08 07:00", { status: "done" }),
    aBlock("2027-01-05 07:00", { status: "missed", settledAt: 1 }),
    aBlock("2027-01-04 07:00"),
    aBlock(`${TODAY} 01:00`),
  ];
  const plan = aPlan({
    blocks,
    user: aUser({ away: [{ from: "2027-01-04", to: "2027-01-04" }] }),
  });
  const days = daysToCatchUp(plan, { since: 0, until: plan.now });
  expect(days.map(({ date }) => date.slice(8))).toEqual([
    "06",
    "07",
    "08",
    "09",
    "10",
    "11",
  ]);
  const carriedOn = aBlock("2027-01-08 22:00", {
    status: "done",
    doneAt: at("2027-01-08 23:00"),
  });
  expect(
    daysToCatchUp(
      { ...plan, blocks: [...blocks, carriedOn] },
      { since: 0, until: plan.now },
    ),
  ).toEqual(days.slice(3));
  expect(rangesAway(plan, days)).toEqual([
    { from: "2027-01-06", to: "2027-01-07" },
    { from: "2027-01-09", to: "2027-01-10" },
  ]);
});
