import { DAY } from "../time/dates.js";

/**
 * The blocks planned from one date through another. Numbers compare faster than
 * dates do, so the start rules out most of a long history first.
 */
export const blocksBetween = (blocks, from, to) => {
  const earliest = Date.parse(from) - DAY;
  const latest = Date.parse(to) + 2 * DAY;
  return blocks.filter(
    (block) =>
      block.start >= earliest &&
      block.start < latest &&
      block.planDate >= from &&
      block.planDate <= to,
  );
};
