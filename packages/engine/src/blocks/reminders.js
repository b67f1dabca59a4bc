import { earliestFirst, indexedById } from "../lists.js";
import { isActive } from "../recurrence/rules.js";
import { isAway } from "../schedule/away.js";
import { isOpen } from "./status.js";

// iOS keeps no more pending notifications than this.
const MAX_PENDING = 64;

/** The reminders that should be pending, soonest first. */
export const remindersFor = ({ now, user, tasks, blocks }) => {
  const active = indexedById(tasks.filter(isActive));
  const due = blocks.filter(
    (block) =>
      block.start > now &&
      isOpen(block, now) &&
      !block.actualStart &&
      active.has(block.taskId) &&
      !isAway(user, block.planDate),
  );
  return earliestFirst(due)
    .slice(0, MAX_PENDING)
    .map(({ id, start, taskId }) => ({
      blockId: id,
      at: start,
      title: active.get(taskId).title,
    }));
};
