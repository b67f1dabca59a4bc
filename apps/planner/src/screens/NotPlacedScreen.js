import { FREE_BLOCKS_PER_DAY, notPlacedOn, spanOf } from "@hourkept/engine";
import { operations, selectTasksById } from "@hourkept/store";
import { Button, Card, EmptyState, Hint, Text } from "@hourkept/ui";
import { useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import SheetList from "../components/app/SheetList";
import NotPlacedActions from "../components/blocks/NotPlacedActions";
import { useEdit } from "../hooks/useEdit";
import { usePlan } from "../hooks/usePlan";
import { openSheet } from "../navigation/navigationRef";
import { dateText, spanText } from "../text/times";
import { titleOf } from "../text/words";

const NotPlacedScreen = ({ route }) => {
  const { date } = route.params;
  const plan = usePlan();
  const tasks = useSelector(selectTasksById);
  const edit = useEdit();

  const renderBlock = ({ item: block }) => (
    <Card tone="warning">
      <Text type="label">{titleOf(tasks[block.taskId])}</Text>
      <Hint>{spanText(spanOf(block), plan.user.timeZone)}</Hint>
      <NotPlacedActions
        block={block}
        onMove={() => openSheet("BlockEditor", { mode: "edit", block })}
      >
        <Button
          grow
          kind="outline"
          title="Drop"
          onPress={() =>
            edit(operations.deleteBlock({ block }), "Dropped for this day")
          }
        />
      </NotPlacedActions>
    </Card>
  );

  return (
    <RouteSheet bare title="Not placed">
      <SheetList
        header={
          <Hint>
            {`The free plan has room for ${FREE_BLOCKS_PER_DAY} blocks on ${dateText(date)}. A block that is not placed gets no reminder and never counts as missed.`}
          </Hint>
        }
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            title="Everything has a place"
          />
        }
        data={notPlacedOn(plan, date)}
        keyExtractor={({ id }) => id}
        renderItem={renderBlock}
        spaced
      />
    </RouteSheet>
  );
};

export default NotPlacedScreen;
