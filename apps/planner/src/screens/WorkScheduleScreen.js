import { usualWeekOf } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { Hint } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import UsualWeekField from "../components/fields/UsualWeekField";
import { usePlan } from "../hooks/usePlan";
import { useSheetForm } from "../hooks/useSheetForm";

const WorkScheduleScreen = () => {
  const { values, field, submit } = useSheetForm({
    days: usualWeekOf(usePlan().workSchedule),
  });
  return (
    <RouteSheet
      tall
      title="Work schedule"
      verb="Save"
      onSubmit={() =>
        submit(operations.saveUsualWeek(values), "Work schedule saved")
      }
    >
      <UsualWeekField {...field("days")} />
      <Hint>
        A shift that ends before it starts runs overnight. If you work nights,
        set your waking hours too.
      </Hint>
    </RouteSheet>
  );
};

export default WorkScheduleScreen;
