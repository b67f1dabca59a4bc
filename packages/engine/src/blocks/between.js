import { DAY } from "../time/dates.js";

/** The one pass over a long history: every rule narrows its blocks with this first. */
export const blocksSince = (blocks, earliest) => {
  const recent = [];
  for (let index = 0; index < blocks.length; index += 1) {
    if (blocks[index].start >= earliest) recent.push(blocks[index]);
  }
  return recent;
};

/** The blocks planned from one date through another. */
export const blocksBetween = (blocks, from, to) =>
  blocksSince(blocks, Date.parse(from) - DAY).filter(
    ({ planDate }) => planDate >= from && planDate <= to,
  );
