import { StyleSheet } from "react-native";
import IconButton from "../buttons/IconButton";
import Row from "../layout/Row";

/** Its children between two chevrons, which step by one `unit` such as "day". */
const Stepper = ({ unit, onStep, atStart, atEnd, children }) => (
  <Row gap="none" style={styles.row}>
    <IconButton
      icon="chevron-back"
      label={`Previous ${unit}`}
      disabled={atStart}
      onPress={() => onStep(-1)}
    />
    {children}
    <IconButton
      icon="chevron-forward"
      label={`Next ${unit}`}
      disabled={atEnd}
      onPress={() => onStep(1)}
    />
  </Row>
);

const styles = StyleSheet.create({ row: { flexShrink: 1 } });

export default Stepper;
