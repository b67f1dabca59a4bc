import { earliestFirst, groupedBy, sortedBy } from "../lists.js";
import { isAccepted } from "./decisions.js";
import { isActive } from "../recurrence/rules.js";
import { isWorkday } from "../schedule/workHours.js";
import { tallyOf } from "./history.js";
import { isInPlan } from "./load.js";
import { isBelow } from "./thresholds.js";
import { patternSentence } from "./wording.js";

export const MORNING_ENDS_AT = 9;
const REPEAT = { last: 5, failures: 3 };

const fallsShort = ({ done, total }, { least, adherence }) =>
  total >= least && isBelow(done / total, adherence);

export const isIgnored = (tally) =>
  fallsShort(tally, { least: 4, adherence: 0.3 });

const evidence = (outcomes) => ({
  ...tallyOf(outcomes),
  blockIds: outcomes.map(({ block }) => block.id),
});

const fakeMornings = ({ outcomes }) => {
  const early = evidence(outcomes.filter(({ hour }) => hour < MORNING_ENDS_AT));
  return fallsShort(early, { least: 5, adherence: 0.4 })
    ? [{ id: "fakeMorning", kind: "fakeMorning", ...early }]
    : [];
};

const ignoredSlots = ({ outcomes, hours }) =>
  hours.filter(isIgnored).map(({ hour }) => ({
    id: `ignoredSlot/${hour}`,
    kind: "ignoredSlot",
    hour,
    ...evidence(outcomes.filter((outcome) => outcome.hour === hour)),
  }));

/** The last five of some outcomes, counting none from before one of `moves` was accepted. */
const latestSince = (outcomes, moves) => {
  const freshStart = Math.max(0, ...moves.map(({ decidedAt }) => decidedAt));
  return evidence(
    outcomes
      .filter(({ block }) => block.start >= freshStart)
      .slice(-REPEAT.last),
  );
};

/** A task with its own time on days off is also judged as two series. */
const seriesOf = ({ workSchedule }, { startTime, dayOffStartTime }) =>
  dayOffStartTime && dayOffStartTime !== startTime
    ? [
        () => true,
        (date) => isWorkday(workSchedule, date),
        (date) => !isWorkday(workSchedule, date),
      ]
    : [() => true];

const repeatMisses = (plan, history) => {
  const movesByTask = groupedBy(
    plan.recommendations.filter(
      (each) =>
        isAccepted(each) &&
        each.move.type === "moveTime" &&
        each.scope !== "once",
    ),
    ({ taskId }) => taskId,
  );
  const tried = plan.tasks.filter(
    (task) =>
      isActive(task) && history.ofTask(task.id).length >= REPEAT.failures,
  );
  return sortedBy(tried, (task) => task.id).flatMap((task) => {
    const slipping = seriesOf(plan, task)
      .map((holds) =>
        latestSince(
          history.ofTask(task.id).filter(({ block }) => holds(block.planDate)),
          movesByTask.get(task.id)?.filter(({ date }) => holds(date)) ?? [],
        ),
      )
      .find(({ done, total }) => total - done >= REPEAT.failures);
    return slipping
      ? {
          id: `repeatMiss/${task.id}`,
          kind: "repeatMiss",
          taskId: task.id,
          ...slipping,
        }
      : [];
  });
};

const overloads = ({ week, loadOn, blocksOn }) =>
  week
    .map(loadOn)
    .filter((load) => load.overloaded)
    .map((load) => ({
      id: `overload/${load.date}`,
      kind: "overload",
      ...load,
      blockIds: earliestFirst(blocksOn(load.date).filter(isInPlan)).map(
        (block) => block.id,
      ),
    }));

/** Every pattern, each with its sentence and the blocks that were counted. */
export const findPatterns = (outlook) =>
  [
    ...fakeMornings(outlook.history),
    ...ignoredSlots(outlook.history),
    ...repeatMisses(outlook.plan, outlook.history),
    ...overloads(outlook),
  ].map((pattern) => ({ ...pattern, sentence: patternSentence(pattern) }));
