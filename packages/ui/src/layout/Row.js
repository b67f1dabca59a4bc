import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";

const Row = ({ gap = "sm", wrap, top, style, ...rest }) => (
  <View
    style={[
      styles.row,
      { gap: SPACE[gap] },
      wrap && styles.wrap,
      top && styles.top,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
  top: { alignItems: "flex-start" },
});

export default Row;
