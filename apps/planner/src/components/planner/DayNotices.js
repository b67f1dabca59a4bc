import { isAway, notPlacedOn, sumOf } from "@hourkept/engine";
import { Notice, SPACE } from "@hourkept/ui";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useLaggingAdvice } from "../../hooks/usePlan";
import { openSheet } from "../../navigation/navigationRef";
import { withPhoneClock } from "../../text/times";
import { countOf } from "../../text/words";
import MoveNotice from "../advice/MoveNotice";
import RangeNotice from "../app/RangeNotice";
import ZoneNotices from "../settings/ZoneNotices";
import { useCatchUp } from "./useCatchUp";

const SHARE_OF_SCREEN = 0.22;
const HEIGHT_FOR = { reason: 640, twoMoves: 800 };

/** What needs attention above the timeline. It scrolls rather than push the day out of sight. */
const DayNotices = ({ plan, date, today, range }) => {
  const { height } = useWindowDimensions();
  const { patterns, recommendations } = useLaggingAdvice();
  const catchUp = useCatchUp(plan);
  const unsettled = sumOf(catchUp.days, ({ blocks }) => blocks.length);
  const notPlaced =
    range.status === "whole" ? notPlacedOn(plan, date).length : 0;
  const moves = recommendations
    .filter((move) => date === today || move.date === date)
    .slice(0, height >= HEIGHT_FOR.twoMoves ? 2 : 1);

  return (
    <ScrollView
      style={[styles.frame, { maxHeight: height * SHARE_OF_SCREEN }]}
      contentContainerStyle={styles.notices}
    >
      <RangeNotice {...range} />
      <ZoneNotices plan={plan} />
      {isAway(plan.user, date) && (
        <Notice
          tone="neutral"
          icon="airplane-outline"
          title="Away: this day counts in no score"
          onPress={() => openSheet("Away")}
        />
      )}
      {notPlaced > 0 && (
        <Notice
          tone="warning"
          icon="lock-closed-outline"
          title={`${countOf(notPlaced, "block")} not placed`}
          onPress={() => openSheet("NotPlaced", { date })}
        />
      )}
      {date === today && unsettled > 0 && (
        <Notice
          tone="neutral"
          icon="checkmark-done-outline"
          title={`${countOf(unsettled, "block")} marked missed`}
          action="Catch up"
          onPress={() => openSheet("CatchUp")}
          dismissLabel="Leave them as missed"
          onDismiss={catchUp.dismiss}
        />
      )}
      {moves.map((move) => (
        <MoveNotice
          key={move.id}
          recommendation={move}
          detail={
            height >= HEIGHT_FOR.reason &&
            withPhoneClock(
              patterns.find(({ id }) => id === move.patternId).sentence,
            )
          }
          lines={2}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  notices: { gap: SPACE.xs },
});

export default DayNotices;
