import { endOf, instantAt, upserted, weekOfShifts } from "../src/index.js";

// Builders of valid records for tests. 11 January 2027 is a Monday.

export const ZONE = "Europe/London";
export const TODAY = "2027-01-11";

/** `at("2027-01-11 09:00")` is that wall-clock time as an instant. */
export const at = (dateAndClock, zone = ZONE) =>
  instantAt(...dateAndClock.split(" "), zone);

const LONG_AGO = Date.UTC(2020, 0, 1);
const version = { updatedAt: LONG_AGO, autoAt: 0, deletedAt: null };

export const aUser = (fields) => ({
  id: "user",
  email: "user@example.com",
  timeZone: ZONE,
  createdAt: LONG_AGO,
  onboardingDone: true,
  ...version,
  ...fields,
});

export const aSchedule = (fields) => ({
  id: "current",
  userId: "user",
  days: weekOfShifts([0, 1, 2, 3, 4]),
  ...version,
  ...fields,
});

export const aTask = (fields) => ({
  id: "gym",
  userId: "user",
  title: "Gym",
  defaultMinutes: 60,
  preferredPart: "any",
  recurrence: { kind: "none" },
  archived: false,
  createdAt: LONG_AGO,
  ...version,
  ...fields,
});

/** `aBlock("2027-01-11 07:00", { status: "done" })` */
export const aBlock = (when, fields = {}) => {
  const { taskId = "gym", timeZone = ZONE, minutes = 60 } = fields;
  const start = at(when, timeZone);
  return {
    id: `${taskId}-${when.replace(/\D/g, "")}`,
    userId: "user",
    taskId,
    planDate: when.slice(0, 10),
    start,
    minutes,
    endAt: endOf({ start, minutes }),
    timeZone,
    status: "planned",
    snoozeCount: 0,
    origin: "manual",
    createdAt: LONG_AGO,
    ...version,
    ...fields,
  };
};

export const aPlan = (fields) => ({
  now: at("2027-01-11 08:00"),
  user: aUser(),
  workSchedule: aSchedule(),
  tasks: [aTask()],
  blocks: [],
  recommendations: [],
  plus: false,
  ...fields,
});

/** The plan after an edit's changes. */
export const applied = (plan, changes) => ({
  ...plan,
  user: changes.users?.[0] ?? plan.user,
  workSchedule: changes.schedules?.[0] ?? plan.workSchedule,
  tasks: upserted(plan.tasks, changes.tasks),
  blocks: upserted(plan.blocks, changes.blocks),
  recommendations: upserted(plan.recommendations, changes.recommendations),
});
