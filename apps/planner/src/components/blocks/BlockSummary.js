import {
  actualSpanOf,
  dateAt,
  doneMinutesOf,
  findById,
  isLive,
  lengthText,
  spanOf,
  todayOf,
} from "@hourkept/engine";
import { Badge, Hint, ListRow, Row, Stack, Text } from "@hourkept/ui";
import { STATUSES } from "../../text/statuses";
import { dayText, momentText, spanText, timeText } from "../../text/times";
import { countOf, joined, titleOf } from "../../text/words";

const BlockSummary = ({ plan, block, task, status, onOpenLinked }) => {
  const zone = plan.user.timeZone;
  const actual = actualSpanOf(block);

  const renderLink = (id, words, icon) => {
    const linked = findById(plan.blocks, id);
    if (!linked || !isLive(linked)) return null;
    return (
      <ListRow
        icon={icon}
        title={`${words} ${momentText(linked.start, zone)}`}
        onPress={() => onOpenLinked(linked)}
      />
    );
  };

  return (
    <Stack gap="xs">
      <Row>
        <Text type="title" grow>
          {titleOf(task)}
        </Text>
        <Badge {...STATUSES[status]} />
      </Row>
      <Text color="second">
        {joined(
          dayText(dateAt(block.start, zone), todayOf(plan)),
          spanText(spanOf(block), zone),
          lengthText(block.minutes),
        )}
      </Text>
      {actual && (
        <Hint>
          {joined(
            `Actually ${spanText(actual, zone)}`,
            lengthText(doneMinutesOf(block)),
          )}
        </Hint>
      )}
      {status === "running" && (
        <Hint>
          Started at {timeText(block.actualStart, zone)}. Done stops the clock.
        </Hint>
      )}
      {block.snoozeCount > 0 && (
        <Hint>Snoozed {countOf(block.snoozeCount, "time")}</Hint>
      )}
      {Boolean(block.skipReason) && <Hint>Reason: {block.skipReason}</Hint>}
      {Boolean(task?.notes) && <Hint>{task.notes}</Hint>}
      {renderLink(
        block.rescheduledToId,
        "Rescheduled to",
        "arrow-redo-outline",
      )}
      {renderLink(
        block.rescheduledFromId,
        "Rescheduled from",
        "arrow-undo-outline",
      )}
    </Stack>
  );
};

export default BlockSummary;
