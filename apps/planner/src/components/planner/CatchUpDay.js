import {
  operations,
  selectTasksById,
  selectToday,
  selectZone,
} from "@hourkept/store";
import { Chip, ChipRow, IconButton, ListRow, Row, Section } from "@hourkept/ui";
import { useSelector } from "react-redux";
import { useEdit } from "../../hooks/useEdit";
import { STATUSES } from "../../text/statuses";
import { dayText, timeText } from "../../text/times";
import { titleOf } from "../../text/words";
import { outcomeEdit } from "../blocks/blockEdits";

const OUTCOMES = ["done", "skipped", "missed"];

/** One day of a catch-up: settle all of it, or a block at a time. */
const CatchUpDay = ({ date, blocks }) => {
  const edit = useEdit();
  const tasks = useSelector(selectTasksById);
  const zone = useSelector(selectZone);
  const today = useSelector(selectToday);
  const day = dayText(date, today);
  const markAway = () =>
    edit(
      operations.saveAway({ ranges: [{ from: date, to: date }] }),
      "Marked as away",
    );

  return (
    <Section title={day} gap="none">
      <ChipRow oneLine>
        {OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            icon={STATUSES[outcome].icon}
            title={`All ${outcome}`}
            label={`${day}: all ${outcome}`}
            onPress={() => edit(...outcomeEdit(blocks, outcome))}
          />
        ))}
        {date < today && (
          <Chip
            icon="airplane-outline"
            title="Away"
            label={`${day}: away`}
            onPress={markAway}
          />
        )}
      </ChipRow>
      {blocks.map((block) => (
        <ListRow
          key={block.id}
          title={titleOf(tasks[block.taskId])}
          detail={timeText(block.start, zone)}
        >
          <Row gap="none">
            {OUTCOMES.map((outcome) => (
              <IconButton
                key={outcome}
                icon={STATUSES[outcome].icon}
                tone={STATUSES[outcome].tone}
                label={`${titleOf(tasks[block.taskId])}, ${day}: ${outcome}`}
                onPress={() => edit(...outcomeEdit([block], outcome))}
              />
            ))}
          </Row>
        </ListRow>
      ))}
    </Section>
  );
};

export default CatchUpDay;
