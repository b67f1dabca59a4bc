import { wakingAround } from "../schedule/wakingHours.js";
import { shiftsAround } from "../schedule/workHours.js";
import { fitsInside, spanOf, spansOverlap } from "../time/spans.js";
import { dateAt } from "../time/zones.js";
import { blocksDuring } from "./day.js";
import { takesTime } from "./status.js";

/** What a drafted block runs into. Conflicts are flagged, never refused. */
export const conflictsOf = (plan, { id, start, minutes }) => {
  const span = spanOf({ start, minutes });
  const date = dateAt(start, plan.user.timeZone);
  return {
    blocks: blocksDuring(plan, date, span).filter(
      (block) => block.id !== id && takesTime(block),
    ),
    work: shiftsAround(plan, date).some((shift) => spansOverlap(shift, span)),
    sleep: !fitsInside(span, wakingAround(plan, date)),
  };
};
