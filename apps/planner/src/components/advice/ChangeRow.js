import { spanOf } from "@hourkept/engine";
import { selectZone } from "@hourkept/store";
import {
  Hint,
  Icon,
  Row,
  SPACE,
  Stack,
  Text,
  themedStyles,
} from "@hourkept/ui";
import { useSelector } from "react-redux";
import { useTask } from "../../hooks/usePlan";
import { spanText } from "../../text/times";
import { titleOf } from "../../text/words";

/** A block in a preview: its time now and, if it would change, `after`. */
const ChangeRow = ({ block, after, note = "Stays", children }) => {
  const styles = useStyles();
  const before = spanText(spanOf(block), useSelector(selectZone));
  return (
    <Stack gap="xs" style={styles.row}>
      <Text type={after ? "label" : "body"}>
        {titleOf(useTask(block.taskId))}
      </Text>
      <Row
        wrap
        gap="xs"
        accessible
        role="group"
        aria-label={after ? `From ${before} to ${after}` : `${before}, ${note}`}
      >
        <Hint style={after && styles.struck}>{before}</Hint>
        {after ? (
          <>
            <Icon name="arrow-forward" size={14} color="second" />
            <Text type="smallLabel" color="accent">
              {after}
            </Text>
          </>
        ) : (
          <Hint>· {note}</Hint>
        )}
      </Row>
      {children}
    </Stack>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  row: {
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  struck: { textDecorationLine: "line-through" },
}));

export default ChangeRow;
