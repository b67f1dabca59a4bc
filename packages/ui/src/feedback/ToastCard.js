import Button from "../buttons/Button";
import Card from "../layout/Card";
import Text from "../text/Text";
import { themedStyles } from "../theme/look";
import { SPACE } from "../theme/tokens";

const ToastCard = ({ message, tone, action, onAction, onHide }) => {
  const styles = useStyles();
  const handleAction = () => {
    onHide();
    onAction();
  };
  return (
    <Card tone={tone} style={styles.toast} role="alert">
      <Text type="small" grow>
        {message}
      </Text>
      {action && <Button kind="plain" title={action} onPress={handleAction} />}
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "92%",
    maxWidth: 480,
    minHeight: 54,
    paddingVertical: SPACE.xs,
    backgroundColor: colors.raised,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));

export default ToastCard;
