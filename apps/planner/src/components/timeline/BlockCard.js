import { MINUTE, actualSpanOf, spanOf } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import {
  Card,
  IconButton,
  SPACE,
  TAP_SIZE,
  Touchable,
  themedStyles,
} from "@hourkept/ui";
import { memo } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import useLatestCallback from "use-latest-callback";
import { useEdit } from "../../hooks/useEdit";
import { useTask } from "../../hooks/usePlan";
import { openSheet } from "../../navigation/navigationRef";
import { STATUSES } from "../../text/statuses";
import { spanText, timeText } from "../../text/times";
import { titleOf } from "../../text/words";
import { outcomeEdit } from "../blocks/blockEdits";
import CardFace from "./CardFace";
import { CARD_GAP } from "./geometry";
import SwipeTile from "./SwipeTile";
import { useCardGestures } from "./useCardGestures";

const WIDTH_FOR_TICK = 140;
const CAN_BE_TICKED = new Set(["planned", "snoozed", "running", "missed"]);
const OUTCOME_ACTIONS = [
  { name: "done", label: "Mark done" },
  { name: "skipped", label: "Skip" },
];

const noteOn = (block, { start, end }, zone) => {
  const actual = actualSpanOf(block);
  if (actual) return `Actually ${spanText(actual, zone)}`;
  if (block.start < start) return "From the day before";
  return spanOf(block).end > end ? "Ends the next day" : null;
};

const BlockCard = ({
  block,
  status,
  zone,
  scale,
  top,
  left,
  width,
  height,
}) => {
  const styles = useStyles();
  const edit = useEdit();
  const title = titleOf(useTask(block.taskId));
  const badge = STATUSES[status];
  const takesOutcome = status !== "rescheduled" && status !== "notPlaced";

  const record = (outcome) => edit(...outcomeEdit([block], outcome));
  const onSwipe = useLatestCallback((direction) =>
    record(direction > 0 ? "done" : "skipped"),
  );
  const onDrag = useLatestCallback((minutes) => {
    const start = block.start + minutes * MINUTE;
    edit(
      operations.moveBlock({ block, start, minutes: block.minutes }),
      `Moved to ${timeText(start, zone)}`,
    );
  });
  const { gesture, motion, doing, gestured } = useCardGestures({
    enabled: takesOutcome,
    hourHeight: scale.hourHeight,
    onSwipe,
    onDrag,
  });

  const span = spanOf({
    ...block,
    start: block.start + (doing?.minutes ?? 0) * MINUTE,
  });
  const hasTick = CAN_BE_TICKED.has(status) && width >= WIDTH_FOR_TICK;
  const range = spanText(span, zone);
  return (
    <View
      style={[
        styles.place,
        { top, left, width: width - CARD_GAP, height: height - CARD_GAP },
        doing && styles.onTop,
      ]}
    >
      {Boolean(doing?.swipe) && <SwipeTile direction={doing.swipe} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.fill, motion]}>
          <Card tone={badge.tone} style={[styles.card, doing && styles.lifted]}>
            <Touchable
              label={`${title}, ${range}, ${badge.title}`}
              accessibilityActions={takesOutcome ? OUTCOME_ACTIONS : []}
              onAccessibilityAction={({ nativeEvent }) =>
                record(nativeEvent.actionName)
              }

              onPress={() => gestured.current || openSheet("Block", { block })}
              style={[
                styles.face,
                height > 3 * scale.minHeight && styles.fromTop,
              ]}
            >
              <CardFace
                title={title}
                start={timeText(span.start, zone)}
                range={range}
                note={noteOn(block, scale.day, zone)}
                badge={badge}
                width={
                  (width - SPACE.md - (hasTick ? TAP_SIZE : 0)) /
                  scale.textScale
                }
                lines={Math.floor((2 * height) / scale.minHeight + 0.01)}
              />
            </Touchable>
            {hasTick && (
              <IconButton
                icon="checkmark-circle-outline"
                size={28}
                color="second"
                label={`Mark ${title} done`}
                onPress={() => record("done")}
              />
            )}
          </Card>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  place: { position: "absolute", marginTop: CARD_GAP / 2 },
  onTop: { zIndex: 1 },
  fill: { flex: 1 },
  card: {
    flex: 1,
    flexDirection: "row",
    gap: 0,
    padding: 0,
    overflow: "hidden",
    backgroundColor: colors.raised,
  },
  lifted: { boxShadow: `0 2px 10px ${colors.shadow}` },
  face: {
    flex: 1,
    gap: 1,
    minHeight: 0,
    paddingLeft: SPACE.sm,
    paddingRight: 2,
  },
  fromTop: { justifyContent: "flex-start", paddingTop: SPACE.sm },
}));

export default memo(BlockCard);
