import { isOpen } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import {
  Button,
  Chip,
  ChipRow,
  ChoiceField,
  Row,
  Stack,
  Text,
} from "@hourkept/ui";
import { STATUSES } from "../../text/statuses";
import { outcomeEdit, snoozeEdit } from "./blockEdits";

const SNOOZES = [15, 30, 60];

/** Records an open block's outcome, or corrects one that it already has. */
const OutcomeActions = ({ block, status, now, onEdit, onSkip }) => {
  const record = (outcome) =>
    outcome === "skipped" ? onSkip() : onEdit(...outcomeEdit([block], outcome));

  if (!isOpen(block, now)) {
    const canReopen = isOpen(
      { ...block, status: "planned", actualStart: null },
      now,
    );
    const outcomes = [
      "done",
      "skipped",
      "missed",
      ...(canReopen ? ["planned"] : []),
    ];
    return (
      <ChoiceField
        label="What happened"
        options={outcomes.map((outcome) => [outcome, STATUSES[outcome].title])}
        value={status}
        onChange={record}
        hint={
          status === "rescheduled" &&
          "Correcting this also removes the new block, if it has no outcome yet."
        }
      />
    );
  }

  return (
    <Stack>
      <Row wrap>
        <Button
          grow
          title="Done"
          icon="checkmark"
          color="success"
          onPress={() => record("done")}
        />
        {status !== "running" && (
          <Button
            grow
            kind="outline"
            title="Start"
            onPress={() =>
              onEdit(operations.startBlock({ block }), "Clock started")
            }
          />
        )}
        <Button grow kind="outline" title="Skip" onPress={onSkip} />
      </Row>
      <ChipRow>
        <Text type="label">Snooze</Text>
        {SNOOZES.map((minutes) => (
          <Chip
            key={minutes}
            title={`${minutes} min`}
            label={`Snooze ${minutes} min`}
            onPress={() => onEdit(...snoozeEdit(block, minutes))}
          />
        ))}
      </ChipRow>
      {status === "running" && (
        <Button
          kind="plain"
          title="I haven't started"
          onPress={() => record("planned")}
        />
      )}
      {status !== "running" && block.start <= now && (
        <Button
          kind="plain"
          title="Mark as missed"
          onPress={() => record("missed")}
        />
      )}
    </Stack>
  );
};

export default OutcomeActions;
