import {
  loadRange,
  selectLive,
  selectOffline,
  selectRangeStatus,
} from "@hourkept/store";
import { useCallback, useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

/** Loads a range of dates if it is not on the phone. `status` is "whole", "loading" or "failed". */
export const useRange = (from, to) => {
  const dispatch = useDispatch();
  const status = useSelector((state) => {
    const known = selectRangeStatus(state, from, to);
    return known === "loading" && selectOffline(state) ? "failed" : known;
  });
  const canLoad = useSelector(
    (state) => status !== "whole" && selectLive(state),
  );
  const load = useCallback(
    () => dispatch(loadRange(from, to)),
    [dispatch, from, to],
  );

  useEffect(() => {
    if (canLoad) load();
  }, [canLoad, load]);

  return { status, onRetry: load };
};
