import {
  isActive,
  lengthText,
  recentTasks,
  taskSearch,
  todayOf,
} from "@hourkept/engine";
import { Chip, ChipRow, Notice, Stack, TextField } from "@hourkept/ui";
import { useMemo } from "react";
import { clockText, dayText } from "../../text/times";
import { joined } from "../../text/words";

const MOST_CHIPS = 6;

/** The task as one typed line, with recent or matching tasks as chips. */
const TaskLineField = ({
  plan,
  editor: { form, task, reading, draft, choose },
  autoFocus,
  onSubmit,
}) => {
  const browsing = Boolean(draft.taskId) || draft.title.trim() === "";
  const recent = useMemo(() => recentTasks(plan, MOST_CHIPS), [plan]);
  const search = useMemo(
    () => !browsing && taskSearch(plan.tasks.filter(isActive)),
    [browsing, plan.tasks],
  );
  const offered = browsing ? recent : search(draft.title).slice(0, MOST_CHIPS);

  return (
    <Stack gap="xs">
      <TextField
        label="Task"
        placeholder="e.g. Dentist tomorrow 3pm 45m"
        value={form.values.text}
        error={form.errors.title}
        onChange={(text) =>
          form.change({
            text,
            taskId: null,
            literal: form.values.literal && text !== "",
          })
        }
        autoFocus={autoFocus}
        returnKeyType="done"
        onSubmitEditing={reading ? onSubmit : undefined}
      />
      {reading && (
        <Notice
          icon="sparkles-outline"
          title={reading.title}
          detail={joined(
            reading.date && dayText(reading.date, todayOf(plan)),
            reading.clock && clockText(reading.clock),
            reading.minutes && lengthText(reading.minutes),
          )}
          action="Keep as typed"
          onPress={() => form.change({ literal: true })}
        />
      )}
      <ChipRow>
        {offered.map(({ id, title }) => (
          <Chip
            key={id}
            title={title}
            on={id === task?.id}
            onPress={() => choose({ taskId: id, text: title })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
};

export default TaskLineField;
