import { addDays, monthOf } from "@hourkept/engine";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useRange } from "../../hooks/useRange";

const startOfMonthBefore = (date) => `${monthOf(addDays(date, -1))}-01`;

/** Reaches back from `recent` a month at a time. Every day since `from` is whole. */
export const useEarlierDays = (recent) => {
  const firstDate = useSelector((state) => state.progress.firstDate);
  const [{ whole, wanted }, setReach] = useState({
    whole: recent,
    wanted: recent,
  });
  const range = useRange(wanted, whole);
  const hasMore =
    range.status === "whole" && Boolean(firstDate) && firstDate < wanted;
  return {
    range,
    from: range.status === "whole" ? wanted : whole,
    onMore: hasMore
      ? () => setReach({ whole: wanted, wanted: startOfMonthBefore(wanted) })
      : undefined,
  };
};
