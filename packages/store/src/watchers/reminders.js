import { isOpen, remindersFor } from "@hourkept/engine";
import { selectPlan } from "../selectors.js";
import { deviceChanged } from "../slices/device.js";
import { delayed, inTurn, observe } from "../timing.js";

const RECONCILE_DELAY = 100;

const keyOf = ({ blockId, at, title }) => `${blockId}/${at}/${title}`;

const reconcile = async (getState, notifier) => {
  const pending = await notifier.listPending();
  const state = getState();
  const plan = selectPlan(state);
  const allowed = plan.user && state.device.reminderPermission === "granted";
  const wanted = new Map(
    (allowed ? remindersFor(plan) : []).map((each) => [keyOf(each), each]),
  );

  // Android may deliver an alarm late, so one that is due is left to arrive.
  const isDue = ({ blockId, at }) => {
    const block = state.records.blocks[blockId];
    return at <= plan.now && block?.start === at && isOpen(block, plan.now);
  };
  for (const reminder of pending) {
    if (!wanted.delete(keyOf(reminder)) && !isDue(reminder))
      await notifier.cancel(reminder.blockId);
  }
  for (const { blockId, at, title } of wanted.values())
    await notifier.schedule(blockId, at, title);
};

/** Keeps the phone's pending reminders equal to what the plan calls for. */
export const watchReminders = (store, { notifier }) => {
  const next = inTurn();
  const report = (remindersFailed) => () =>
    store.dispatch(deviceChanged({ remindersFailed }));
  const update = delayed(
    () =>
      next(() => reconcile(store.getState, notifier)).then(
        report(false),
        report(true),
      ),
    RECONCILE_DELAY,
  );
  const stop = observe(
    store,
    (state) =>
      state.session.starting || !state.device.reminderPermission
        ? []
        : [selectPlan(state), state.device.reminderPermission],
    update.request,
  );
  return () => {
    stop();
    update.cancel();
  };
};
