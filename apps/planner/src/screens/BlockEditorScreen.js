import {
  MINUTE,
  clockAt,
  dateAt,
  isInSeries,
  usualLengthOf,
} from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { ChoiceField, Row, Stack, SwitchField, Text } from "@hourkept/ui";
import RangeNotice from "../components/app/RangeNotice";
import RouteSheet from "../components/app/RouteSheet";
import DayPreview from "../components/blocks/DayPreview";
import HourAdvice from "../components/blocks/HourAdvice";
import TaskLineField from "../components/blocks/TaskLineField";
import { useBlockDraft } from "../components/blocks/useBlockDraft";
import DateField from "../components/fields/DateField";
import LengthField from "../components/fields/LengthField";
import TimeField from "../components/fields/TimeField";
import { usePlan } from "../hooks/usePlan";
import { useRange } from "../hooks/useRange";
import { useShownDay } from "../hooks/useShownDay";
import { momentText } from "../text/times";

const MODES = {
  add: {
    title: "New block",
    operation: operations.addBlock,
    outcome: "Added for",
  },
  edit: {
    title: "Edit block",
    operation: operations.reviseBlock,
    outcome: "Saved for",
  },
  reschedule: {
    title: "Reschedule",
    operation: operations.rescheduleBlock,
    outcome: "Rescheduled to",
  },
};
const SCOPES = Object.entries({
  one: "This one",
  following: "This and following",
});

/** Params: a `mode`, with the `block` to change, or the `date` or `start` of a new one. */
const BlockEditorScreen = ({ route: { params } }) => {
  const { mode, block } = params;
  const plan = usePlan();
  const zone = plan.user.timeZone;
  const { today, showDay } = useShownDay();
  const editor = useBlockDraft(plan, params);
  const { form, task, shown, draft, choose } = editor;
  const { errors } = form;
  const range = useRange(shown.date, shown.date);
  const hasScope =
    mode === "edit" && task?.id === block.taskId && isInSeries(block, task);

  const fieldOf = (name, error) => ({
    value: shown[name],
    error,
    onChange: (value) => choose({ [name]: value }),
  });

  // Work that is done lies behind us, so a start that lies ahead moves back.
  const handleDone = (done) => {
    const began = plan.now - editor.slot.minutes * MINUTE;
    choose({
      done,
      ...(draft.start > plan.now && {
        date: dateAt(began, zone),
        clock: clockAt(began, zone),
      }),
    });
  };

  const handleSave = () => {
    const operation =
      hasScope && form.values.scope === "following"
        ? operations.moveFollowing
        : MODES[mode].operation;
    const saved = form.submit(
      operation(draft),
      `${MODES[mode].outcome} ${momentText(draft.start, zone)}`,
    );
    if (saved && mode === "add") showDay(shown.date, draft.start);
  };

  return (
    <RouteSheet
      tall
      title={MODES[mode].title}
      verb="Save"
      onSubmit={handleSave}
    >
      {mode === "reschedule" ? (
        <Text type="title">{draft.title}</Text>
      ) : (
        <TaskLineField
          plan={plan}
          editor={editor}
          autoFocus={mode === "add" && !params.start}
          onSubmit={handleSave}
        />
      )}
      {hasScope && (
        <ChoiceField
          label="Change"
          options={SCOPES}
          {...form.field("scope")}
          error={errors.earlier}
        />
      )}
      <Stack>
        <Row wrap top>
          <DateField
            share="half"
            label="Date"
            {...fieldOf("date", errors.planDate)}
          />
          <TimeField share="half" label="Start time" {...fieldOf("clock")} />
        </Row>
        <HourAdvice zone={zone} editor={editor} />
      </Stack>
      <LengthField
        usual={task && usualLengthOf(plan, task.id)}
        {...fieldOf("length", errors.minutes ?? errors.defaultMinutes)}
      />
      {mode === "add" && shown.date <= today && (
        <SwitchField
          label="Already done"
          hint="Log it as work that happened."
          value={draft.done}
          onChange={handleDone}
        />
      )}
      {range.status === "whole" ? (
        <DayPreview plan={plan} slot={editor.slot} />
      ) : (
        <RangeNotice {...range} />
      )}
    </RouteSheet>
  );
};

export default BlockEditorScreen;
