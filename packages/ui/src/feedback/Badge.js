import { StyleSheet, View } from "react-native";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { useLook } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";

/** A status as a word and an icon, so that colour is never the only sign. */
const Badge = ({ tone, icon, title }) => (
  <View style={[styles.badge, { backgroundColor: useLook().tones[tone].tint }]}>
    <Icon name={icon} size={12} tone={tone} />
    <Text type="tag" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: RADIUS.xs,
  },
});

export default Badge;
