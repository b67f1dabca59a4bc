import { groupedBy, memoized } from "../lists.js";
import { freeTimeAround } from "../schedule/wakingHours.js";
import { DAY, MINUTES_PER_DAY, addDays } from "../time/dates.js";
import { fitsInside, spanOf } from "../time/spans.js";
import { endOf, isCounted, isPlaced } from "./status.js";

const GRID_STEP = 30;

/** The times that the app proposes, in minutes past midnight. */
export const GRID = Array.from(
  { length: MINUTES_PER_DAY / GRID_STEP },
  (_, step) => step * GRID_STEP,
);

/** Answers where a block can go, on dates from `firstDate` on. */
export const calendarOf = (plan, firstDate) => {
  const earliest = Date.parse(firstDate) - 2 * DAY;
  const byDate = groupedBy(
    plan.blocks.filter((block) => block.start >= earliest && isCounted(block)),
    (block) => block.planDate,
  );
  const blocksOn = (date) => byDate.get(date) ?? [];
  const surroundings = memoized((date) => ({
    free: freeTimeAround(plan, date),
    blocks: [-1, 0, 1]
      .flatMap((days) => blocksOn(addDays(date, days)))
      .filter(isPlaced),
  }));

  /** Awake, off work and clear of every block but the one being moved. */
  const isFree = (date, slot, movingId) => {
    const span = spanOf(slot);
    const { free, blocks } = surroundings(date);
    return (
      fitsInside(span, free) &&
      !blocks.some(
        (block) =>
          block.start < span.end &&
          span.start < endOf(block) &&
          block.id !== movingId,
      )
    );
  };

  return { blocksOn, isFree };
};
