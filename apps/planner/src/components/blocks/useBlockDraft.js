import {
  MAX_BLOCK_MINUTES,
  MIN_BLOCK_MINUTES,
  NEW_TASK,
  clockAt,
  dateAt,
  findById,
  hintsFor,
  instantAt,
  startTimeOn,
  taskTitled,
  todayOf,
  wholeNumberFrom,
} from "@hourkept/engine";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { lazyModule } from "../../hooks/lazyModule";
import { useSheetForm } from "../../hooks/useSheetForm";
import { titleOf } from "../../text/words";

export const { useModule: useTypedLine, load: loadTypedLine } = lazyModule(
  () => import("@hourkept/engine/typed-line"),
);

// `clock` and `length` stay null until they are chosen, and follow the task till then.
const initialValues = (plan, { block, date, start = block?.start }) => {
  const zone = plan.user.timeZone;
  return {
    id: randomUUID(),
    text: block ? titleOf(findById(plan.tasks, block.taskId)) : "",
    taskId: block?.taskId ?? null,
    literal: false,
    date: start ? dateAt(start, zone) : date,
    clock: start ? clockAt(start, zone) : null,
    length: block ? String(block.minutes) : null,
    done: false,
    scope: "one",
  };
};

const suggestedClock = (plan, hints, task, date, minutes) => {
  const usual = task && startTimeOn(plan, task, date);
  const start =
    hints.firstFreeStart({ minutes }) ??
    (date === todayOf(plan) ? plan.now : null);
  return usual || (start ? clockAt(start, plan.user.timeZone) : "09:00");
};

/** The Block Editor's form, and the `draft` that its fields and its typed line add up to. */
export const useBlockDraft = (plan, params) => {
  const form = useSheetForm(() => initialValues(plan, params), {
    scrolls: true,
  });
  const { values, initial } = form;
  const typedLine = useTypedLine();

  const { text, taskId, literal } = values;
  const reading = useMemo(
    () =>
      literal || taskId || taskTitled(plan.tasks, text)
        ? null
        : typedLine?.readTypedLine(plan, text),
    [literal, taskId, text, typedLine, plan],
  );
  const title = reading?.title ?? text;
  const task = taskId
    ? findById(plan.tasks, taskId)
    : taskTitled(plan.tasks, title);
  const chosen = {
    date: reading?.date ?? values.date,
    clock: reading?.clock ?? values.clock,
    length: reading?.minutes?.toString() ?? values.length,
  };

  const { date } = chosen;
  const hints = useMemo(() => hintsFor(plan, date), [plan, date]);
  const length = chosen.length ?? String((task ?? NEW_TASK).defaultMinutes);
  const minutes = wholeNumberFrom(length);
  const drawnMinutes = Math.min(
    Math.max(minutes || 0, MIN_BLOCK_MINUTES),
    MAX_BLOCK_MINUTES,
  );
  const clock =
    chosen.clock ?? suggestedClock(plan, hints, task, date, drawnMinutes);
  // An untouched time keeps its instant, which matters in an hour that happens twice.
  const keptStart =
    date === initial.date &&
    clock === initial.clock &&
    (params.start ?? params.block.start);
  const start = keptStart || instantAt(date, clock, plan.user.timeZone);

  return {
    form,
    hints,
    task,
    reading,
    shown: { date, clock, length },
    draft: {
      id: values.id,
      block: params.block,
      taskId,
      title,
      start,
      minutes,
      done: values.done && start <= plan.now,
    },
    slot: { id: params.block?.id, start, minutes: drawnMinutes },
    /** Touching any field first settles what the typed line said into the fields. */
    choose: (patch) =>
      form.change({ ...(reading && { ...chosen, text: title }), ...patch }),
  };
};
