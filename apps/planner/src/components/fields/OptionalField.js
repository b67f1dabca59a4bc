import { SwitchField } from "@hourkept/ui";

/** A switch that gives a value `initial` and shows its field, or clears it to null. */
const OptionalField = ({
  title,
  hint,
  initial,
  control: Control,
  ...field
}) => (
  <>
    <SwitchField
      label={title}
      hint={field.value === null && hint}
      value={field.value !== null}
      onChange={(on) => field.onChange(on ? initial : null)}
    />
    {field.value !== null && <Control {...field} />}
  </>
);

export default OptionalField;
