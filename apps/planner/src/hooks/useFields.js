import { useState } from "react";

/** A form's values and errors. `field(name)` gives a control its value, error and handler. */
export const useFields = (initialValues) => {
  const [initial] = useState(initialValues);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState({});

  const change = (patch) => {
    setValues((current) => ({ ...current, ...patch }));
    setErrors({});
  };
  const field = (name) => ({
    value: values[name],
    error: errors[name],
    onChange: (value) => change({ [name]: value }),
  });
  return { initial, values, errors, setErrors, change, field };
};
