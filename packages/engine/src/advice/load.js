import { awaitsOutcome, isCounted } from "../blocks/status.js";
import { sumOf } from "../lists.js";
import { isAway } from "../schedule/away.js";
import { wakingAround } from "../schedule/wakingHours.js";
import { shiftsAround } from "../schedule/workHours.js";
import { clipSpans, minutesIn, subtractSpans } from "../time/spans.js";
import { daySpan } from "../time/zones.js";
import { isAbove } from "./thresholds.js";

const SHARE_OF_AVAILABLE = 0.85;
const TIMES_USUAL = 1.3;

/** A block that was not placed is in the plan only once it has an outcome. */
export const isInPlan = (block) =>
  isCounted(block) && !(block.overLimit && awaitsOutcome(block));

export const plannedMinutesOf = (blocks) =>
  sumOf(blocks.filter(isInPlan), (block) => block.minutes);

const availableMinutes = (plan, date) =>
  minutesIn(
    subtractSpans(
      clipSpans(wakingAround(plan, date), daySpan(date, plan.user.timeZone)),
      shiftsAround(plan, date),
    ),
  );

/**
 * A day's planned minutes against its `ceiling`: the lower of 85% of its waking,
 * work-free time and 1.3 times what the person usually finishes.
 */
export const loadOn = (plan, date, blocks, usual) => {
  const planned = plannedMinutesOf(blocks);
  const available = availableMinutes(plan, date);
  const room = available * SHARE_OF_AVAILABLE;
  const ceiling = usual === null ? room : Math.min(room, usual * TIMES_USUAL);
  return {
    date,
    planned,
    available,
    room,
    usual,
    ceiling,
    outOfTime: isAbove(planned, room),
    overloaded: isAbove(planned, ceiling) && !isAway(plan.user, date),
  };
};
