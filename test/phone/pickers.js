import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

/** Opens a field's native picker, picks what its wheels would call `wallClock`, and returns its props. */
export const pickInField = (label, wallClock) => {
  fireEvent.press(screen.getByRole("button", { name: label }));
  const picker =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : screen.UNSAFE_getByType("DateTimePicker").props;
  act(() => picker.onValueChange({}, new Date(`${wallClock}Z`)));
  return picker;
};
