import { sumOf } from "../lists.js";
import { tallyOf } from "./history.js";
import { ENOUGH_BLOCKS, UNTRIED_HOUR } from "./score.js";
import { isBelow } from "./thresholds.js";

// A few blocks can look good or bad by chance. These read the wider record, to
// decide which qualifying moves are worth offering. They change no score.

const REACH_HOURS = 7;
const WIDER_RECORD = 20;
const GOOD = { overall: 0.7, task: 0.5, hour: 0.8 };

const reaches = ({ done, total }, adherence) =>
  !isBelow(done / total, adherence);

/** Adherence in the hours around one, with nearer hours counting more. */
export const adherenceAround = ({ hours }, hour) => {
  const weighted = (key) =>
    sumOf(hours, (tally) => {
      const apart = Math.abs(tally.hour - hour);
      return (
        tally[key] *
        Math.max(1 - Math.min(apart, 24 - apart) / (REACH_HOURS + 1), 0)
      );
    });
  return (weighted("done") + UNTRIED_HOUR) / (weighted("total") + 1);
};

export const mostlyFinishes = ({ overall }) => reaches(overall, GOOD.overall);

/** Three misses in five are bad luck for a task that is usually done, by someone who mostly finishes. */
export const isBadLuck = (history, task) =>
  mostlyFinishes(history) &&
  reaches(tallyOf(history.ofTask(task.id)), GOOD.task);

/** An unproven hour only looks good if the hours around it go badly, and worse than the current ones. */
export const isFluke = (history, hour, currentHour) => {
  const tally = history.hours[hour];
  const proven = tally.total >= ENOUGH_BLOCKS && reaches(tally, GOOD.hour);
  return (
    history.overall.total >= WIDER_RECORD &&
    !proven &&
    isBelow(
      adherenceAround(history, hour),
      Math.min(adherenceAround(history, currentHour), UNTRIED_HOUR),
    )
  );
};
