import { sortedBy } from "../lists.js";
import { addDays } from "../time/dates.js";

export const isAway = (user, date) =>
  user.away?.some(({ from, to }) => from <= date && date <= to) ?? false;

/** Date ranges in order, with those that touch or overlap joined. */
export const joinedRanges = (ranges) => {
  const joined = [];
  for (const { from, to } of sortedBy(ranges, (range) => range.from)) {
    const last = joined.at(-1);
    if (!last || from > addDays(last.to, 1)) joined.push({ from, to });
    else if (to > last.to) last.to = to;
  }
  return joined;
};
