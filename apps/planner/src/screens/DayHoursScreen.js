import { usualShiftOn } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { Button, FieldError, SwitchField } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import ShiftFields from "../components/fields/ShiftFields";
import { usePlan } from "../hooks/usePlan";
import { useSheetForm } from "../hooks/useSheetForm";
import { shiftText } from "../text/schedules";
import { dateText } from "../text/times";

const DayHoursScreen = ({ route }) => {
  const { date } = route.params;
  const { workSchedule } = usePlan();
  const usual = usualShiftOn(workSchedule, date);
  const override = workSchedule?.overrides?.[date];
  const { values, errors, field, change, submit } = useSheetForm(
    override ?? usual,
  );
  const save = (shift) =>
    submit(
      operations.saveShiftOn({ date, shift }),
      `Work hours saved for ${dateText(date)}`,
    );

  return (
    <RouteSheet
      title={dateText(date)}
      verb="Save"
      onSubmit={() => save(values)}
    >
      <SwitchField
        label="Working this day"
        hint="Your usual week stays as it is."
        {...field("enabled")}
      />
      {values.enabled && <ShiftFields shift={values} onChange={change} />}
      <FieldError message={errors.overrides} />
      {override && (
        <Button
          kind="outline"
          title={`Back to usual: ${shiftText(usual)}`}
          onPress={() => save(null)}
        />
      )}
    </RouteSheet>
  );
};

export default DayHoursScreen;
