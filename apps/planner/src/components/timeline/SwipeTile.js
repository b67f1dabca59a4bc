import { Icon, RADIUS, SPACE, Text, themedStyles } from "@hourkept/ui";
import { StyleSheet, View } from "react-native";

/** What a swipe uncovers: Done to the right, Skip to the left. */
const SwipeTile = ({ direction }) => {
  const styles = useStyles();
  const done = direction > 0;
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.tile,
        done ? styles.done : styles.skip,
      ]}
    >
      <View style={styles.sign}>
        <Icon
          name={done ? "checkmark" : "play-skip-forward"}
          size={18}
          color="onSolid"
        />
        <Text type="tag" color="onSolid">
          {done ? "Done" : "Skip"}
        </Text>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  tile: {
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.sm,
  },
  done: { alignItems: "flex-start", backgroundColor: colors.success },
  skip: { alignItems: "flex-end", backgroundColor: colors.second },
  sign: { alignItems: "center" },
}));

export default SwipeTile;
