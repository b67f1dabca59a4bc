import { MINUTE, clockAt, hoursOfDay, shiftsAround } from "@hourkept/engine";
import { SPACE, Text, themedStyles } from "@hourkept/ui";
import { Fragment, memo } from "react";
import { Pressable, View } from "react-native";
import { openSheet } from "../../navigation/navigationRef";
import { shortClockText, timeText } from "../../text/times";
import { MAX_TEXT_SCALE } from "./geometry";

const HALF_HOUR = 30 * MINUTE;

/** The hour lines and shaded work hours. Tapping a half hour adds a block there. */
const HourGrid = ({ date, user, workSchedule, scale }) => {
  const styles = useStyles();
  const { day, gutter, hourHeight, yOf, boxesOf } = scale;
  const zone = user.timeZone;
  const halfHours = Array.from(
    { length: (day.end - day.start) / HALF_HOUR },
    (_, index) => day.start + index * HALF_HOUR,
  );
  return (
    <>
      {boxesOf(shiftsAround({ user, workSchedule }, date)).map((box) => (
        <View
          key={box.top}
          testID="work-hours"
          style={[styles.work, box, { left: gutter }]}
        />
      ))}
      {hoursOfDay(date, zone).map((instant, index) => (
        <Fragment key={index}>
          <View style={[styles.line, { top: yOf(instant), left: gutter }]} />
          <Text
            type="caption"
            color="second"
            aria-hidden
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            style={[
              styles.hour,
              { top: yOf(instant) - SPACE.sm, width: gutter - SPACE.sm - 2 },
            ]}
          >
            {shortClockText(clockAt(instant, zone))}
          </Text>
        </Fragment>
      ))}
      {/* Screen readers skip these 48 stops, and use the Add button. */}
      <View aria-hidden style={{ marginLeft: gutter }}>
        {halfHours.map((start, index) => (
          <Pressable
            key={index}
            aria-label={`Add at ${timeText(start, zone)}`}
            tabIndex={-1}
            style={({ pressed }) => [
              { height: hourHeight / 2 },
              pressed && styles.pressed,
            ]}
            unstable_pressDelay={80}
            onPress={() => openSheet("BlockEditor", { mode: "add", start })}
          />
        ))}
      </View>
    </>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  work: { position: "absolute", right: 0, backgroundColor: colors.band },
  line: {
    position: "absolute",
    right: 0,
    height: 1,
    backgroundColor: colors.outline,
  },
  hour: { position: "absolute", textAlign: "right" },
  pressed: { backgroundColor: tones.accent.tint },
}));

export default memo(HourGrid);
