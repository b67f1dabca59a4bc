import { weekOfShifts } from "@hourkept/engine";
import {
  Button,
  ChoiceField,
  FieldError,
  Icon,
  ListRow,
  Row,
  SPACE,
  Stack,
  Toggle,
} from "@hourkept/ui";
import { dequal } from "dequal/lite";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { shiftText } from "../../text/schedules";
import { WEEKDAYS } from "../../text/times";
import ShiftFields from "./ShiftFields";

const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

export const OFFICE_WEEK = weekOfShifts(MONDAY_TO_FRIDAY);

const PRESETS = {
  "Office hours": OFFICE_WEEK,
  "Night shifts": weekOfShifts(MONDAY_TO_FRIDAY, "22:00", "06:00"),
  "No fixed hours": weekOfShifts([]),
};
const PRESET_NAMES = Object.keys(PRESETS);

/** Seven days of work hours: start from a preset, then tap a day to change it. */
const UsualWeekField = ({ value: days, error, onChange }) => {
  const [openDay, setOpenDay] = useState(null);
  const changeDay = (weekday, patch) =>
    onChange(
      days.map((day) => (day.weekday === weekday ? { ...day, ...patch } : day)),
    );

  const renderDay = (day) => {
    const { weekday, enabled, start, end } = day;
    const open = enabled && weekday === openDay;
    const handlePress = () => {
      if (!enabled) changeDay(weekday, { enabled: true });
      setOpenDay(open ? null : weekday);
    };
    return (
      <Stack key={weekday} gap="none">
        <Row gap="md">
          <Stack grow>
            <ListRow
              title={WEEKDAYS[weekday]}
              detail={shiftText(day)}
              aria-expanded={open}
              onPress={handlePress}
            >
              <Icon
                name={open ? "chevron-up" : "chevron-down"}
                size={18}
                color="second"
              />
            </ListRow>
          </Stack>
          <Toggle
            label={`Work on ${WEEKDAYS[weekday]}`}
            value={enabled}
            onChange={(on) => changeDay(weekday, { enabled: on })}
          />
        </Row>
        {open && (
          <Stack gap="xs" style={styles.hours}>
            <ShiftFields
              shift={day}
              onChange={(patch) => changeDay(weekday, patch)}
            />
            <Button
              kind="plain"
              title="Use these hours every workday"
              onPress={() =>
                onChange(days.map((other) => ({ ...other, start, end })))
              }
            />
          </Stack>
        )}
      </Stack>
    );
  };

  return (
    <Stack gap="none">
      <ChoiceField
        options={PRESET_NAMES.map((name) => [name, name])}
        value={PRESET_NAMES.find((name) => dequal(PRESETS[name], days))}
        onChange={(name) => onChange(PRESETS[name])}
      />
      <FieldError message={error} />
      {days.map(renderDay)}
    </Stack>
  );
};

const styles = StyleSheet.create({ hours: { paddingTop: SPACE.sm } });

export default UsualWeekField;
