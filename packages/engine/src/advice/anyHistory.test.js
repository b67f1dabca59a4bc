import { execFileSync } from "node:child_process";
import fc from "fast-check";
import {
  ZONES,
  aBlock,
  aPlan,
  aSchedule,
  aTask,
  aUser,
  act,
  randomTask,
  reconciled,
  seededRandom,
} from "../../testing/index.js";
import {
  DAY,
  MINUTE,
  addDays,
  advise,
  blocksPlannedOn,
  clockAt,
  dateAt,
  isCounted,
  minutesToClock,
  planOccurrences,
  roundedScore,
  spanOf,
  spansOverlap,
  sumOf,
  todayOf,
  weekOfShifts,
  weekStartOf,
  weekdayOf,
  weeklyRecap,
} from "../index.js";

const LIVES = [
  { work: ["09:00", "17:00"], wakeTime: "07:00", sleepTime: "23:00" },
  { work: ["22:00", "06:00"], wakeTime: "14:00", sleepTime: "07:00" },
  { work: ["10:00", "18:00"], wakeTime: "09:00", sleepTime: "01:30" },
];

const deepFrozen = (value) => {
  if (typeof value === "object" && value)
    Object.values(Object.freeze(value)).forEach(deepFrozen);
  return value;
};

const randomPlan = (seed) => {
  const random = seededRandom(seed);
  const timeZone = random.oneOf(ZONES);
  const { work, ...waking } = random.oneOf(LIVES);
  const now = Date.UTC(2027, 2) + random.below(250 * DAY);
  const tasks = Array.from({ length: 6 }, (_, index) =>
    aTask(randomTask(random, `t${index}`)),
  );
  const blocks = Array.from({ length: 90 }, (_, index) => {
    const days = (index % 30) - 25;
    const task = random.oneOf(tasks);
    const clock = random.chance(0.7)
      ? task.startTime
      : minutesToClock(30 * random.below(48));
    return aBlock(`${addDays(dateAt(now, timeZone), days)} ${clock}`, {
      id: `b${index}`,
      taskId: task.id,
      timeZone,
      status:
        days >= 0
          ? "planned"
          : random.oneOf([clock > "12" ? "done" : "missed", "done", "skipped"]),
    });
  });
  const workSchedule = aSchedule({
    days: weekOfShifts([0, 1, 2, 3, 4], ...work),
  });
  return deepFrozen(
    reconciled(
      aPlan({
        now,
        user: aUser({ timeZone, ...waking }),
        workSchedule,
        tasks,
        blocks,
        plus: random.chance(0.5),
      }),
    ),
  );
};

const forAnyPlan = (check) =>
  fc.assert(
    fc.property(fc.nat(), (seed) => check(randomPlan(seed))),
    { seed: 11, numRuns: 80, endOnFailure: true },
  );

const resultsOf = (plan) => [
  advise(plan),
  weeklyRecap(plan, weekStartOf(todayOf(plan))),
  planOccurrences({ ...plan, now: plan.now + 2 * DAY }),
];

test("the order of records changes nothing, and no input is changed", () => {
  forAnyPlan((plan) => {
    const reversed = {
      ...plan,
      tasks: plan.tasks.toReversed(),
      blocks: plan.blocks.toReversed(),
    };
    expect(JSON.stringify(resultsOf(reversed))).toBe(
      JSON.stringify(resultsOf(plan)),
    );
  });
});

test.each([
  ["Pacific/Kiritimati", "tr_TR"],
  ["America/Los_Angeles", "ar_EG"],
])("a device in %s and %s gives the same advice", (TZ, LC_ALL) => {
  const plans = Array.from({ length: 15 }, (_, seed) => randomPlan(seed));
  const script = `import { advise } from "@hourkept/engine"; import { json } from "node:stream/consumers";
    console.log(JSON.stringify((await json(process.stdin)).map((plan) => advise(plan))));`;
  const output = execFileSync(
    process.execPath,
    ["--input-type=module", "-e", script],
    { input: JSON.stringify(plans), env: { TZ, LC_ALL } },
  );
  expect(String(output).trim()).toBe(
    JSON.stringify(plans.map((plan) => advise(plan))),
  );
});

test("the rows shown add up to the total shown", () => {
  forAnyPlan((plan) => {
    for (const { factors, total, currentFactors, currentTotal } of advise(plan)
      .recommendations) {
      expect(total - currentTotal).toBeGreaterThan(0.15 - 1e-8);
      for (const [rows, exact] of [
        [factors, total],
        [currentFactors, currentTotal],
      ]) {
        const shown = roundedScore(rows);
        expect(sumOf(shown.contributions, Number)).toBeCloseTo(shown.total, 9);
        expect(Math.abs(shown.total - exact)).toBeLessThan(0.000501);
      }
    }
  });
});

test("no move lands in the past, sleep, work, another block or a full free day", () => {
  const types = new Set();
  const isBetween = (clock, from, to) =>
    from < to ? clock >= from && clock < to : clock >= from || clock < to;

  forAnyPlan((plan) => {
    const { timeZone, wakeTime, sleepTime } = plan.user;
    const [shift] = plan.workSchedule.days;
    const { recommendations } = advise(plan);
    const after = act(plan, "acceptMoves", { recommendations });
    expect(after.refusal).toBeNull();
    expect(new Set(recommendations.map(({ taskId }) => taskId)).size).toBe(
      recommendations.length,
    );

    for (const { move, targetBlockId } of recommendations) {
      types.add(move.type);
      if (!move.type.startsWith("move")) continue;
      const span = spanOf(move.to);
      const date = dateAt(span.start, timeZone);
      expect(span.start).toBeGreaterThan(plan.now);
      expect(clockAt(span.start, timeZone)).toMatch(/:[03]0$/);
      for (
        let instant = span.start;
        instant < span.end;
        instant += 15 * MINUTE
      ) {
        const clock = clockAt(instant, timeZone);
        const shiftDate = addDays(
          dateAt(instant, timeZone),
          clock < shift.start ? -1 : 0,
        );
        expect(isBetween(clock, wakeTime, sleepTime)).toBe(true);
        expect(
          isBetween(clock, shift.start, shift.end) && weekdayOf(shiftDate) < 5,
        ).toBe(false);
      }
      const others = plan.blocks.filter(
        (block) => isCounted(block) && block.id !== targetBlockId,
      );
      expect(
        others.filter((block) => spansOverlap(spanOf(block), span)),
      ).toEqual([]);
      if (move.type === "moveDay" && !plan.plus)
        expect(blocksPlannedOn(after, date).length).toBeLessThanOrEqual(5);
    }
  });
  expect([...types].sort()).toEqual(["drop", "moveDay", "moveTime", "shorten"]);
});
