import { blocksSince } from "../blocks/between.js";
import { calendarOf } from "../blocks/freeTime.js";
import { indexedById, memoized } from "../lists.js";
import { DAY, addDays, datesBetween } from "../time/dates.js";
import { todayOf } from "../time/zones.js";
import { WINDOW_DAYS, historyOf } from "./history.js";
import { loadOn } from "./load.js";
import { scorerOf } from "./score.js";

/** Everything that advice reads from a plan, worked out once. */
export const outlookOf = (wholePlan) => {
  const earliest = wholePlan.now - (WINDOW_DAYS + 2) * DAY;
  const plan = {
    recommendations: [],
    ...wholePlan,
    blocks: blocksSince(wholePlan.blocks, earliest),
  };
  const today = todayOf(plan);
  const history = historyOf(plan);
  const calendar = calendarOf(plan, today);
  return {
    plan,
    today,
    week: datesBetween(today, addDays(today, 6)),
    tasks: indexedById(plan.tasks),
    history,
    ...calendar,
    ...scorerOf(history),
    loadOn: memoized((date) =>
      loadOn(plan, date, calendar.blocksOn(date), history.usualMinutes),
    ),
  };
};
