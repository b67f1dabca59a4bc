import { View } from "react-native";
import { themedStyles, useLook } from "../theme/look";
import { RADIUS } from "../theme/tokens";

const percent = (share) => `${Math.min(Math.max(share, 0), 1) * 100}%`;

/** A thin bar, filled from `from` to `to` of its length. Text beside it gives the figures. */
const Meter = ({ from = 0, to, color = "accent" }) => {
  const styles = useStyles();
  const { colors } = useLook();
  const fill = {
    left: percent(from),
    width: percent(to - from),
    backgroundColor: colors[color],
  };
  return (
    <View style={styles.track} aria-hidden>
      <View style={[styles.fill, fill]} />
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: RADIUS.xs,
    overflow: "hidden",
    backgroundColor: colors.outline,
  },
  fill: { height: "100%", borderRadius: RADIUS.xs },
}));

export default Meter;
