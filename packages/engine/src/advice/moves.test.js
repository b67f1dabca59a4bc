import {
  TODAY,
  ZONE,
  aBlock,
  aPlan,
  aSchedule,
  aTask,
  aUser,
  act,
  at,
  pastBlocks,
  reconciled,
} from "../../testing/index.js";
import {
  DAY,
  acceptRecommendation,
  advise,
  blocksPlannedOn,
  clockAt,
  datesBetween,
  hintsFor,
  moveResults,
  roundedScore,
  weekOfShifts,
} from "../index.js";
import { gainsEnough } from "./score.js";

const EARLY = at(`${TODAY} 06:00`);
const MORNINGS = pastBlocks("07:00", "dmmmmm");
const series = (fields) =>
  aTask({ recurrence: { kind: "daily" }, startTime: "07:00", ...fields });
const withSeries = (fields) =>
  reconciled(
    aPlan({ now: EARLY, tasks: [series()], blocks: MORNINGS, ...fields }),
  );
const movesIn = (plan) => advise(plan).recommendations;
const targetOf = ({ move }) => clockAt(move.to.start, ZONE);
const clocksOn = (plan, ...days) =>
  days.map((day) =>
    clockAt(blocksPlannedOn(plan, `2027-01-${day}`)[0].start, ZONE),
  );

test("the worked example in docs/scoring.md", () => {
  const [advice] = movesIn(aPlan({ blocks: MORNINGS }));
  expect(advice).toMatchObject({
    kind: "fakeMorning",
    taskId: "gym",
    targetBlockId: null,
    state: "open",
  });
  expect(targetOf(advice)).toBe("17:00");
  expect(roundedScore(advice.factors)).toEqual({
    contributions: [0.3, 0.18, 0.1, 0],
    total: 0.58,
  });
  expect(roundedScore(advice.currentFactors)).toEqual({
    contributions: [0.083, 0.05, 0.1, 0],
    total: 0.233,
  });
  expect(advice.explanation).toBe(
    "You finished 1 of 6 blocks before 09:00; the 17:00 hour is untried, so its score is an estimate and it is worth a try.",
  );
});

test("an hour with fewer than four blocks is padded from its neighbours", () => {
  const others = [
    ...pastBlocks("20:00", "dd", { taskId: "read" }),
    ...pastBlocks("21:00", "ddm", { taskId: "read" }),
  ];
  const [{ factors, ...advice }] = movesIn(
    aPlan({ blocks: [...MORNINGS, ...others] }),
  );
  const estimate = ((2 / 3) * 2 + 0.6) / ((2 / 3) * 3 + 1);
  expect(targetOf(advice)).toBe("20:00");
  expect(factors[0].value).toBeCloseTo((2 + 2 * estimate) / 4, 9);
});

test("a move must gain 0.15, even where floating point says that it doesn't", () => {
  expect(
    [0.3499, 0.35, 0.3501].map((total) => gainsEnough(total, 0.2)),
  ).toEqual([false, true, true]);
});

test("a pattern shows when no move qualifies, and a fixed task is never moved", () => {
  const { patterns, recommendations } = advise(
    withSeries({ tasks: [series({ fixed: true })] }),
  );
  expect([patterns[0].kind, recommendations]).toEqual(["fakeMorning", []]);
});

test("two tasks never claim the same time, nor one that is taken later in the series", () => {
  const plan = withSeries({
    tasks: [series(), series({ id: "read", startTime: "08:00" })],
    blocks: [...MORNINGS, aBlock("2027-01-14 17:00", { taskId: "dentist" })],
  });
  expect(movesIn(plan).map(targetOf)).toEqual(["18:00", "19:00"]);
});

test("nothing is moved into the eight hours after a night shift", () => {
  const plan = withSeries({
    user: aUser({ wakeTime: "06:00", sleepTime: "23:00" }),
    workSchedule: aSchedule({
      days: weekOfShifts([0, 1, 2, 3, 4, 5, 6], "22:00", "06:00"),
    }),
  });
  expect(movesIn(plan).map(targetOf)).toEqual(["14:00"]);
});

test("three misses in five bring no move for someone who nearly always finishes", () => {
  const blocks = [
    ...pastBlocks("18:00", "dddmdmdm"),
    ...pastBlocks("21:00", "d".repeat(14), { taskId: "read" }),
  ];
  expect(advise(aPlan({ blocks }))).toMatchObject({
    patterns: [{ kind: "repeatMiss" }],
    recommendations: [],
  });
});

