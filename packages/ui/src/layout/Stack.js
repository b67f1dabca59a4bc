import { StyleSheet, View } from "react-native";
import { SPACE } from "../theme/tokens";

const Stack = ({ gap = "sm", grow, style, ...rest }) => (
  <View style={[{ gap: SPACE[gap] }, grow && styles.grow, style]} {...rest} />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Stack;
