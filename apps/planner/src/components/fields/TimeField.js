import { PickerField } from "@hourkept/ui";
import { phoneLocale } from "../../device/locale";
import { clockText } from "../../text/times";

const TimeField = (props) => (
  <PickerField
    mode="time"
    text={clockText(props.value)}
    is24Hour={phoneLocale().uses24Hours}
    {...props}
  />
);

export default TimeField;
