import { retryRefused, selectRefused, selectZone } from "@hourkept/store";
import { Button, EmptyState, Hint, ListRow, Stack } from "@hourkept/ui";
import { useDispatch, useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import SheetList from "../components/app/SheetList";
import { dateText, momentText } from "../text/times";
import { titleOf } from "../text/words";

const DESCRIPTIONS = {
  users: () => ({ title: "Your settings" }),
  schedules: () => ({ title: "Your work schedule" }),
  tasks: (task) => ({ title: task.title, detail: "Task" }),
  blocks: (block, task, zone) => ({
    title: titleOf(task),
    detail: momentText(block.start, zone),
  }),
  recommendations: (advice, task) => ({
    title: titleOf(task),
    detail: "Your answer to a move",
  }),
  recaps: ({ weekStart }) => ({
    title: "Weekly recap",
    detail: dateText(weekStart),
  }),
};

const RefusedEditsScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const refused = useSelector(selectRefused);
  const records = useSelector((state) => state.records);
  const zone = useSelector(selectZone);

  const handleRetry = () => {
    dispatch(retryRefused());
    navigation.goBack();
  };
  const renderItem = ({ item: { kind, id } }) => {
    const record = records[kind][id];
    return (
      <ListRow
        {...DESCRIPTIONS[kind](record, records.tasks[record.taskId], zone)}
      />
    );
  };

  const header = refused.length > 0 && (
    <Stack>
      <Hint>
        The server didn&apos;t accept these. They are kept on this phone, but
        your other devices don&apos;t have them.
      </Hint>
      <Button title="Retry" onPress={handleRetry} />
    </Stack>
  );
  return (
    <RouteSheet bare title="Not synced">
      <SheetList
        header={header}
        empty={
          <EmptyState icon="cloud-done-outline" title="Nothing was refused" />
        }
        data={refused}
        renderItem={renderItem}
      />
    </RouteSheet>
  );
};

export default RefusedEditsScreen;
