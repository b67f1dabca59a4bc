import { todayOf, usualLengthOf } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import {
  Button,
  ChoiceField,
  Row,
  SwitchField,
  TextField,
  useConfirm,
} from "@hourkept/ui";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import RouteSheet from "../components/app/RouteSheet";
import LengthField from "../components/fields/LengthField";
import RepeatFields from "../components/tasks/RepeatFields";
import SeriesDates from "../components/tasks/SeriesDates";
import StartTimeFields from "../components/tasks/StartTimeFields";
import {
  changedTaskFields,
  formValuesOf,
  taskFieldsOf,
} from "../components/tasks/taskForm";
import { usePlan, useTask } from "../hooks/usePlan";
import { useSheetForm } from "../hooks/useSheetForm";

const PARTS = Object.entries({
  any: "Any",
  morning: "Morning",
  afternoon: "Afternoon",
  evening: "Evening",
});

const TaskEditorScreen = ({ route }) => {
  const { taskId } = route.params;
  const plan = usePlan();
  const task = useTask(taskId);
  const confirm = useConfirm();
  const [id] = useState(() => taskId ?? randomUUID());
  const form = useSheetForm(() => formValuesOf(todayOf(plan), task), {
    scrolls: true,
  });
  const { values, field, submit } = form;
  const draft = {
    id,
    ...(task ? changedTaskFields(form) : taskFieldsOf(values)),
  };

  const handleArchive = () =>
    task.archived
      ? submit(
          operations.saveTask({ ...draft, archived: false }),
          "Task is active again",
        )
      : submit(
          operations.archiveTask(draft),
          "Task archived, and its coming blocks removed",
        );
  const handleDelete = () =>
    confirm({
      title: "Delete this task?",
      message: "Its coming blocks go with it. Past ones stay in your receipts.",
      choices: {
        "Delete task": () =>
          submit(operations.deleteTask({ id }), "Task deleted"),
      },
    });

  return (
    <RouteSheet
      tall
      title={task ? "Edit task" : "New task"}
      verb="Save"
      onSubmit={() => submit(operations.saveTask(draft), "Task saved")}
    >
      <TextField
        label="Title"
        placeholder="e.g. Go for a walk"
        autoFocus={!task}
        {...field("title")}
      />
      <LengthField
        usual={task && usualLengthOf(plan, id)}
        {...field("defaultMinutes")}
      />
      <ChoiceField
        label="Preferred time of day"
        options={PARTS}
        {...field("preferredPart")}
      />
      <RepeatFields form={form} />
      <StartTimeFields form={form} />
      {values.kind !== "none" && <SeriesDates plan={plan} form={form} />}
      <SwitchField
        label="Fixed time"
        hint="Advice and Running late never move it."
        {...field("fixed")}
      />
      <TextField label="Notes" multiline {...field("notes")} />
      {task && (
        <Row wrap>
          <Button
            grow
            kind="outline"
            icon="archive-outline"
            title={task.archived ? "Unarchive" : "Archive"}
            onPress={handleArchive}
          />
          <Button
            grow
            kind="outline"
            icon="trash-outline"
            color="danger"
            title="Delete"
            onPress={handleDelete}
          />
        </Row>
      )}
    </RouteSheet>
  );
};

export default TaskEditorScreen;
