import {
  addDays,
  isCounted,
  isInSeries,
  nextDayFor,
  todayOf,
} from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { ListRow, Stack, useConfirm } from "@hourkept/ui";
import { dateText } from "../../text/times";

/** The Block Sheet's ways to change the plan itself. */
const PlanActions = ({ plan, block, task, status, onEdit, onOpen }) => {
  const confirm = useConfirm();
  const nextDay = nextDayFor(plan, block);
  const nextDayName =
    nextDay === addDays(todayOf(plan), 1) ? "tomorrow" : dateText(nextDay);
  const holdsPlace = isCounted(block) && status !== "notPlaced";

  const deleteThisOne = () =>
    onEdit(operations.deleteBlock({ block }), "Block deleted");
  const askWhichToDelete = () =>
    confirm({
      title: "Delete a repeating block",
      message: "Earlier blocks stay in your receipts either way.",
      choices: {
        "This one": deleteThisOne,
        "This and following": () =>
          onEdit(operations.deleteFollowing({ block }), "Series ended"),
      },
    });

  return (
    <Stack gap="none">
      {holdsPlace && status !== "done" && (
        <>
          <ListRow
            icon="arrow-forward-outline"
            title={`Move to ${nextDayName}`}
            onPress={() =>
              onEdit(
                operations.moveToNextDay({ block }),
                `Moved to ${nextDayName}`,
              )
            }
          />
          <ListRow
            icon="calendar-outline"
            title="Reschedule"
            onPress={() => onOpen("BlockEditor", { mode: "reschedule" })}
          />
        </>
      )}
      {holdsPlace && (
        <>
          <ListRow
            icon="stopwatch-outline"
            title="Set the actual time"
            onPress={() => onOpen("ActualTime")}
          />
          <ListRow
            icon="create-outline"
            title="Edit"
            onPress={() => onOpen("BlockEditor", { mode: "edit" })}
          />
        </>
      )}
      <ListRow
        icon="trash-outline"
        title="Delete"
        color="danger"
        onPress={isInSeries(block, task) ? askWhichToDelete : deleteThisOne}
      />
    </Stack>
  );
};

export default PlanActions;
