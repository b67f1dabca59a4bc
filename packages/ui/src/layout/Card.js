import { View } from "react-native";
import Touchable from "../buttons/Touchable";
import { themedStyles, useLook } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";

const Card = ({ tone = "accent", onPress, style, ...rest }) => {
  const styles = useStyles();
  const look = [
    styles.card,
    { borderLeftColor: useLook().tones[tone].ink },
    style,
  ];
  return onPress ? (
    <Touchable style={look} onPress={onPress} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
};

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.sm + SPACE.xs,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderRadius: RADIUS.sm,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));

export default Card;
