import { ActivityIndicator } from "react-native";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { themedStyles, useLook } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";
import Touchable from "./Touchable";

/** `kind` is "solid", "outline" or "plain". A `busy` button spins and takes no taps. */
const Button = ({
  title,
  icon,
  kind = "solid",
  color = "accent",
  busy,
  disabled,
  grow,
  ...rest
}) => {
  const styles = useStyles();
  const { colors } = useLook();
  const ink = kind === "solid" ? "onSolid" : color;
  return (
    <Touchable
      label={title}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[kind],
        kind === "solid" && { backgroundColor: colors[color] },
        grow && styles.grow,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-label="Working" />}
      {icon && !busy && <Icon name={icon} color={ink} />}
      <Text type="label" color={ink} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(({ colors }) => {
  const box = {
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  };
  return {
    button: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.sm,
      borderRadius: RADIUS.md,
    },
    solid: box,
    outline: { ...box, borderWidth: 1, borderColor: colors.inputOutline },
    plain: { paddingHorizontal: SPACE.sm },
    grow: { flexGrow: 1 },
    title: { flexShrink: 1 },
  };
});

export default Button;
