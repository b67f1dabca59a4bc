import { ActivityIndicator, StyleSheet } from "react-native";
import Stack from "../layout/Stack";
import Hint from "../text/Hint";
import { useLook } from "../theme/look";
import { SPACE } from "../theme/tokens";

const Spinner = ({ label }) => (
  <Stack style={styles.spinner}>
    <ActivityIndicator color={useLook().colors.accent} aria-label={label} />
    <Hint centered>{label}</Hint>
  </Stack>
);

const styles = StyleSheet.create({ spinner: { padding: SPACE.md } });

export default Spinner;
