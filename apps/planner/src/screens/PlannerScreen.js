import { addDays, blocksShownOn } from "@hourkept/engine";
import { EmptyState, RADIUS, SPACE, themedStyles } from "@hourkept/ui";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import SyncNotices from "../components/app/SyncNotices";
import { loadTypedLine } from "../components/blocks/useBlockDraft";
import DateStrip from "../components/planner/DateStrip";
import DayActions from "../components/planner/DayActions";
import DayNotices from "../components/planner/DayNotices";
import DayTitle from "../components/planner/DayTitle";
import Timeline from "../components/timeline/Timeline";
import { usePlan } from "../hooks/usePlan";
import { useRange } from "../hooks/useRange";
import { useShownDay } from "../hooks/useShownDay";
import { openSheet } from "../navigation/navigationRef";

const WARM_UP_DELAY = 500;

const PlannerScreen = () => {
  const styles = useStyles();
  const plan = usePlan();
  const { date, today, request, showDay } = useShownDay();
  const range = useRange(addDays(date, -1), date);
  const blocks = blocksShownOn(plan, date);

  useEffect(() => {
    const timer = setTimeout(loadTypedLine, WARM_UP_DELAY);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <DayTitle plan={plan} date={date} today={today} onPick={showDay} />
      <SyncNotices />
      <DateStrip date={date} today={today} onPick={showDay} />
      <View style={styles.above}>
        <DayActions plan={plan} date={date} today={today} />
        <DayNotices plan={plan} date={date} today={today} range={range} />
      </View>
      <View style={styles.day}>
        <Timeline plan={plan} date={date} blocks={blocks} request={request} />
        {!blocks.length && range.status === "whole" && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={styles.empty}>
              <EmptyState
                icon="calendar-clear-outline"
                title={`No blocks ${date === today ? "today" : "this day"} — add one`}
                detail="Tap any time, or start here."
                action="Add a block"
                onAction={() => openSheet("BlockEditor", { mode: "add", date })}
              />
            </View>
          </View>
        )}
      </View>
    </>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  above: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  day: {
    flex: 1,
    overflow: "hidden",
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
  overlay: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
    paddingLeft: SPACE.xxl,
  },
  empty: {
    margin: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
}));

export default PlannerScreen;
