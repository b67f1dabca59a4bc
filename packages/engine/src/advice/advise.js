import { sortedBy } from "../lists.js";
import { daysUntilPatterns } from "./history.js";
import { proposeLoadMoves } from "./loadMoves.js";
import { outlookOf } from "./outlook.js";
import { findPatterns } from "./patterns.js";
import { proposalsFor } from "./proposals.js";
import { highestFirst } from "./thresholds.js";
import { proposeTimeMoves } from "./timeMoves.js";

/** The patterns in a plan and its open recommendations, the largest gain first. */
export const advise = (plan) => {
  if (daysUntilPatterns(plan) > 0) return { patterns: [], recommendations: [] };
  const outlook = outlookOf(plan);
  const patterns = findPatterns(outlook);
  const proposals = proposalsFor(outlook);
  proposeTimeMoves(outlook, patterns, proposals);
  proposeLoadMoves(outlook, patterns, proposals);
  const recommendations = sortedBy(
    proposals.made,
    ({ total, currentTotal }) => highestFirst(total - currentTotal),
    ({ move }) => move.from.start,
    ({ id }) => id,
  );
  return { patterns, recommendations };
};
