import { Badge, SPACE, Touchable } from "@hourkept/ui";
import { useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { countOf } from "../../text/words";

const MARGIN = SPACE.xl;

/** Scrolls the timeline, and points to the cards that are out of sight above and below. */
const TimelineScroller = ({ cards, date, request, openAt, children }) => {
  const scroller = useRef(null);
  const animated = !useReducedMotion();
  const [top, setTop] = useState(openAt);
  const [height, setHeight] = useState(0);
  const measured = height > 0;

  const open = useEffectEvent(() =>
    scroller.current.scrollTo({ y: Math.max(openAt, 0), animated: false }),
  );
  useLayoutEffect(() => {
    open();
  }, [date, request, measured]);

  const above = cards.filter((card) => card.top + card.height < top - SPACE.sm);
  const below = cards.filter((card) => card.top + MARGIN > top + height);

  const renderPointer = (hidden, { word, icon, nearest, style }) =>
    measured &&
    hidden.length > 0 && (
      <Touchable
        label={`${countOf(hidden.length, "block")} ${word}`}
        style={[styles.pointer, style]}
        onPress={() =>
          scroller.current.scrollTo({
            y: Math.max(nearest.top - MARGIN, 0),
            animated,
          })
        }
      >
        <Badge tone="accent" icon={icon} title={`+${hidden.length}`} />
      </Touchable>
    );

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        scrollEventThrottle={100}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.height && setHeight(nativeEvent.layout.height)
        }
        onScroll={({ nativeEvent }) => setTop(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {renderPointer(above, {
        word: "earlier",
        icon: "arrow-up",
        nearest: above.at(-1),
        style: styles.up,
      })}
      {renderPointer(below, {
        word: "later",
        icon: "arrow-down",
        nearest: below[0],
        style: styles.down,
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1 },
  pointer: { position: "absolute", left: SPACE.xs },
  up: { top: 0, justifyContent: "flex-start", paddingTop: SPACE.xs },
  down: { bottom: 0, justifyContent: "flex-end", paddingBottom: SPACE.xs },
});

export default TimelineScroller;
