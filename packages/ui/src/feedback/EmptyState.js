import { StyleSheet } from "react-native";
import Button from "../buttons/Button";
import Stack from "../layout/Stack";
import Hint from "../text/Hint";
import Icon from "../text/Icon";
import Text from "../text/Text";
import { SPACE } from "../theme/tokens";

/** Says what is missing and what to do about it. */
const EmptyState = ({ icon, title, detail, action, onAction }) => (
  <Stack style={styles.state}>
    <Icon name={icon} size={64} color="second" />
    <Text type="section" centered>
      {title}
    </Text>
    {Boolean(detail) && <Hint centered>{detail}</Hint>}
    {Boolean(action) && <Button title={action} onPress={onAction} />}
  </Stack>
);

const styles = StyleSheet.create({
  state: { alignItems: "center", padding: SPACE.md },
});

export default EmptyState;
