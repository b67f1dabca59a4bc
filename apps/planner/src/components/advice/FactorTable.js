import { roundedScore } from "@hourkept/engine";
import { Hint, Row, SPACE, Stack, Text, themedStyles } from "@hourkept/ui";
import { View } from "react-native";
import { withPhoneClock } from "../../text/times";

const decimal = (number, digits) => number.toFixed(digits).replace("-", "−");

/** Each factor's value, weight and contribution, beside its contribution as things stand. */
const FactorTable = ({ factors, currentFactors }) => {
  const styles = useStyles();
  const [moved, current] = [factors, currentFactors].map(roundedScore);

  const renderCells = (cells, type) => (
    <Row gap="xs">
      {cells.map((cell, column) => (
        <Text
          key={column}
          type={type}
          color={column === 3 ? "second" : "text"}
          maxFontSizeMultiplier={1.3}
          style={[
            styles.cell,
            column === 0 && styles.first,
            column === 2 && styles.wide,
          ]}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );

  const renderFactor = ({ name, value, weight, basis }, row) => {
    const cells = [
      decimal(value, 2),
      decimal(weight, 1),
      decimal(moved.contributions[row], 3),
      decimal(current.contributions[row], 3),
    ];
    const before = currentFactors[row].basis;
    const why = withPhoneClock(
      before === basis ? `${basis}.` : `${basis}. Current: ${before}.`,
    );
    const spoken = `${name}: value ${cells[0]}, weight ${cells[1]}, contribution ${cells[2]}, current ${cells[3]}. ${why}`;
    return (
      <Stack
        key={name}
        gap="xs"
        style={styles.row}
        accessible
        role="group"
        aria-label={spoken}
      >
        <Text type="smallLabel">{name}</Text>
        {renderCells(cells, "body")}
        <Hint>{why}</Hint>
      </Stack>
    );
  };

  const totals = [moved, current].map(({ total }) => decimal(total, 3));
  return (
    <View>
      <View style={[styles.row, styles.band]} aria-hidden>
        {renderCells(["Value", "Weight", "Contribution", "Current"], "tag")}
      </View>
      {factors.map(renderFactor)}
      <View
        style={[styles.row, styles.band]}
        accessible
        role="group"
        aria-label={`Total ${totals[0]}, current ${totals[1]}`}
      >
        {renderCells(["Total", "", ...totals], "label")}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  row: { padding: SPACE.sm, borderBottomWidth: 1, borderColor: colors.outline },
  band: { backgroundColor: colors.bar },
  cell: { flex: 1, textAlign: "right", fontVariant: ["tabular-nums"] },
  first: { textAlign: "left" },
  wide: { flex: 1.7 },
}));

export default FactorTable;
