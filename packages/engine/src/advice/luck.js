import { sumOf } from "../lists.js";
import { freeTimeAround } from "../schedule/wakingHours.js";
import { MINUTE } from "../time/dates.js";
import { fitsInside } from "../time/spans.js";
import { tallyOf } from "./history.js";
import { ENOUGH_BLOCKS, UNTRIED_HOUR } from "./score.js";
import { isBelow } from "./thresholds.js";

// A few blocks can look good or bad by chance. These read the wider record, to
// decide which qualifying moves are worth offering. They change no score.

const REACH = { near: 4, wide: 7 };
const CLOSE_TO_BEST = 0.02;
const SETTLING_TIME = 90 * MINUTE;
const WIDER_RECORD = 20;
const GOOD = { overall: 0.7, task: 0.5, hour: 0.8 };

const reaches = ({ done, total }, adherence) =>
  !isBelow(done / total, adherence);

/** Adherence in the hours around one, with nearer hours counting more. */
export const adherenceAround = ({ hours }, hour, reach = REACH.wide) => {
  const weighted = (key) =>
    sumOf(hours, (tally) => {
      const apart = Math.abs(tally.hour - hour);
      return (
        tally[key] * Math.max(1 - Math.min(apart, 24 - apart) / (reach + 1), 0)
      );
    });
  return (weighted("done") + UNTRIED_HOUR) / (weighted("total") + 1);
};

export const mostlyFinishes = ({ overall }) => reaches(overall, GOOD.overall);

/** Three misses in five are bad luck for a task that is usually done, by someone who mostly finishes. */
export const isBadLuck = (history, task) =>
  mostlyFinishes(history) &&
  reaches(tallyOf(history.ofTask(task.id)), GOOD.task);

const narrowed = (targets, isBetter) =>
  targets.some(isBetter) ? targets.filter(isBetter) : targets;

/**
 * The qualifying times on a date that are worth offering. An hour that has proved
 * itself always is. Given a wider record, others must have good hours around them,
 * and a barely tried one should not come straight after waking or work.
 */
export const worthOffering = (
  { plan, history },
  targets,
  date,
  currentHour,
) => {
  if (history.overall.total < WIDER_RECORD) return targets;
  const isTried = ({ hour }) => history.hours[hour].total >= ENOUGH_BLOCKS;
  const isProven = (target) =>
    isTried(target) && reaches(history.hours[target.hour], GOOD.hour);
  const hasAround = (least, reach) => (target) =>
    isProven(target) ||
    !isBelow(adherenceAround(history, target.hour, reach), least);

  const free = freeTimeAround(plan, date);
  const sound = narrowed(
    targets.filter(
      hasAround(Math.min(adherenceAround(history, currentHour), UNTRIED_HOUR)),
    ),
    (target) =>
      isTried(target) ||
      fitsInside(
        { start: target.start - SETTLING_TIME, end: target.start },
        free,
      ),
  );
  const best = Math.max(
    ...sound.map(({ hour }) => adherenceAround(history, hour, REACH.near)),
  );
  return sound.filter(hasAround(best - CLOSE_TO_BEST, REACH.near));
};
