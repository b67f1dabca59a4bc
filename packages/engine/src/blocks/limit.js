import { upserted } from "../lists.js";
import { FREE_BLOCKS_PER_DAY } from "../records/limits.js";
import { blocksPlannedOn } from "./day.js";
import { isCounted, isPlaced } from "./status.js";

/** An entitlement holds until it expires; an unknown one means the free plan. */
export const hasPlus = (entitlement, now) =>
  Boolean(entitlement?.plus) && now < (entitlement.expiresAt ?? Infinity);

/**
 * The date that `changed` would push past the free limit, if any. This one check
 * serves every way onto a day. A change that adds nothing to a day always
 * passes, so blocks made under Plus stay usable after it ends.
 */
export const dateOverLimit = (plan, changed) => {
  if (plan.plus) return undefined;
  const dates = new Set(
    changed.filter(isPlaced).map((block) => block.planDate),
  );
  return [...dates].find((date) => {
    const before = blocksPlannedOn(plan, date);
    const after = upserted(before, changed).filter(
      (block) => block.planDate === date && isCounted(block),
    );
    return (
      after.length > FREE_BLOCKS_PER_DAY &&
      after.filter(isPlaced).length > before.filter(isPlaced).length
    );
  });
};
