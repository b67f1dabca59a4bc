import { View } from "react-native";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { themedStyles } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";
import Touchable from "./Touchable";

/** A small action or, given `on`, a choice that shows a tint and a tick. */
const Chip = ({ title, icon, on, ...rest }) => {
  const styles = useStyles();
  const mark = on ? "checkmark" : icon;
  const tone = on ? "accent" : undefined;
  const choice = on === undefined ? {} : { role: "radio", "aria-checked": on };
  return (
    <Touchable label={title} style={styles.target} {...choice} {...rest}>
      <View style={[styles.chip, on && styles.on]}>
        {mark && <Icon name={mark} size={16} color="accent" tone={tone} />}
        <Text type="small" tone={tone} numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(({ colors, tones }) => ({
  target: { maxWidth: "100%" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: 34,
    paddingHorizontal: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    borderColor: colors.inputOutline,
  },
  on: { backgroundColor: tones.accent.tint, borderColor: tones.accent.ink },
  title: { flexShrink: 1 },
}));

export default Chip;
