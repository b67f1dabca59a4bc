import { repeats, tallyOf } from "@hourkept/engine";
import { Card, Hint, Meter, Row, SPACE, Stack, Text } from "@hourkept/ui";
import { StyleSheet } from "react-native";
import { openSheet } from "../../navigation/navigationRef";
import { taskText } from "../../text/schedules";

/** A task in the library, with its own record over the scoring window. */
const TaskRow = ({ task, outcomes }) => {
  const { done, total } = tallyOf(outcomes);
  return (
    <Card
      tone={repeats(task) && !task.archived ? "accent" : "neutral"}
      style={styles.card}
      onPress={() => openSheet("TaskEditor", { taskId: task.id })}
    >
      <Text type="label">{task.title}</Text>
      <Hint>{taskText(task)}</Hint>
      {total > 0 && (
        <Row>
          <Stack grow>
            <Meter to={done / total} color="success" />
          </Stack>
          <Hint>{`${done} of ${total} done`}</Hint>
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACE.md, marginBottom: SPACE.sm },
});

export default TaskRow;
