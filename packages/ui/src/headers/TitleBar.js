import { View } from "react-native";
import Row from "../layout/Row";
import Hint from "../text/Hint";
import Text from "../text/Text";
import { themedStyles } from "../theme/look";
import { SPACE, TAP_SIZE } from "../theme/tokens";

/** The top of a page. `title` is text or a Stepper; children are the icons at the right. */
const TitleBar = ({ title, subline, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Row gap="none" style={styles.top}>
        {typeof title === "string" ? (
          <Text type="title" role="heading" grow style={styles.inset}>
            {title}
          </Text>
        ) : (
          title
        )}
        <Row gap="none">{children}</Row>
      </Row>
      <Hint style={styles.inset} maxFontSizeMultiplier={1.5}>
        {subline}
      </Hint>
    </View>
  );
};

const useStyles = themedStyles(({ colors, scheme }) => ({
  bar: {
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    borderBottomWidth: 3,
    borderColor: scheme === "dark" ? colors.outline : colors.text,
  },
  top: {
    minHeight: TAP_SIZE,
    justifyContent: "space-between",
    paddingRight: SPACE.sm,
  },
  inset: { paddingHorizontal: SPACE.md },
}));

export default TitleBar;
