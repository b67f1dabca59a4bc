import {
  MINUTE,
  addDays,
  advise,
  blocksPlannedOn,
  edits,
  instantAtMinute,
  isInSeries,
  isLive,
  isOpen,
  findById,
  minutesToClock,
  notPlacedOn,
  planOccurrences,
  refusalOf,
  sortedBy,
  todayOf,
  undoStepsFor,
} from "../src/index.js";
import { applied } from "./records.js";

/** The plan with its occurrences in place. */
export const reconciled = (plan) =>
  applied(plan, { blocks: planOccurrences(plan).blocks });

/** Makes an edit as the app does. The plan that comes back holds its `undo`, or its `refusal`. */
export const act = (plan, name, input) => {
  const changes = edits[name](plan, input);
  const refusal = refusalOf(plan, changes);
  if (refusal) return { ...plan, refusal };
  const edited = applied(plan, changes);
  const wasLive = new Set(edited.blocks.filter(isLive).map(({ id }) => id));
  const { blocks } = planOccurrences(edited);
  const generated = blocks.filter(({ id }) => !wasLive.has(id));
  return {
    ...applied(edited, { blocks }),
    refusal: null,
    undo: { steps: undoStepsFor(plan, changes), generated },
  };
};

export const ZONES = [
  "Europe/London",
  "America/New_York",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Asia/Kathmandu",
  "Africa/Cairo",
];

const RECURRENCES = [
  { kind: "none" },
  { kind: "daily" },
  { kind: "daily" },
  { kind: "weekdays" },
  { kind: "weekly", days: [0, 3, 6] },
  { kind: "everyN", n: 3 },
];

export const randomTask = (random, id) => ({
  id,
  title: `Task ${random.below(1000)}`,
  defaultMinutes: random.oneOf([15, 60, 180]),
  recurrence: random.oneOf(RECURRENCES),
  startTime: minutesToClock(30 * random.below(48)),
});

/** Something that a person could do next, as `[name of the edit, input]`. */
export const randomAction = (random, plan, undo) => {
  const today = todayOf(plan);
  const date = addDays(today, random.oneOf([-1, 0, 0, 1, 1, 2, 20]));
  const slot = {
    start: instantAtMinute(date, 30 * random.below(48), plan.user.timeZone),
    minutes: random.oneOf([5, 30, 120]),
  };
  const id = `new-${random.below(1e9)}`;
  const pick = (records) =>
    random.oneOf(sortedBy(records, (record) => record.id));
  const task = pick(plan.tasks.filter(isLive));
  const from = addDays(today, random.oneOf([-1, 0, 0, 1, 2, 20]));
  const block = pick([
    ...blocksPlannedOn(plan, from),
    ...notPlacedOn(plan, from),
  ]);
  const open = block && isOpen(block, plan.now);
  const inSeries =
    block && isInSeries(block, findById(plan.tasks, block.taskId));
  const status = random.oneOf(["done", "done", "skipped", "missed", "planned"]);
  const [advice] = random.chance(0.3) ? advise(plan).recommendations : [];

  return random.oneOf(
    [
      [
        "addBlock",
        {
          id,
          title: `Errand ${random.below(3)}`,
          done: random.chance(0.2),
          ...slot,
        },
      ],
      ["saveTask", randomTask(random, `task-${random.below(7)}`)],
      ["pushRestOfToday", { minutes: random.oneOf([30, 120]) }],
      [
        "saveShiftOn",
        {
          date,
          shift: { enabled: random.chance(0.5), start: "22:00", end: "06:00" },
        },
      ],
      [
        "saveAway",
        {
          ranges: random.chance(0.5) ? [{ from: date, to: date }] : [],
          replacing: plan.user.away?.[0],
        },
      ],
      ["retimeOccurrences"],
      random.chance(0.2) && ["saveProfile", { timeZone: random.oneOf(ZONES) }],
      task && ["addBlock", { id, taskId: task.id, ...slot }],
      task && [random.oneOf(["archiveTask", "deleteTask"]), { id: task.id }],
      task && ["saveTask", { id: task.id, archived: false }],
      block && ["setOutcome", { blocks: [block], status }],
      block && [
        "recordActuals",
        { block, actualStart: block.start + MINUTE, actualMinutes: 20 },
      ],
      block && ["deleteBlock", { block }],
      block && ["moveBlock", { block, ...slot }],
      block && task && ["reviseBlock", { id, block, taskId: task.id, ...slot }],
      open && ["startBlock", { block }],
      open && ["snoozeBlock", { block, minutes: 60 }],
      open && ["rescheduleBlock", { block, ...slot }],
      open && ["moveToNextDay", { block }],
      inSeries && ["moveFollowing", { block, ...slot }],
      inSeries && random.chance(0.3) && ["deleteFollowing", { block }],
      advice && [
        "acceptMoves",
        { recommendations: [advice], once: random.chance(0.5) },
      ],
      advice && ["dismissMove", { recommendation: advice }],
      undo && ["undo", undo],
      undo && ["undo", undo],
    ].filter(Boolean),
  );
};
