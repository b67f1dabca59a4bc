import { addDays, nextDates, todayOf } from "@hourkept/engine";
import { Notice } from "@hourkept/ui";
import { dateText } from "../../text/times";
import DateField from "../fields/DateField";
import OptionalField from "../fields/OptionalField";
import { taskFieldsOf } from "./taskForm";

/** A series' first and last day, and a preview of its next dates. */
const SeriesDates = ({ plan, form: { values, field } }) => {
  const today = todayOf(plan);
  const dates = nextDates(plan, taskFieldsOf(values), 5);
  return (
    <>
      <Notice
        tone="neutral"
        icon="repeat"
        title="Next dates"
        detail={
          dates.map((date) => dateText(date, today)).join(", ") ||
          "None with these settings."
        }
      />
      <DateField label="First day" {...field("anchorDate")} />
      <OptionalField
        title="Set a last day"
        initial={addDays(
          values.anchorDate > today ? values.anchorDate : today,
          28,
        )}
        control={DateField}
        label="Last day"
        {...field("endDate")}
      />
    </>
  );
};

export default SeriesDates;
