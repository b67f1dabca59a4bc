import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";

/** Chips that wrap, or that stay on one line and scroll. */
const ChipRow = ({ oneLine, ...rest }) =>
  oneLine ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.line}
      {...rest}
    />
  ) : (
    <View style={[styles.line, styles.wrap]} {...rest} />
  );

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { flexDirection: "row", alignItems: "center", columnGap: SPACE.sm },
  wrap: { flexWrap: "wrap" },
});

export default ChipRow;
