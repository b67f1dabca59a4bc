import { isAccepted } from "./decisions.js";
import { DAY } from "../time/dates.js";
import { plannedMinutesOf } from "./load.js";
import { mostlyFinishes } from "./luck.js";
import { isAbove, isBelow } from "./thresholds.js";

export const STRUGGLING_BELOW = 0.6;
const LONG_DAY = 180;
const TRIAL = { longDay: 240, lasts: 28 * DAY };

/**
 * Cuts lower the median, which invites more cuts. So a day that is only over the
 * median gets one, and only when it is long and the person is struggling. A new
 * time may yet cure the struggle, so while one is on trial the day must be longer.
 */
export const mayCut = (
  { plan, history },
  { date, planned, room, outOfTime },
) => {
  if (outOfTime) return true;
  const accepted = plan.recommendations.filter(isAccepted);
  // A cut that the day needed to fit its free time is not this one.
  const cutAlready = accepted.some(
    ({ date: cutDate, move: { type, from, to } }) =>
      cutDate === date &&
      (type === "shorten" || type === "drop") &&
      !isAbove(planned + from.minutes - (to?.minutes ?? 0), room),
  );
  const onTrial = accepted.some(
    ({ move, decidedAt }) =>
      move.type === "moveTime" && decidedAt > plan.now - TRIAL.lasts,
  );
  const { done, total } = history.overall;
  return (
    planned > (onTrial ? TRIAL.longDay : LONG_DAY) &&
    isBelow(done / total, STRUGGLING_BELOW) &&
    !cutAlready
  );
};

/**
 * Whether a block may leave a day that gets no cut. A one-off may if the day is
 * long or its routine alone would fit; a routine that mostly gets done stays.
 */
export const mayLeave = (
  { history, blocksOn },
  { date, planned, ceiling },
  block,
) => {
  if (block.occurrenceDate)
    return planned > LONG_DAY && !mostlyFinishes(history);
  const routine = blocksOn(date).filter((other) => other.occurrenceDate);
  return planned > LONG_DAY || !isAbove(plannedMinutesOf(routine), ceiling);
};
