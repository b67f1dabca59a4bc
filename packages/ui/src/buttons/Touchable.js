import { Pressable, StyleSheet } from "react-native";
import { TAP_SIZE } from "../theme/tokens";

/** The base of everything tappable: thumb-sized, and dimmed while pressed. */
const Touchable = ({ label, style, disabled, onPress, ...rest }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.base,
      style,
      (pressed || disabled) && styles.dimmed,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  base: { minHeight: TAP_SIZE, minWidth: TAP_SIZE, justifyContent: "center" },
  dimmed: { opacity: 0.5 },
});

export default Touchable;
