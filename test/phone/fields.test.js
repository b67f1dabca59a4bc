import { PickerField } from "@hourkept/ui";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import TimeField from "../../apps/planner/src/components/fields/TimeField";
import { pickInField } from "./pickers";

test.each([
  ["12:30", "12:30 pm", "00:30"],
  ["00:30", "12:30 am", "12:30"],
])(
  "on a 12-hour phone %s reads %s, and %s can be picked",
  (value, text, picked) => {
    const onChange = jest.fn();
    render(<TimeField label="Start" value={value} onChange={onChange} />);
    const picker = pickInField(`Start, ${text}`, `2020-01-01T${picked}`);
    expect(picker).toMatchObject({
      mode: "time",
      timeZoneName: "UTC",
      value: new Date(`2020-01-01T${value}Z`),
      ...Platform.select({
        ios: { display: "spinner" },
        android: { is24Hour: false },
      }),
    });
    expect(onChange.mock.calls).toEqual([[picked]]);
  },
);

test("a date is picked as a calendar date, whatever time of day comes with it", () => {
  const onChange = jest.fn();
  render(
    <PickerField
      mode="date"
      label="Date"
      text="11 Jan"
      value="2027-01-11"
      onChange={onChange}
    />,
  );
  expect(pickInField("Date, 11 Jan", "2027-03-14T23:59")).toMatchObject({
    mode: "date",
    timeZoneName: "UTC",
  });
  expect(onChange.mock.calls).toEqual([["2027-03-14"]]);
});
