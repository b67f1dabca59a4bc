import { StyleSheet, View } from "react-native";
import IconButton from "../buttons/IconButton";
import Touchable from "../buttons/Touchable";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { useLook } from "../theme/look";
import { RADIUS, SPACE } from "../theme/tokens";

/** A tinted strip. With `onPress` all of it is a button, which `action` can name. */
const Notice = ({
  tone = "accent",
  icon,
  title,
  detail,
  lines,
  action,
  onPress,
  dismissLabel,
  onDismiss,
}) => {
  const { tones } = useLook();
  const content = (
    <Row style={styles.content}>
      <Icon name={icon} tone={tone} />
      <Stack grow gap="none">
        <Text type="smallLabel" tone={tone} numberOfLines={lines}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text type="small" numberOfLines={lines}>
            {detail}
          </Text>
        )}
      </Stack>
      {action ? (
        <Text type="smallLabel" tone={tone} style={styles.action}>
          {action}
        </Text>
      ) : (
        onPress && <Icon name="chevron-forward" size={18} tone={tone} />
      )}
    </Row>
  );
  return (
    <Row
      gap="none"
      style={[styles.strip, { backgroundColor: tones[tone].tint }]}
    >
      {onPress ? (
        <Touchable style={styles.body} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.body} role="status" aria-live="polite">
          {content}
        </View>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          size={20}
          tone={tone}
          label={dismissLabel}
          onPress={onDismiss}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  strip: { borderRadius: RADIUS.sm },
  body: { flex: 1 },
  content: {
    paddingHorizontal: SPACE.sm + SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  action: { textDecorationLine: "underline" },
});

export default Notice;
