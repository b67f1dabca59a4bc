import { actualSpanOf, spanOf } from "@hourkept/engine";
import { Meter, SPACE, Stack } from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { spanText } from "../../text/times";
import BlockRow from "../blocks/BlockRow";

/** A block, with bars for its planned and actual time where the two were told apart. */
const ActualRow = ({ block, zone }) => {
  const planned = spanOf(block);
  const actual = actualSpanOf(block);
  if (!actual)
    return <BlockRow block={block} detail={spanText(planned, zone)} />;

  const first = Math.min(planned.start, actual.start);
  const length = Math.max(planned.end, actual.end) - first;
  const shares = ({ start, end }) => ({
    from: (start - first) / length,
    to: (end - first) / length,
  });
  const bars = (
    <Stack gap="xs" style={styles.bars}>
      <Meter {...shares(planned)} />
      <Meter {...shares(actual)} color="success" />
    </Stack>
  );
  return (
    <BlockRow
      block={block}
      detail={`Planned ${spanText(planned, zone)}\nActually ${spanText(actual, zone)}`}
      footer={bars}
    />
  );
};

const styles = StyleSheet.create({ bars: { paddingVertical: SPACE.xs } });

export default ActualRow;
