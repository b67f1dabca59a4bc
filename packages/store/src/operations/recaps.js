import { editedByApp, recapRange, weeklyRecap } from "@hourkept/engine";
import { dequal } from "dequal/lite";
import {
  selectNow,
  selectPlan,
  selectRangeStatus,
  selectToday,
} from "../selectors.js";
import { recapsDropped, recordsEdited } from "../slices/events.js";

/** The cached weeks whose recap these records could change. */
export const recapsTouchedBy = (
  { records },
  { users, schedules, blocks = [] },
) => {
  const weeks = Object.keys(records.recaps);
  if (users?.length || schedules?.length) return weeks;
  const dates = blocks.flatMap(({ id, planDate }) => [
    planDate,
    records.blocks[id]?.planDate,
  ]);
  return weeks.filter((weekStart) => {
    const { from, to } = recapRange(weekStart);
    return dates.some((date) => date >= from && date <= to);
  });
};

/** Caches a finished week's recap, or drops it if its blocks are not all here. */
export const cacheRecap =
  (weekStart) =>
  (dispatch, getState, { writerId }) => {
    const state = getState();
    const { from, to } = recapRange(weekStart);
    if (
      to >= selectToday(state) ||
      selectRangeStatus(state, from, to) !== "whole"
    ) {
      dispatch(recapsDropped([weekStart]));
      return;
    }
    const cached = state.records.recaps[weekStart];
    const recap = weeklyRecap(selectPlan(state), weekStart);
    if (cached ? dequal(cached, { ...cached, ...recap }) : !recap.plannedMin)
      return;
    const recaps = [
      editedByApp(
        cached ?? { id: weekStart },
        { ...recap, writerId },
        selectNow(state),
      ),
    ];
    dispatch(recordsEdited({ recaps }));
  };
