import { ChoiceField, TextField } from "@hourkept/ui";
import { SHORT_WEEKDAYS } from "../../text/times";

const KINDS = Object.entries({
  none: "Never",
  daily: "Daily",
  weekdays: "Weekdays",
  weekly: "Weekly",
  everyN: "Every few days",
});

const RepeatFields = ({ form: { values, errors, field } }) => (
  <>
    <ChoiceField label="Repeats" options={KINDS} {...field("kind")} />
    {values.kind === "weekly" && (
      <ChoiceField
        label="On these days"
        options={[...SHORT_WEEKDAYS.entries()]}
        {...field("weekdays")}
        error={errors.recurrence}
      />
    )}
    {values.kind === "everyN" && (
      <TextField
        label="Every how many days"
        inputMode="numeric"
        {...field("everyDays")}
        error={errors.recurrence}
      />
    )}
  </>
);

export default RepeatFields;
