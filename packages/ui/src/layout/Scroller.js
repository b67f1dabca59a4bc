import { ScrollView, StyleSheet } from "react-native";
import { SPACE } from "../theme/tokens";

/** A padded, scrolling column whose buttons work while the keyboard is up. */
const Scroller = ({ centered, contentStyle, ...rest }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={[
      styles.content,
      centered && styles.centered,
      contentStyle,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  content: { padding: SPACE.md, gap: SPACE.md },
  centered: { flexGrow: 1, justifyContent: "center" },
});

export default Scroller;
