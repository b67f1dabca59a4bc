import { isInPlan, plannedMinutesOf } from "../advice/load.js";
import { blocksBetween } from "../blocks/between.js";
import { doneMinutesOf, isOpen } from "../blocks/status.js";
import { groupedBy, sortedBy, sumOf } from "../lists.js";
import { isAway } from "../schedule/away.js";

/** The blocks in the plan from one date through another, by date. */
export const blocksByDate = (plan, from, to) =>
  groupedBy(
    blocksBetween(plan.blocks, from, to).filter(isInPlan),
    (block) => block.planDate,
  );

/** One day's plan against what happened. Adherence is null until a block is resolved. */
export const receiptOf = ({ now, user }, date, dayBlocks) => {
  const blocks = dayBlocks.filter(isInPlan);
  const done = blocks.filter((block) => block.status === "done").length;
  const open = blocks.filter((block) => isOpen(block, now)).length;
  const away = isAway(user, date);
  return {
    date,
    away,
    plannedMin: plannedMinutesOf(blocks),
    doneMin: sumOf(blocks, doneMinutesOf),
    blocks: blocks.length,
    done,
    open,
    adherencePct:
      away || open === blocks.length
        ? null
        : (100 * done) / (blocks.length - open),
  };
};

/** A receipt for each date with blocks, newest first. */
export const receiptsBetween = (plan, from, to) =>
  sortedBy([...blocksByDate(plan, from, to)], ([date]) => date)
    .reverse()
    .map(([date, blocks]) => receiptOf(plan, date, blocks));
