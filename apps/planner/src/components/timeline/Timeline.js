import {
  HOUR,
  actualSpanOf,
  daySpan,
  groupedBy,
  instantAt,
  todayOf,
  wakingHoursOf,
} from "@hourkept/engine";
import { COLUMN, SPACE, themedStyles } from "@hourkept/ui";
import { useMemo } from "react";
import { ScrollView, View, useWindowDimensions } from "react-native";
import { shownStatusOf } from "../../text/statuses";
import BlockCard from "./BlockCard";
import { layOut, scaleOf } from "./geometry";
import HourGrid from "./HourGrid";
import TimelineScroller from "./TimelineScroller";

const NARROWEST_CARD = 64;

/** Today opens an hour before now; another day, just before its first block. */
const openingInstant = (plan, date, blocks, at) => {
  if (at) return at - HOUR;
  if (date === todayOf(plan)) return plan.now - HOUR;
  const { user } = plan;
  return (
    (blocks[0]?.start ??
      instantAt(date, wakingHoursOf(user).wakeTime, user.timeZone)) -
    HOUR / 2
  );
};

/** A day's blocks against its hours. Each new `request` scrolls it again. */
const Timeline = ({ plan, date, blocks, request }) => {
  const styles = useStyles();
  const { now, user, workSchedule } = plan;
  const zone = user.timeZone;
  const screen = useWindowDimensions();
  const scale = useMemo(
    () => scaleOf(daySpan(date, zone), screen.fontScale),
    [date, zone, screen.fontScale],
  );
  const { day, gutter, yOf } = scale;

  const cards = layOut(blocks, scale);
  // Keyed by task, so that turning the day reuses a routine's cards and their gestures.
  const byTask = groupedBy(blocks, ({ taskId }) => taskId);
  const keyOf = (block) =>
    `${block.taskId}/${byTask.get(block.taskId).indexOf(block)}`;
  const room = Math.min(screen.width, COLUMN.maxWidth) - gutter - SPACE.xs;
  const widthOf = ({ columns }) => Math.max(room / columns, NARROWEST_CARD);
  const widest = Math.max(
    room,
    ...cards.map((card) => card.columns * widthOf(card)),
  );

  return (
    <TimelineScroller
      cards={cards}
      date={date}
      request={request}
      openAt={yOf(openingInstant(plan, date, blocks, request.at))}
    >
      {/* Scrolls sideways only when more blocks overlap than there is room for. */}
      <ScrollView
        horizontal
        scrollEnabled={widest > room + 1}
        contentContainerStyle={styles.margins}
      >
        <View
          style={{
            width: gutter + widest + SPACE.xs,
            height: scale.height + scale.minHeight,
          }}
        >
          <HourGrid
            date={date}
            user={user}
            workSchedule={workSchedule}
            scale={scale}
          />
          {scale
            .boxesOf(blocks.flatMap((block) => actualSpanOf(block) ?? []))
            .map((box, index) => (
              <View
                key={index}
                testID="actual-time"
                style={[styles.actual, box, { left: gutter - 7 }]}
              />
            ))}
          {now >= day.start && now < day.end && (
            <View
              testID="now-line"
              style={[styles.now, { top: yOf(now), left: gutter }]}
            >
              <View style={styles.nowDot} />
            </View>
          )}
          {cards.map((card) => (
            <BlockCard
              key={keyOf(card.block)}
              block={card.block}
              status={shownStatusOf(card.block, now)}
              zone={zone}
              scale={scale}
              top={card.top}
              height={card.height}
              left={gutter + card.column * widthOf(card)}
              width={widthOf(card)}
            />
          ))}
        </View>
      </ScrollView>
    </TimelineScroller>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  margins: { paddingTop: SPACE.md, paddingBottom: SPACE.lg },
  actual: {
    position: "absolute",
    width: 5,
    minHeight: 5,
    borderRadius: 2,
    backgroundColor: colors.success,
  },
  now: {
    position: "absolute",
    right: 0,
    height: 2,
    pointerEvents: "none",
    backgroundColor: colors.danger,
  },
  nowDot: {
    width: 10,
    height: 10,
    top: -4,
    left: -7,
    borderRadius: 5,
    backgroundColor: colors.danger,
  },
}));

export default Timeline;
