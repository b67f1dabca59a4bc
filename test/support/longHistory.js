import {
  addDays,
  dateAt,
  endOf,
  minutesToClock,
  weekOfShifts,
} from "@hourkept/engine";
import {
  ZONE,
  aBlock,
  aPlan,
  aSchedule,
  aTask,
  reconciled,
  seededRandom,
} from "@hourkept/engine/testing";

export const FIVE_YEARS = 1826;

const idFrom = (random) =>
  "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    random.below(16).toString(16),
  );

/** A Plus account with `perDay` daily tasks, lived for `days` up to today. Mornings go badly. */
export const longHistory = ({ now, days, perDay = 10, taskCount = perDay }) => {
  const random = seededRandom(1);
  const gap = Math.floor((15 * 60) / perDay / 5) * 5;
  const tasks = Array.from({ length: taskCount }, (_, index) =>
    aTask({
      id: idFrom(random),
      title: `Task ${index + 1}`,
      defaultMinutes: Math.min(gap, 30),
      ...(index < perDay && {
        recurrence: { kind: "daily" },
        startTime: minutesToClock(7 * 60 + index * gap),
      }),
    }),
  );
  const today = dateAt(now, ZONE);
  const blocks = Array.from({ length: days }, (_, back) =>
    addDays(today, -1 - back),
  ).flatMap((date) =>
    tasks.slice(0, perDay).map(({ id, startTime, defaultMinutes }) => {
      const done = random.chance(startTime < "09" ? 0.2 : 0.8);
      const block = aBlock(`${date} ${startTime}`, {
        id: idFrom(random),
        taskId: id,
        minutes: defaultMinutes,
      });
      const outcome = done
        ? { status: "done", doneAt: endOf(block) }
        : { status: "missed", settledAt: endOf(block) };
      return {
        ...block,
        origin: "recurrence",
        occurrenceDate: date,
        updatedAt: endOf(block),
        ...outcome,
      };
    }),
  );
  const workSchedule = aSchedule({ days: weekOfShifts([]) });
  return reconciled(aPlan({ now, tasks, blocks, workSchedule, plus: true }));
};
