import { DATE_FIELDS, monthsBetween, nextMonth } from "../months.js";
import { selectAccount, selectLive, selectMonthStatus } from "../selectors.js";
import { monthChanged } from "../slices/progress.js";
import { receiveRecords } from "./receive.js";

/** Pulls the dated records from one month up to, but without, the month `until`. */
export const pullMonths =
  (from, until) =>
  async (dispatch, getState, { backend }) => {
    const account = selectAccount(getState());
    const remote = (await backend()).recordsOf(account.uid);
    const pull = async ([kind, field]) => {
      const records = await remote.fetchRange(kind, { field, from, until });
      if (selectAccount(getState()) === account)
        dispatch(receiveRecords(kind, records));
    };
    await Promise.all(Object.entries(DATE_FIELDS).map(pull));
  };

/** Pulls whichever months of a range of dates are not on the phone. */
export const loadRange = (from, to) => async (dispatch, getState) => {
  const state = getState();
  if (!selectLive(state)) return;
  const load = (month) => {
    const mark = (status) => {
      if (selectAccount(getState()) === selectAccount(state))
        dispatch(monthChanged({ month, status }));
    };
    mark("loading");
    return dispatch(pullMonths(month, nextMonth(month))).then(
      () => mark("whole"),
      () => mark("failed"),
    );
  };
  const isMissing = (month) =>
    !["whole", "loading"].includes(selectMonthStatus(state, month));
  await Promise.all(monthsBetween(from, to).filter(isMissing).map(load));
};
