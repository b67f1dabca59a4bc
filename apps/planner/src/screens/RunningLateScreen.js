import {
  edits,
  lengthText,
  restOfToday,
  spanOf,
  spansOverlap,
} from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { ChoiceField, EmptyState, Stack } from "@hourkept/ui";
import { useState } from "react";
import ChangeRow from "../components/advice/ChangeRow";
import RouteSheet from "../components/app/RouteSheet";
import { useClosingEdit } from "../hooks/useClosingEdit";
import { usePlan } from "../hooks/usePlan";
import { spanText } from "../text/times";
import { countOf, joined } from "../text/words";

const DELAYS = [15, 30, 60, 120].map((minutes) => [
  minutes,
  lengthText(minutes),
]);

const RunningLateScreen = () => {
  const plan = usePlan();
  const { editAndClose } = useClosingEdit();
  const [minutes, setMinutes] = useState(30);
  const { movable, fixed } = restOfToday(plan);
  const shifted = edits.pushRestOfToday(plan, { minutes }).blocks;

  const afterText = (before, after) =>
    joined(
      spanText(spanOf(after), plan.user.timeZone),
      after.planDate !== before.planDate && "the next day",
      fixed.some((block) => spansOverlap(spanOf(block), spanOf(after))) &&
        "overlaps a fixed block",
    );
  const handleShift = () =>
    editAndClose(
      operations.pushRestOfToday({ minutes }),
      `${countOf(movable.length, "block")} moved ${lengthText(minutes)} later`,
    );

  return (
    <RouteSheet
      title="Running late"
      verb={movable.length ? "Shift" : undefined}
      onSubmit={handleShift}
    >
      {movable.length ? (
        <ChoiceField
          label="Push the rest of today by"
          options={DELAYS}
          value={minutes}
          onChange={setMinutes}
        />
      ) : (
        <EmptyState icon="time-outline" title="Nothing left to move today" />
      )}
      <Stack gap="none">
        {movable.map((block, index) => (
          <ChangeRow
            key={block.id}
            block={block}
            after={afterText(block, shifted[index])}
          />
        ))}
        {fixed.map((block) => (
          <ChangeRow key={block.id} block={block} note="Fixed time, stays" />
        ))}
      </Stack>
    </RouteSheet>
  );
};

export default RunningLateScreen;
