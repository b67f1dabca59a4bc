import { NEW_TASK, weekdayOf, wholeNumberFrom } from "@hourkept/engine";
import { dequal } from "dequal/lite";

/** A task as a form's values. Numbers are text, as they are typed. */
export const formValuesOf = (today, task = NEW_TASK) => ({
  title: task.title,
  defaultMinutes: String(task.defaultMinutes),
  preferredPart: task.preferredPart,
  kind: task.recurrence.kind,
  weekdays: task.recurrence.days ?? [weekdayOf(today)],
  everyDays: String(task.recurrence.n ?? 2),
  startTime: task.startTime ?? null,
  dayOffStartTime: task.dayOffStartTime ?? null,
  anchorDate: task.anchorDate ?? today,
  endDate: task.endDate ?? null,
  fixed: Boolean(task.fixed),
  notes: task.notes ?? "",
});

/** The task's fields that a form's values stand for. */
export const taskFieldsOf = (values) => {
  const { kind, title, preferredPart, startTime, fixed, notes } = values;
  const ifRepeating = (value) => (kind === "none" ? null : value);
  return {
    title,
    defaultMinutes: wholeNumberFrom(values.defaultMinutes),
    preferredPart,
    recurrence: {
      kind,
      ...(kind === "weekly" && { days: values.weekdays }),
      ...(kind === "everyN" && { n: wholeNumberFrom(values.everyDays) }),
    },
    startTime,
    dayOffStartTime: ifRepeating(startTime && values.dayOffStartTime),
    anchorDate: ifRepeating(values.anchorDate),
    endDate: ifRepeating(values.endDate),
    fixed,
    notes,
  };
};

/** Only what was changed, so that saving keeps an edit that synced in meanwhile. */
export const changedTaskFields = ({ initial, values }) => {
  const before = taskFieldsOf(initial);
  return Object.fromEntries(
    Object.entries(taskFieldsOf(values)).filter(
      ([key, value]) => !dequal(value, before[key]),
    ),
  );
};
