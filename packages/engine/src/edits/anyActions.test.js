import fc from "fast-check";
import {
  ZONES,
  aPlan,
  aUser,
  act,
  randomAction,
  randomTask,
  reconciled,
  seededRandom,
} from "../../testing/index.js";
import {
  DAY,
  HOUR,
  addDays,
  blocksPlannedOn,
  dateAt,
  groupedBy,
  isCounted,
  planOccurrences,
  recordErrors,
  todayOf,
} from "../index.js";

// Each is a few days before a clock change in at least one of the zones.
const STARTS = [
  "2027-03-10",
  "2027-03-25",
  "2027-04-01",
  "2027-09-02",
  "2027-09-23",
  "2027-10-01",
  "2027-10-27",
  "2027-11-04",
];

const checkAfterEveryAction = (check) =>
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom(...ZONES),
      fc.constantFrom(...STARTS),
      (seed, timeZone, start) => {
        const random = seededRandom(seed);
        let plan = aPlan({
          now: Date.parse(start),
          user: aUser({ timeZone }),
          tasks: [],
        });
        for (let index = 0; index < 7; index += 1)
          plan = act(plan, "saveTask", randomTask(random, `task-${index}`));
        for (let step = 0; step < 40; step += 1) {
          plan = reconciled({
            ...plan,
            now: plan.now + random.oneOf([0, 0, 0, HOUR, 5 * HOUR, 2 * DAY]),
          });
          plan = act(plan, ...randomAction(random, plan, plan.undo));
          check(plan);
        }
      },
    ),
    { seed: 7, numRuns: 40, endOnFailure: true },
  );

test("generating twice changes nothing, and no occurrence is doubled", () => {
  checkAfterEveryAction((plan) => {
    expect(planOccurrences(plan).blocks).toEqual([]);
    const keys = plan.blocks
      .filter((block) => block.occurrenceDate)
      .map((block) => block.taskId + block.occurrenceDate);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test("no sequence of actions puts a sixth block on a free day", () => {
  let refusals = 0;
  checkAfterEveryAction((plan) => {
    const days = [
      ...groupedBy(plan.blocks, (block) => block.planDate).values(),
      blocksPlannedOn(plan, addDays(todayOf(plan), 20)),
    ];
    expect(
      Math.max(...days.map((blocks) => blocks.filter(isCounted).length)),
    ).toBeLessThanOrEqual(5);
    if (plan.refusal?.fullDate) refusals += 1;
  });
  expect(refusals).toBeGreaterThan(20);
});

test("every action makes valid records, with planDate tied to the start", () => {
  checkAfterEveryAction((plan) => {
    expect(plan.refusal?.errors).toBeUndefined();
    expect(
      plan.blocks.filter(
        (block) => block.planDate !== dateAt(block.start, block.timeZone),
      ),
    ).toEqual([]);
    expect(recordErrors("blocks", plan.blocks.at(-1))).toBeNull();
  });
});
