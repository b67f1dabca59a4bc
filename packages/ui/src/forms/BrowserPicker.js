import { useState } from "react";
import { useLook } from "../theme/look";
import { RADIUS, SPACE, TYPE } from "../theme/tokens";

/** The browser's own date or time input, since the native picker draws nothing there. */
const BrowserPicker = ({ type, label, value, onChange }) => {
  const { scheme, colors } = useLook();
  // A half-typed value stays in the input, and is passed on once it is whole.
  const [partial, setPartial] = useState(null);

  const handleChange = ({ target }) => {
    setPartial(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  };

  return (
    <input
      type={type}
      required
      {...(type === "date" && { min: "1000-01-01", max: "9998-12-31" })}
      aria-label={label}
      value={partial ?? value}
      onChange={handleChange}
      onBlur={() => setPartial(null)}
      style={{
        ...TYPE.body,
        fontFamily: "-apple-system, Segoe UI, Roboto, Helvetica, sans-serif",
        boxSizing: "border-box",
        width: "100%",
        minHeight: SPACE.xxl,
        paddingInline: SPACE.sm + SPACE.xs,
        border: `1px solid ${colors.inputOutline}`,
        borderRadius: RADIUS.sm,
        background: "none",
        color: colors.text,
        colorScheme: scheme,
      }}
    />
  );
};

export default BrowserPicker;
