import { StyleSheet } from "react-native";
import Stack from "../layout/Stack";
import Hint from "../text/Hint";
import Text from "../text/Text";
import FieldError from "./FieldError";

/** A label over a control, with its error or hint below. In a wrapping row, `share` is "half" or "all". */
const Field = ({ label, hint, error, share, children }) => (
  <Stack gap="xs" style={styles[share]}>
    {Boolean(label) && <Text type="label">{label}</Text>}
    {children}
    <FieldError message={error} />
    {!error && Boolean(hint) && <Hint>{hint}</Hint>}
  </Stack>
);

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: 150 },
  all: { flexBasis: "100%" },
});

export default Field;
