import { addDays, datesBetween, weekStartOf } from "@hourkept/engine";
import { Row, SPACE, Text, Touchable, themedStyles } from "@hourkept/ui";
import { memo, useMemo } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { SHORT_WEEKDAYS, WEEKDAYS, monthDayText } from "../../text/times";

/** The shown date's week. A swipe turns to the next or the previous one. */
const DateStrip = ({ date, today, onPick }) => {
  const styles = useStyles();
  const monday = weekStartOf(date);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-30, 30])
        .onEnd(({ translationX }) =>
          onPick(addDays(date, translationX < 0 ? 7 : -7)),
        ),
    [date, onPick],
  );

  return (
    <GestureDetector gesture={swipe}>
      <Row gap="none" style={styles.strip} collapsable={false}>
        {datesBetween(monday, addDays(monday, 6)).map((day, weekday) => {
          const [isToday, isShown] = [day === today, day === date];
          const state = `${isToday ? ", today" : ""}${isShown ? ", shown" : ""}`;
          return (
            <Touchable
              key={weekday}
              label={`${WEEKDAYS[weekday]} ${monthDayText(day)}${state}`}
              style={[styles.day, isShown && styles.shown]}
              onPress={() => onPick(day)}
            >
              <Text
                type="caption"
                tone={isShown ? "accent" : "neutral"}
                maxFontSizeMultiplier={1.3}
              >
                {SHORT_WEEKDAYS[weekday]}
              </Text>
              <View style={[styles.disc, isToday && styles.today]}>
                <Text
                  type="label"
                  color={isToday ? "onSolid" : "text"}
                  maxFontSizeMultiplier={1.3}
                >
                  {Number(day.slice(8))}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </Row>
    </GestureDetector>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  strip: { paddingHorizontal: 6, paddingTop: SPACE.sm },
  day: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingVertical: SPACE.xs,
    borderRadius: 12,
  },
  shown: { backgroundColor: tones.accent.tint },
  disc: {
    minWidth: 30,
    minHeight: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 15,
  },
  today: { backgroundColor: colors.accent },
}));

export default memo(DateStrip);