describe("from 20 blocks on", () => {
  const targetsWith = (clock, outcomes) =>
    movesIn(
      aPlan({
        blocks: [
          ...MORNINGS,
          ...pastBlocks(clock, outcomes, { taskId: "walk" }),
        ],
      }),
    ).map(targetOf);

  test.each([
    [13, "17:00"],
    [14, "18:30"],
    [15, "18:30"],
  ])(
    "an untried hour straight after work is passed over: with %i more blocks the move is to %s",
    (count, target) => {
      expect(targetsWith("11:00", "d".repeat(count))).toEqual([target]);
    },
  );

  test("an untried hour near bad ones is passed over", () => {
    expect(targetsWith("15:00", "mmd".repeat(5))).toEqual(["20:00"]);
  });
});

describe("accepting a time move", () => {
  test("changes the series on workdays, and leaves days off", () => {
    const plan = withSeries();
    expect(
      clocksOn(act(plan, "acceptMoves", advise(plan)), 11, 12, 16),
    ).toEqual(["17:00", "17:00", "07:00"]);
  });

  test("just this once changes one block", () => {
    const plan = withSeries();
    expect(
      clocksOn(
        act(plan, "acceptMoves", { ...advise(plan), once: true }),
        11,
        12,
      ),
    ).toEqual(["17:00", "07:00"]);
  });

  test("sets the start time of a task that has no open block", () => {
    const plan = aPlan({ blocks: MORNINGS });
    expect(acceptRecommendation(plan, movesIn(plan)[0])).toMatchObject({
      tasks: [{ startTime: "17:00" }],
      blocks: [],
      recommendations: [{ state: "accepted", decidedAt: plan.now }],
    });
  });

  test("can be undone, which opens it again", () => {
    const plan = withSeries();
    const accepted = act(plan, "acceptMoves", advise(plan));
    const undone = act(accepted, "undo", accepted.undo);
    expect(movesIn(accepted)).toEqual([]);
    expect(clocksOn(undone, 11, 12)).toEqual(["07:00", "07:00"]);
    expect(movesIn(undone)).toEqual(movesIn(plan));
  });

  test.each([
    ["its block has begun", (plan) => ({ ...plan, now: at(`${TODAY} 07:01`) })],
    [
      "its block was moved",
      (plan) =>
        act(plan, "snoozeBlock", {
          block: blocksPlannedOn(plan, TODAY)[0],
          minutes: 15,
        }),
    ],
    [
      "its time was taken",
      (plan) =>
        act(plan, "addBlock", {
          id: "x",
          title: "Call",
          start: at(`${TODAY} 17:30`),
          minutes: 15,
        }),
    ],
  ])("changes nothing once %s", (name, change) => {
    const plan = withSeries();
    expect(acceptRecommendation(change(plan), movesIn(plan)[0])).toMatchObject({
      tasks: [],
      blocks: [],
      recommendations: [{ state: "expired" }],
    });
  });

  test("later shows whether it worked", () => {
    const start = withSeries();
    let plan = {
      ...act(start, "acceptMoves", advise(start)),
      now: at("2027-01-14 06:00"),
    };
    plan = act(plan, "setOutcome", {
      blocks: [TODAY, "2027-01-12"].flatMap((date) =>
        blocksPlannedOn(plan, date),
      ),
      status: "done",
    });
    expect(moveResults(plan)).toMatchObject([
      {
        recommendation: { before: { done: 1, total: 6 } },
        since: { done: 2, total: 3 },
      },
    ]);
  });
});

test("a dismissal holds for seven days, though the task's next block changes daily", () => {
  const plan = withSeries();
  const dismissed = act(plan, "dismissMove", {
    recommendation: movesIn(plan)[0],
  });
  const countAfter = (wait) =>
    movesIn(reconciled({ ...dismissed, now: plan.now + wait })).length;
  expect([0, DAY, 7 * DAY - 1, 7 * DAY, 7 * DAY + 1].map(countAfter)).toEqual([
    0, 0, 0, 1, 1,
  ]);
});

