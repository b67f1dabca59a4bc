import { GRID } from "../blocks/freeTime.js";
import { isOpen } from "../blocks/status.js";
import { sortedBy } from "../lists.js";
import { isActive } from "../recurrence/rules.js";
import { isAway } from "../schedule/away.js";
import { instantAtMinute, minuteOfDay } from "../time/zones.js";
import { highestFirst } from "./thresholds.js";

export const mayMoveTask = (task) =>
  Boolean(task) && isActive(task) && !task.fixed;

/** Whether advice may change a block: it lies ahead, and its task is not fixed. */
export const mayMoveBlock = ({ plan, tasks }, block) =>
  block.start > plan.now &&
  isOpen(block, plan.now) &&
  !block.actualStart &&
  !isAway(plan.user, block.planDate) &&
  mayMoveTask(tasks.get(block.taskId));

/** A date's grid times for an option as `{start, hour, total}`: best first, then earliest. */
export const rankedTargets = ({ plan, totalOf }, option, date) => {
  const zone = plan.user.timeZone;
  const totals = Array.from({ length: 24 }, (_, hour) =>
    totalOf({ ...option, hour }),
  );
  const targets = GRID.flatMap((minute) => {
    const start = instantAtMinute(date, minute, zone);
    const hour = Math.floor(minute / 60);
    // A clock change can skip a grid time.
    return minuteOfDay(start, zone) === minute
      ? { start, hour, total: totals[hour] }
      : [];
  });
  return sortedBy(
    targets,
    ({ total }) => highestFirst(total),
    ({ start }) => start,
  );
};
