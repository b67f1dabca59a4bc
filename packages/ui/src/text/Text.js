import { Text as NativeText } from "react-native";
import { themedStyles } from "../theme/look";
import { TYPE } from "../theme/tokens";

/** `color` names a colour token; `tone` instead takes the ink for that tone's tint. */
const Text = ({
  type = "body",
  color = "text",
  tone,
  centered,
  grow,
  style,
  ...rest
}) => {
  const styles = useStyles();
  return (
    <NativeText
      style={[
        styles.base,
        styles[type],
        styles[tone ? `${tone}Ink` : color],
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  // A right-to-left title still starts at the layout's own edge.
  base: { textAlign: "left" },
  centered: { textAlign: "center" },
  grow: { flex: 1 },
  ...TYPE,
  ...Object.fromEntries([
    ...Object.entries(colors).map(([name, color]) => [name, { color }]),
    ...Object.entries(tones).map(([name, { ink }]) => [
      `${name}Ink`,
      { color: ink },
    ]),
  ]),
}));

export default Text;
