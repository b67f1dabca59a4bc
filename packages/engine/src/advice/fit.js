import { FREE_BLOCKS_PER_DAY } from "../records/limits.js";
import { isUntouchedFuture } from "../recurrence/occurrences.js";
import { isInSeries } from "../recurrence/rules.js";
import { isAway } from "../schedule/away.js";
import { isWorkday } from "../schedule/workHours.js";
import { dateAt, instantAtMinute, minuteOfDay } from "../time/zones.js";

/** The later occurrences that move with a block: those on its kind of day. */
export const followersOf = ({ plan, tasks }, block) => {
  if (!isInSeries(block, tasks.get(block?.taskId))) return [];
  const workday = isWorkday(plan.workSchedule, block.planDate);
  return plan.blocks.filter(
    (other) =>
      other.taskId === block.taskId &&
      other.planDate > block.planDate &&
      isUntouchedFuture(other, plan.now) &&
      isWorkday(plan.workSchedule, other.planDate) === workday,
  );
};

/** Where each follower lands when its series takes the clock time of `start`. */
export const followersAt = ({ plan }, followers, start) => {
  const zone = plan.user.timeZone;
  const minute = minuteOfDay(start, zone);
  return followers.map(({ id, planDate, minutes, timeZone }) => ({
    id,
    planDate,
    minutes,
    start: instantAtMinute(planDate, minute, timeZone ?? zone),
  }));
};

/**
 * Whether a block, or with none its task, can go to a slot: in the future, free
 * there and for each of its followers, and within the free limit.
 */
export const fits = (outlook, block, slot, followers = []) => {
  const { plan, blocksOn, isFree } = outlook;
  if (slot.start <= plan.now) return false;
  const date = dateAt(slot.start, plan.user.timeZone);
  const needsPlace = block && block.planDate !== date && !plan.plus;
  return (
    isFree(date, slot, block?.id) &&
    !isAway(plan.user, date) &&
    !(needsPlace && blocksOn(date).length >= FREE_BLOCKS_PER_DAY) &&
    followersAt(outlook, followers, slot.start).every((follower) =>
      isFree(follower.planDate, follower, follower.id),
    )
  );
};
