import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import Touchable from "../buttons/Touchable";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { useLook } from "../theme/look";
import BrowserPicker from "./BrowserPicker";
import Field from "./Field";
import { useInputStyles } from "./inputStyles";

// The pickers run in UTC, so that the phone's zone and its clock changes never
// shift what was picked.
const MODES = {
  date: {
    icon: "calendar-outline",
    toPicker: (date) => new Date(`${date}T12:00:00Z`),
    fromPicker: (picked) => picked.toISOString().slice(0, 10),
  },
  time: {
    icon: "time-outline",
    toPicker: (clock) => new Date(`2020-01-01T${clock}:00Z`),
    fromPicker: (picked) => picked.toISOString().slice(11, 16),
  },
};

/** Picks a `YYYY-MM-DD` date or an `HH:mm` time, shown as `text`, with the platform's picker. */
const PickerField = ({ mode, value, text, is24Hour, onChange, ...field }) => {
  const styles = useInputStyles();
  const { scheme, colors } = useLook();
  const [unfolded, setUnfolded] = useState(false);

  if (Platform.OS === "web") {
    return (
      <Field {...field}>
        <BrowserPicker
          type={mode}
          label={field.label}
          value={value}
          onChange={onChange}
        />
      </Field>
    );
  }

  const { icon, toPicker, fromPicker } = MODES[mode];
  const picker = {
    mode,
    value: toPicker(value),
    timeZoneName: "UTC",
    onValueChange: (event, picked) => onChange(fromPicker(picked)),
  };
  const handlePress = () => {
    Keyboard.dismiss();
    if (Platform.OS === "android")
      DateTimePickerAndroid.open({ ...picker, is24Hour });
    else setUnfolded(!unfolded);
  };

  return (
    <Field {...field} share={field.share && (unfolded ? "all" : field.share)}>
      <Touchable
        label={`${field.label}, ${text}`}
        onPress={handlePress}
        style={[
          styles.box,
          styles.inset,
          unfolded && styles.active,
          field.error && styles.invalid,
        ]}
      >
        <Text grow>{text}</Text>
        <Icon name={icon} color="second" />
      </Touchable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display={mode === "date" ? "inline" : "spinner"}
          themeVariant={scheme}
          accentColor={colors.accent}
        />
      )}
    </Field>
  );
};

export default PickerField;
