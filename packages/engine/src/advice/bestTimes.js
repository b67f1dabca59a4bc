import { sortedBy, upserted } from "../lists.js";
import { occurrencesBeyondHorizon } from "../recurrence/occurrences.js";
import { outlookOf } from "./outlook.js";
import { rankedTargets } from "./targets.js";

const UNKNOWN_TASK = { preferredPart: "any" };

/** What the Block Editor can say about a date before a block is saved. */
export const hintsFor = (plan, date) => {
  const blocks = upserted(plan.blocks, occurrencesBeyondHorizon(plan, date));
  const outlook = outlookOf({ ...plan, blocks });
  const { hours } = outlook.history;

  const freeTargets = ({ task = UNKNOWN_TASK, minutes, movingId }) =>
    rankedTargets(outlook, { task }, date).filter(
      ({ start }) =>
        start > plan.now && outlook.isFree(date, { start, minutes }, movingId),
    );

  return {
    hours,
    /** The three best free times, in different hours, with those hours' counts. */
    bestTimes: (draft) =>
      freeTargets(draft)
        .filter(
          ({ hour }, rank, all) =>
            all.findIndex((each) => each.hour === hour) === rank,
        )
        .slice(0, 3)
        .map(({ start, hour }) => ({ start, ...hours[hour] })),
    firstFreeStart: (draft) =>
      sortedBy(freeTargets(draft), ({ start }) => start)[0]?.start,
  };
};
