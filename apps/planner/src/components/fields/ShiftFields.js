import { Row } from "@hourkept/ui";
import TimeField from "./TimeField";

const ShiftFields = ({ shift: { start, end }, onChange }) => (
  <Row wrap top>
    <TimeField
      share="half"
      label="Work starts"
      value={start}
      onChange={(clock) => onChange({ start: clock })}
    />
    <TimeField
      share="half"
      label="Work ends"
      value={end}
      hint={end < start && "The next day"}
      onChange={(clock) => onChange({ end: clock })}
    />
  </Row>
);

export default ShiftFields;
