/** The open recommendations that change a block on a date. */
export const movesOn = ({ recommendations }, date) =>
  recommendations.filter((each) => each.date === date && each.targetBlockId);
