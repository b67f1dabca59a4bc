import OptionalField from "../fields/OptionalField";
import TimeField from "../fields/TimeField";

const StartTimeFields = ({ form: { values, field } }) => {
  const repeating = values.kind !== "none";
  return (
    <>
      <OptionalField
        title="Set a start time"
        hint={repeating && "Otherwise it takes the first free time that suits."}
        initial="18:00"
        control={TimeField}
        label="Start time"
        {...field("startTime")}
      />
      {repeating && values.startTime !== null && (
        <OptionalField
          title="Another time on days off"
          initial={values.startTime}
          control={TimeField}
          label="Start on days off"
          {...field("dayOffStartTime")}
        />
      )}
    </>
  );
};

export default StartTimeFields;
