import { daysToCatchUp } from "@hourkept/engine";
import { preferencesChanged } from "@hourkept/store";
import { useDispatch, useSelector } from "react-redux";

/** The days whose blocks became missed while the app was closed, and a way to let them be. */
export const useCatchUp = (plan) => {
  const dispatch = useDispatch();
  const since = useSelector((state) => state.preferences.caughtUpAt);
  const until = useSelector((state) => state.device.openedAt);
  return {
    days: daysToCatchUp(plan, { since, until }),
    dismiss: () => dispatch(preferencesChanged({ caughtUpAt: until })),
  };
};
