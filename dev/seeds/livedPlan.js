import {
  DAY,
  MINUTE,
  addDays,
  advise,
  dateAt,
  edits,
  endOf,
  groupedBy,
  instantAt,
  planOccurrences,
  sortedBy,
  weekStartOf,
} from "@hourkept/engine";
import { aPlan, aSchedule, aUser, applied } from "@hourkept/engine/testing";

const DAYS_LIVED = 35;
const LONG_SHIFT = { enabled: true, start: "08:30", end: "18:15" };
const STATUSES = { d: "done", m: "missed", s: "skipped" };

const idOf = (title) => title.toLowerCase().replaceAll(" ", "-");

const after = (plan, edit, input) => applied(plan, edit(plan, input));

const openedAt = (plan, now) => after({ ...plan, now }, planOccurrences);

/** Gives every block that has ended an outcome, from its habit's cycle. */
const withOutcomes = (plan, cycleOf) => {
  const ended = plan.blocks.filter(
    (block) => block.status === "planned" && endOf(block) < plan.now,
  );
  const byTask = groupedBy(
    sortedBy(ended, (block) => -block.start),
    (block) => block.taskId,
  );
  const blocks = [...byTask].flatMap(([taskId, latestFirst]) =>
    latestFirst.flatMap((block, index) => {
      const then = { ...plan, now: endOf(block) };
      const status = STATUSES[cycleOf(taskId)[index % cycleOf(taskId).length]];
      const ranLate = {
        block,
        actualStart: block.start + 10 * MINUTE,
        actualMinutes: block.minutes + 5,
      };
      return status === "done" && index % 3 === 0
        ? edits.recordActuals(then, ranLate).blocks
        : edits.setOutcome(then, {
            blocks: [block],
            status,
            reason: "Too tired",
          }).blocks;
    }),
  );
  return applied(plan, { blocks });
};

/** One of the seeded people after five weeks of using the app, up to `now`. */
export const livedPlan = (person, now, timeZone) => {
  const { days, waking, habits, errands, tookAdviceOn, plus = false } = person;
  const today = dateAt(now, timeZone);
  const began = instantAt(addDays(today, -DAYS_LIVED), "00:00", timeZone);
  const cycles = new Map(habits.map((habit) => [idOf(habit[0]), habit[4]]));
  let plan = aPlan({
    now: began,
    user: aUser({ timeZone, createdAt: began, ...waking }),
    workSchedule: aSchedule({ days }),
    tasks: [],
    plus,
  });
  for (const [title, startTime, defaultMinutes, recurrence] of habits) {
    plan = after(plan, edits.saveTask, {
      id: idOf(title),
      title,
      startTime,
      defaultMinutes,
      recurrence,
    });
  }
  plan = openedAt(plan, began);

  if (tookAdviceOn) {
    const movedId = idOf(tookAdviceOn);
    const monday = weekStartOf(addDays(today, -21));
    plan = openedAt(plan, instantAt(monday, "00:00", timeZone));
    plan = withOutcomes(plan, (id) =>
      id === movedId ? "mmdmm" : cycles.get(id),
    );
    const recommendations = advise(plan).recommendations.filter(
      ({ taskId }) => taskId === movedId,
    );
    plan = after(plan, edits.acceptMoves, { recommendations });
  }
  while (plan.now < now)
    plan = openedAt(plan, Math.min(plan.now + 7 * DAY, now));
  plan = withOutcomes(plan, (id) => cycles.get(id));

  for (const daysAhead of person.longShiftsIn ?? []) {
    plan = after(plan, edits.saveShiftOn, {
      date: addDays(today, daysAhead),
      shift: LONG_SHIFT,
    });
  }
  for (const [title, daysAhead, time, minutes] of errands) {
    const start = instantAt(addDays(today, daysAhead), time, timeZone);
    plan = after(plan, edits.addBlock, {
      id: idOf(title),
      title,
      start,
      minutes,
    });
  }
  return plan;
};
