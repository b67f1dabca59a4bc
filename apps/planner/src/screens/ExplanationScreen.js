import { MIN_GAIN, isWorkday, movesSeries } from "@hourkept/engine";
import { adviceFor, operations } from "@hourkept/store";
import {
  Button,
  EmptyState,
  Hint,
  Row,
  Section,
  Stack,
  Text,
} from "@hourkept/ui";
import { useRef } from "react";
import CountedButton from "../components/advice/CountedButton";
import FactorTable from "../components/advice/FactorTable";
import RouteSheet from "../components/app/RouteSheet";
import { useClosingEdit } from "../hooks/useClosingEdit";
import { usePlan, useTask } from "../hooks/usePlan";
import { moveText } from "../text/moves";
import { dateText, withPhoneClock } from "../text/times";

const reachText = (plan, recommendation) => {
  const { targetBlockId, date } = recommendation;
  if (!targetBlockId)
    return "Sets this task's start time, for the next time you plan it.";
  if (!movesSeries(plan, recommendation))
    return `Changes only the block on ${dateText(date)}.`;
  return `Changes the series on ${isWorkday(plan.workSchedule, date) ? "workdays" : "days off"}, from ${dateText(date)}.`;
};

/** A task's open recommendation, which follows any correction made while it is open. */
const ExplanationScreen = ({ route }) => {
  const { taskId } = route.params;
  const plan = usePlan();
  const task = useTask(taskId);
  const { editAndClose, hasSaved } = useClosingEdit();
  // Once decided it is no longer open, but stays in view while the sheet slides away.
  const shown = useRef(null);
  if (!hasSaved())
    shown.current = adviceFor(plan).recommendations.find(
      (each) => each.taskId === taskId,
    );
  const recommendation = shown.current;

  if (!recommendation) {
    return (
      <RouteSheet title="Why this move">
        <EmptyState
          icon="checkmark-circle-outline"
          title="This move no longer applies"
          detail="Its time has passed, or your plan or record has changed."
        />
      </RouteSheet>
    );
  }

  const accept = (once) =>
    editAndClose(
      operations.acceptMoves({ recommendations: [recommendation], once }),
      "Move accepted",
    );
  const handleDismiss = () =>
    editAndClose(
      operations.dismissMove({ recommendation }),
      "Dismissed for 7 days",
    );

  return (
    <RouteSheet title="Why this move">
      <Stack>
        <Text type="title">
          {moveText(recommendation, task, plan.user.timeZone)}
        </Text>
        <Text>{withPhoneClock(recommendation.explanation)}</Text>
        <Hint>{reachText(plan, recommendation)}</Hint>
        <Button title="Accept" onPress={() => accept(false)} />
        <Row wrap>
          {movesSeries(plan, recommendation) && (
            <Button
              grow
              kind="outline"
              title="Just this once"
              onPress={() => accept(true)}
            />
          )}
          <Button grow kind="outline" title="Dismiss" onPress={handleDismiss} />
        </Row>
        <CountedButton blockIds={recommendation.blockIds} />
      </Stack>
      <Section
        title="The score"
        hint={`Value × weight = contribution. A move must beat the current total by ${MIN_GAIN}.`}
      >
        <FactorTable {...recommendation} />
      </Section>
    </RouteSheet>
  );
};

export default ExplanationScreen;
