import { earliestFirst } from "../lists.js";
import { occurrencesBeyondHorizon } from "../recurrence/occurrences.js";
import { isLive } from "../records/versions.js";
import { addDays } from "../time/dates.js";
import { spanOf, spansOverlap } from "../time/spans.js";
import { daySpan } from "../time/zones.js";

/** The blocks whose planDate this is, with a far date's unsaved occurrences. */
export const blocksPlannedOn = (plan, date) => [
  ...plan.blocks.filter((block) => block.planDate === date && isLive(block)),
  ...occurrencesBeyondHorizon(plan, date),
];

/** The blocks that touch a span which starts on `date`, earliest first. */
export const blocksDuring = (plan, date, span) =>
  earliestFirst(
    [
      ...plan.blocks,
      ...[-1, 0, 1].flatMap((days) =>
        occurrencesBeyondHorizon(plan, addDays(date, days)),
      ),
    ].filter((block) => spansOverlap(spanOf(block), span) && isLive(block)),
  );

/** What a day's timeline draws: an overnight block shows on both of its days. */
export const blocksShownOn = (plan, date) =>
  blocksDuring(plan, date, daySpan(date, plan.user.timeZone));
