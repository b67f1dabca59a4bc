import { sumOf } from "../lists.js";
import { tallyOf } from "./history.js";
import { UNTRIED_HOUR } from "./score.js";
import { isBelow } from "./thresholds.js";

// A few blocks can look good or bad by chance. These read the wider record, to
// decide which qualifying moves are worth offering. They change no score.

const REACH_HOURS = 7;
const STEADY = { overall: 0.7, task: 0.5 };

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

/** Three misses in five are bad luck for a task that is mostly done, by someone who mostly finishes. */
export const isBadLuck = (history, task) => {
  const shareOf = ({ done, total }) => done / total;
  return (
    !isBelow(shareOf(history.overall), STEADY.overall) &&
    !isBelow(shareOf(tallyOf(history.ofTask(task.id))), STEADY.task)
  );
};

/** A middling hour is no better than the current one if the hours around it go worse. */
export const isFluke = ({ history, slotValues }, hour, currentHour) =>
  isBelow(slotValues[hour], UNTRIED_HOUR) &&
  isBelow(
    adherenceAround(history, hour),
    adherenceAround(history, currentHour),
  );
