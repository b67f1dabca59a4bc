import { selectToday } from "@hourkept/store";
import { PickerField } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { dateText } from "../../text/times";

const DateField = (props) => (
  <PickerField
    mode="date"
    text={dateText(props.value, useSelector(selectToday))}
    {...props}
  />
);

export default DateField;
