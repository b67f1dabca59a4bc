import { hourText } from "@hourkept/engine";
import { Card, Hint, Row, Text } from "@hourkept/ui";
import { useTask } from "../../hooks/usePlan";
import { clockText, withPhoneClock } from "../../text/times";
import { inlineTitleOf } from "../../text/words";
import CountedButton from "./CountedButton";
import PatternMoves from "./PatternMoves";

const TITLES = {
  fakeMorning: () => "Mornings aren't going to plan",
  ignoredSlot: ({ hour }) => `${clockText(hourText(hour))} rarely works out`,
  repeatMiss: (pattern, task) => `${inlineTitleOf(task)} keeps slipping`,
};

/** A pattern in past blocks, with the moves that answer it. */
const PatternCard = ({ pattern, moves }) => (
  <Card tone="warning">
    <Text type="label">
      {TITLES[pattern.kind](pattern, useTask(pattern.taskId))}
    </Text>
    <Hint>{withPhoneClock(pattern.sentence)}</Hint>
    <PatternMoves moves={moves} />
    <Row>
      <CountedButton blockIds={pattern.blockIds} />
    </Row>
  </Card>
);

export default PatternCard;
