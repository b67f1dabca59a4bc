import { recapRange, weeklyRecap } from "@hourkept/engine";
import { cacheRecap } from "@hourkept/store";
import { useEffect, useMemo } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useRange } from "../../hooks/useRange";

/** A week's recap from its blocks or, while those are not on the phone, from the cache. */
export const useRecap = (plan, weekStart) => {
  const dispatch = useDispatch();
  const { from, to } = recapRange(weekStart);
  const range = useRange(from, to);
  const whole = range.status === "whole";
  const cached = useSelector((state) =>
    whole ? null : state.records.recaps[weekStart],
  );

  useEffect(() => {
    if (whole) dispatch(cacheRecap(weekStart));
  }, [dispatch, whole, weekStart]);

  const recap = useMemo(
    () => (whole ? weeklyRecap(plan, weekStart) : cached),
    [whole, plan, weekStart, cached],
  );
  return { recap, range };
};
