import {
  blocksShownOn,
  clipSpans,
  conflictsOf,
  dateAt,
  daySpan,
  instantAt,
  shiftsAround,
  spanOf,
  takesTime,
  todayOf,
} from "@hourkept/engine";
import { selectTasksById } from "@hourkept/store";
import { Field, Hint, Notice, RADIUS, Text, themedStyles } from "@hourkept/ui";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { dayText, shortClockText, spanText } from "../../text/times";
import { inlineTitleOf, joined } from "../../text/words";

const MARKS = ["06:00", "12:00", "18:00"];

/** The drafted block among the rest of its day, with whatever it runs into. */
const DayPreview = ({ plan, slot }) => {
  const styles = useStyles();
  const tasks = useSelector(selectTasksById);
  const zone = plan.user.timeZone;
  const date = dateAt(slot.start, zone);
  const day = daySpan(date, zone);
  const span = spanOf(slot);
  const conflicts = conflictsOf(plan, slot);
  const others = blocksShownOn(plan, date).filter(
    (block) => block.id !== slot.id && takesTime(block),
  );

  const share = (length) => `${(100 * length) / (day.end - day.start)}%`;
  const draw = (spans, style) =>
    clipSpans(spans, day).map(({ start, end }, index) => (
      <View
        key={index}
        style={[
          styles.span,
          style,
          { left: share(start - day.start), width: share(end - start) },
        ]}
      />
    ));

  return (
    <Field label="Day preview">
      <View aria-hidden>
        <View style={styles.day}>
          {draw(shiftsAround(plan, date), styles.work)}
          {draw(others.map(spanOf), styles.other)}
          {draw(conflicts.blocks.map(spanOf), [styles.other, styles.clash])}
          {draw([span], styles.draft)}
        </View>
        <View style={styles.marks}>
          {MARKS.map((clock) => (
            <Text
              key={clock}
              type="caption"
              color="second"
              centered
              maxFontSizeMultiplier={1.2}
              style={[
                styles.mark,
                { left: share(instantAt(date, clock, zone) - day.start) },
              ]}
            >
              {shortClockText(clock)}
            </Text>
          ))}
        </View>
      </View>
      <Hint>
        {joined(
          dayText(date, todayOf(plan)),
          spanText(span, zone),
          span.end > day.end && "Ends the next day",
          conflicts.work && "During work hours",
          conflicts.sleep && "Outside your waking hours",
        )}
      </Hint>
      {conflicts.blocks.length > 0 && (
        <Notice
          tone="danger"
          icon="warning-outline"
          lines={3}
          title={`Overlaps ${conflicts.blocks
            .map(
              (block) =>
                `${inlineTitleOf(tasks[block.taskId])} (${spanText(spanOf(block), zone)})`,
            )
            .join(", ")}`}
          detail="You can still save it."
        />
      )}
    </Field>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  day: {
    height: 44,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADIUS.sm,
    borderColor: colors.inputOutline,
  },
  span: { position: "absolute", top: 0, bottom: 0, minWidth: 3 },
  work: { backgroundColor: colors.outline },
  other: {
    top: 4,
    bottom: 22,
    borderRadius: 2,
    backgroundColor: colors.inputOutline,
  },
  clash: { backgroundColor: colors.danger },
  draft: {
    top: 22,
    bottom: 4,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  marks: { height: 18 },
  mark: { position: "absolute", width: 64, marginLeft: -32 },
}));

export default DayPreview;
