import {
  FREE_BLOCKS_PER_DAY,
  addDays,
  blocksPlannedOn,
  isPlaced,
  lengthText,
  plannedMinutesOf,
} from "@hourkept/engine";
import { historyFor } from "@hourkept/store";
import {
  Button,
  IconButton,
  Stepper,
  Text,
  TitleBar,
  Touchable,
} from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { useLaggingPlan } from "../../hooks/usePlan";
import { openSheet } from "../../navigation/navigationRef";
import { dateText } from "../../text/times";
import { joined } from "../../text/words";

const shortLength = (minutes) =>
  lengthText(minutes).replace(" h", "h").replace(" min", "m");

/** The date, its count against the free limit, and its plan against a usual day. */
const DayTitle = ({ plan, date, today, onPick }) => {
  const lagging = useLaggingPlan();
  const usual = lagging && historyFor(lagging).usualMinutes;
  const blocks = blocksPlannedOn(plan, date);
  const planned = plannedMinutesOf(blocks);

  const title = (
    <Stepper unit="day" onStep={(days) => onPick(addDays(date, days))}>
      <Touchable
        label={`${dateText(date, today)}. Go to a date`}
        style={styles.title}
        onPress={() => openSheet("GoToDate")}
      >
        <Text type="title" centered maxFontSizeMultiplier={1.3}>
          {dateText(date, today)}
        </Text>
      </Touchable>
    </Stepper>
  );
  const subline = (
    <>
      {!plan.plus && (
        <>
          <Text type="smallLabel">{`${blocks.filter(isPlaced).length}/${FREE_BLOCKS_PER_DAY}`}</Text>
          {" · "}
        </>
      )}
      {joined(
        planned ? `${shortLength(planned)} planned` : "Nothing planned",
        usual && `usually ${shortLength(usual)} done`,
      )}
    </>
  );

  return (
    <TitleBar title={title} subline={subline}>
      {date !== today && (
        <Button kind="plain" title="Today" onPress={() => onPick(today)} />
      )}
      <IconButton
        icon="add-circle"
        size={36}
        color="accent"
        label="Add block"
        onPress={() => openSheet("BlockEditor", { mode: "add", date })}
      />
    </TitleBar>
  );
};

const styles = StyleSheet.create({ title: { flexShrink: 1 } });

export default DayTitle;
