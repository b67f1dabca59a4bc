import { lengthText } from "@hourkept/engine";
import { Hint, Meter, Row, Stack, Text } from "@hourkept/ui";
import { joined, percentText } from "../../text/words";

const verdictOf = ({ away, adherencePct }) => {
  if (away) return "Away";
  return adherencePct === null ? "No outcomes yet" : percentText(adherencePct);
};

/** A day's planned minutes, done minutes and adherence. */
const ReceiptFigures = ({ title, receipt }) => {
  const { plannedMin, doneMin, open } = receipt;
  return (
    <Stack gap="xs">
      <Row>
        <Text type="label" grow>
          {title}
        </Text>
        <Text type={receipt.adherencePct === null ? "small" : "label"}>
          {verdictOf(receipt)}
        </Text>
      </Row>
      <Meter to={doneMin / Math.max(plannedMin, 1)} color="success" />
      <Hint>
        {joined(
          `${lengthText(plannedMin)} planned`,
          `${lengthText(doneMin)} done`,
          open && `${open} to come`,
        )}
      </Hint>
    </Stack>
  );
};

export default ReceiptFigures;
