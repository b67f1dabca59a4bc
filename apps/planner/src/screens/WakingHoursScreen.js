import { wakingHoursOf } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { Hint } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import WakingFields from "../components/fields/WakingFields";
import { usePlan } from "../hooks/usePlan";
import { useSheetForm } from "../hooks/useSheetForm";

const WakingHoursScreen = () => {
  const { values, field, submit } = useSheetForm(wakingHoursOf(usePlan().user));
  return (
    <RouteSheet
      title="Waking hours"
      verb="Save"
      onSubmit={() =>
        submit(operations.saveProfile(values), "Waking hours saved")
      }
    >
      <WakingFields field={field} />
      <Hint>
        Hourkept suggests times only between these. They can run past midnight.
      </Hint>
    </RouteSheet>
  );
};

export default WakingHoursScreen;
