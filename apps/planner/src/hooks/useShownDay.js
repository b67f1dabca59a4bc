import { selectToday } from "@hourkept/store";
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from "react";
import { useSelector } from "react-redux";

const ShownDayContext = createContext(null);

export const ShownDayProvider = ({ children }) => {
  const today = useSelector(selectToday);
  const [request, setRequest] = useState({});
  // Today is kept as no date at all, so that it moves on at midnight.
  const showDay = useCallback(
    (date, at) => setRequest(date === today ? { at } : { date, at }),
    [today],
  );
  const value = useMemo(
    () => ({ date: request.date ?? today, today, request, showDay }),
    [request, today, showDay],
  );
  return <ShownDayContext value={value}>{children}</ShownDayContext>;
};

/** The date on the Planner. `showDay(date, at)` turns to another, and scrolls to an instant. */
export const useShownDay = () => useContext(ShownDayContext);
