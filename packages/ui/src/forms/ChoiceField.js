import Chip from "../buttons/Chip";
import ChipRow from "../buttons/ChipRow";
import Field from "./Field";

/** Chips for `options`, each `[value, title]`. A list as the value allows several. */
const ChoiceField = ({ options, value, onChange, children, ...field }) => {
  const several = Array.isArray(value);
  const isOn = (option) =>
    several ? value.includes(option) : option === value;
  const toggled = (option) =>
    options
      .map(([each]) => each)
      .filter((each) => isOn(each) !== (each === option));
  return (
    <Field {...field}>
      <ChipRow role={several ? "group" : "radiogroup"} aria-label={field.label}>
        {options.map(([option, title]) => (
          <Chip
            key={option}
            title={title}
            on={isOn(option)}
            role={several ? "checkbox" : "radio"}
            onPress={() => onChange(several ? toggled(option) : option)}
          />
        ))}
      </ChipRow>
      {children}
    </Field>
  );
};

export default ChoiceField;
