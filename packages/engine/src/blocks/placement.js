import { dateAt } from "../time/zones.js";
import { endOf } from "./status.js";

/** The fields that put a block at a time. Its planDate always follows its start. */
export const placementOf = ({ start, minutes }, timeZone) => ({
  start,
  minutes,
  endAt: endOf({ start, minutes }),
  planDate: dateAt(start, timeZone),
  timeZone,
});

/** The patch that moves a block. With its start unchanged, it keeps its own zone. */
export const movedTo = ({ user }, block, slot) => {
  const keptZone = slot.start === block.start ? block.timeZone : null;
  const placement = placementOf(slot, keptZone ?? user.timeZone);
  const leavesFullDay =
    block.overLimit && placement.planDate !== block.planDate;
  return leavesFullDay ? { ...placement, overLimit: false } : placement;
};

/** A planned block that has no version yet. */
export const newBlock = ({ now, user }, { start, minutes, ...fields }) => ({
  userId: user.id,
  ...placementOf({ start, minutes }, user.timeZone),
  status: "planned",
  snoozeCount: 0,
  origin: "manual",
  createdAt: now,
  deletedAt: null,
  ...fields,
});
