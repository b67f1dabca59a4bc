import { hourText } from "@hourkept/engine";
import { Hint, Meter, Row, Stack } from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { clockText, shortClockText } from "../../text/times";

const colorOf = (share) => {
  if (share < 0.4) return "danger";
  return share < 0.7 ? "warning" : "success";
};

/** Adherence for each hour that has been tried, as a bar with its counts. */
const HoursChart = ({ hours }) => (
  <Stack
    gap="xs"
    accessible
    role="img"
    aria-label={hours
      .map(
        ({ hour, done, total }) =>
          `${clockText(hourText(hour))}: ${done} of ${total} done`,
      )
      .join(". ")}
  >
    {hours.map(({ hour, done, total }) => (
      <Row key={hour}>
        <Hint style={styles.side}>{shortClockText(hourText(hour))}</Hint>
        <Stack grow>
          <Meter to={done / total} color={colorOf(done / total)} />
        </Stack>
        <Hint
          style={[styles.side, styles.counts]}
        >{`${done} of ${total}`}</Hint>
      </Row>
    ))}
  </Stack>
);

const styles = StyleSheet.create({
  side: { minWidth: "16%" },
  counts: { minWidth: "20%", textAlign: "right" },
});

export default HoursChart;