describe("an overloaded day", () => {
  const TUESDAY = "2027-01-12";
  const REST_OF_WEEK_AWAY = aUser({
    away: [{ from: "2027-01-13", to: "2027-01-20" }],
  });

  /** Someone who usually finishes 100 minutes, with one block of each length on Tuesday. */
  const overloaded = (lengths, { failures = 7, ...fields } = {}) =>
    aPlan({
      tasks: lengths.map((_, index) => aTask({ id: `t${index}` })),
      blocks: [
        ...pastBlocks("12:00", "d".repeat(9) + "m".repeat(failures), {
          minutes: 100,
        }),
        ...lengths.map((minutes, index) =>
          aBlock(`${TUESDAY} 18:00`, { taskId: `t${index}`, minutes }),
        ),
      ],
      ...fields,
    });
  const cutsFor = (lengths, fields) =>
    movesIn(overloaded(lengths, { user: REST_OF_WEEK_AWAY, ...fields })).map(
      ({ move }) => move,
    );

  test("first offers another day, where relief goes from −1 to 1", () => {
    const [{ move, factors, currentFactors }] = movesIn(overloaded([100, 100]));
    expect(move).toMatchObject({
      type: "moveDay",
      to: { start: at("2027-01-13 07:00") },
    });
    expect([currentFactors[3].value, factors[3].value]).toEqual([-1, 1]);
  });

  test("skips days that are full on the free plan", () => {
    const plan = overloaded([100, 100]);
    const fillers = datesBetween("2027-01-13", "2027-01-14").flatMap((date) =>
      [10, 11, 12, 13, 14].map((hour) =>
        aBlock(`${date} ${hour}:00`, { minutes: 5 }),
      ),
    );
    expect(
      movesIn({ ...plan, blocks: [...plan.blocks, ...fillers] })[0].move.to
        .start,
    ).toBe(at("2027-01-15 07:00"));
  });

  test("then shortens by the excess, and last drops", () => {
    expect(cutsFor([100, 100])).toMatchObject([
      { type: "shorten", to: { minutes: 30 } },
    ]);
    expect(cutsFor([100, 100, 100])).toMatchObject([
      { type: "drop", to: null },
    ]);
  });

  test.each([
    [179, 7, 0],
    [180, 7, 0],
    [181, 7, 1],
    [181, 6, 0],
    [181, 5, 0],
  ])(
    "over the median alone, %i minutes with %i failures to 9 done gets %i cuts",
    (minutes, failures, count) => {
      expect(cutsFor([minutes], { failures })).toHaveLength(count);
    },
  );

  test("that is out of time is cut for anyone, by no more than it needs", () => {
    expect(cutsFor([300, 150], { failures: 0 })).toMatchObject([
      { type: "shorten", from: { minutes: 300 }, to: { minutes: 150 } },
    ]);
  });

  test.each([
    [239, 0],
    [240, 0],
    [241, 1],
  ])(
    "while a new time is on trial, %i minutes gets %i cuts",
    (minutes, count) => {
      const trial = aPlan({ blocks: MORNINGS });
      const { recommendations } = act(trial, "acceptMoves", advise(trial));
      expect(cutsFor([minutes], { recommendations })).toHaveLength(count);
    },
  );

  test("gets one cut a day, and a drop is not a miss", () => {
    const plan = overloaded([100, 100, 100, 100], { user: REST_OF_WEEK_AWAY });
    const after = act(plan, "acceptMoves", advise(plan));
    expect(blocksPlannedOn(after, TUESDAY)).toHaveLength(3);
    expect(advise(after)).toMatchObject({
      patterns: [{ kind: "overload" }],
      recommendations: [],
    });
  });

  test("is dismissed by its date, for all of its tasks", () => {
    const plan = overloaded([100, 100]);
    expect(
      movesIn(act(plan, "dismissMove", { recommendation: movesIn(plan)[0] })),
    ).toEqual([]);
  });
});

test("the Block Editor's best times are free, in different hours, and carry their counts", () => {
  const plan = aPlan({
    blocks: [
      ...MORNINGS,
      ...pastBlocks("20:00", "ddddd"),
      aBlock(`${TODAY} 19:00`, { minutes: 90 }),
    ],
  });
  const best = hintsFor(plan, TODAY).bestTimes({
    task: plan.tasks[0],
    minutes: 30,
  });
  expect(
    best.map(({ start, done, total }) => [clockAt(start, ZONE), done, total]),
  ).toEqual([
    ["20:30", 5, 5],
    ["21:00", 0, 0],
    ["18:00", 0, 0],
  ]);
});
