import { addDays, todayOf, weekStartOf } from "@hourkept/engine";
import { EmptyState, Stepper, Text } from "@hourkept/ui";
import { useState } from "react";
import { useSelector } from "react-redux";
import RangeNotice from "../components/app/RangeNotice";
import RouteSheet from "../components/app/RouteSheet";
import RecapDetails from "../components/receipts/RecapDetails";
import { useRecap } from "../components/receipts/useRecap";
import { usePlan } from "../hooks/usePlan";
import { dateRangeText } from "../text/times";

const WeeklyRecapScreen = () => {
  const plan = usePlan();
  const today = todayOf(plan);
  const firstDate = useSelector((state) => state.progress.firstDate) ?? today;
  const [monday, setMonday] = useState(weekStartOf(today));
  const sunday = addDays(monday, 6);
  const { recap, range } = useRecap(plan, monday);
  const before = useRecap(plan, addDays(monday, -7)).recap;

  return (
    <RouteSheet tall title="Weekly recap">
      <Stepper
        unit="week"
        atStart={monday <= firstDate}
        atEnd={sunday >= today}
        onStep={(weeks) => setMonday(addDays(monday, 7 * weeks))}
      >
        <Text type="title" centered grow>
          {dateRangeText({ from: monday, to: sunday }, today)}
        </Text>
      </Stepper>
      {!recap && <RangeNotice {...range} />}
      {recap?.plannedMin === 0 && (
        <EmptyState
          icon="bar-chart-outline"
          title="Nothing to count this week"
          detail="It has no blocks, outside any days that you were away."
        />
      )}
      {recap?.plannedMin > 0 && <RecapDetails recap={recap} before={before} />}
    </RouteSheet>
  );
};

export default WeeklyRecapScreen;
