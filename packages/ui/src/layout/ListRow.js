import { View } from "react-native";
import Touchable from "../buttons/Touchable";
import Hint from "../text/Hint";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { themedStyles } from "../theme/look";
import { SPACE } from "../theme/tokens";
import Stack from "./Stack";

/** A line of a list. Its children sit at the end, where a chevron otherwise does. */
const ListRow = ({
  icon,
  title,
  detail,
  footer,
  color,
  onPress,
  children,
  ...rest
}) => {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color ?? "second"} />}
      <Stack grow gap="none">
        <Text color={color}>{title}</Text>
        {Boolean(detail) && <Hint>{detail}</Hint>}
        {footer}
      </Stack>
      {children ??
        (onPress && <Icon name="chevron-forward" size={18} color="second" />)}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress} {...rest}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm + SPACE.xs,
    minHeight: SPACE.xxl,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
}));

export default ListRow;
