import {
  blocksPlannedOn,
  isPlaced,
  lengthText,
  plannedMinutesOf,
  sortedBy,
  spanOf,
  sumOf,
  todayOf,
} from "@hourkept/engine";
import { adviceFor, operations } from "@hourkept/store";
import { Button, Chip, ChipRow, Notice, Section, Stack } from "@hourkept/ui";
import ChangeRow from "../components/advice/ChangeRow";
import { movesOn } from "../components/advice/movesOn";
import RouteSheet from "../components/app/RouteSheet";
import { useClosingEdit } from "../hooks/useClosingEdit";
import { useEdit } from "../hooks/useEdit";
import { usePlan } from "../hooks/usePlan";
import { openSheet } from "../navigation/navigationRef";
import { dayText, momentText, spanText } from "../text/times";
import { countOf } from "../text/words";

const afterText = ({ type, to }, zone) => {
  if (type === "drop") return "Dropped";
  return type === "moveDay"
    ? momentText(to.start, zone)
    : spanText(spanOf(to), zone);
};

const minutesFreed = ({ move: { type, from, to } }) =>
  from.minutes - (type === "moveDay" ? 0 : (to?.minutes ?? 0));

/** A day before and after its moves, which can be accepted together or one by one. */
const FixMyDayScreen = ({ route }) => {
  const { date } = route.params;
  const plan = usePlan();
  const edit = useEdit();
  const { editAndClose } = useClosingEdit();
  const moves = movesOn(adviceFor(plan), date);
  const blocks = sortedBy(
    blocksPlannedOn(plan, date).filter(isPlaced),
    (block) => block.start,
  );
  const planned = plannedMinutesOf(blocks);
  const freed = sumOf(moves, minutesFreed);
  const acceptance = (recommendations) => [
    operations.acceptMoves({ recommendations }),
    `${countOf(recommendations.length, "move")} accepted`,
  ];

  const renderBlock = (block) => {
    const advice = moves.find(
      ({ targetBlockId }) => targetBlockId === block.id,
    );
    return (
      <ChangeRow
        key={block.id}
        block={block}
        after={advice && afterText(advice.move, plan.user.timeZone)}
      >
        {advice && (
          <ChipRow>
            <Chip
              icon="checkmark"
              title="Accept"
              onPress={() => edit(...acceptance([advice]))}
            />
            <Chip
              icon="bulb-outline"
              title="Why?"
              onPress={() => openSheet("Explanation", { taskId: block.taskId })}
            />
          </ChipRow>
        )}
      </ChangeRow>
    );
  };

  return (
    <RouteSheet tall title="Fix my day">
      <Section
        title={dayText(date, todayOf(plan))}
        hint={`${lengthText(planned)} planned${freed ? `, and ${lengthText(planned - freed)} after these moves` : ""}. A new time also applies to the rest of its series.`}
      />
      {moves.length ? (
        <Button
          title="Accept all"
          onPress={() => editAndClose(...acceptance(moves))}
        />
      ) : (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          title="No more moves for this day."
        />
      )}
      <Stack gap="none">{blocks.map(renderBlock)}</Stack>
    </RouteSheet>
  );
};

export default FixMyDayScreen;
