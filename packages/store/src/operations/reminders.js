import { awaitsOutcome, isLive } from "@hourkept/engine";
import { deviceChanged } from "../slices/device.js";
import { preferencesChanged } from "../slices/preferences.js";

const ANSWERS_REMEMBERED = 20;

// "Missed" from the server's clock is not the person's last word.
const hasOutcome = (block) =>
  !awaitsOutcome(block) && block.status !== "missed";

const learnPermission = async (dispatch, answer) =>
  dispatch(
    deviceChanged({
      reminderPermission: await answer.catch(() => "unavailable"),
    }),
  );

export const checkReminderPermission =
  () =>
  (dispatch, getState, { notifier }) =>
    learnPermission(dispatch, notifier.getPermission());

/** Shows the phone's prompt, unless the person has already answered it. */
export const askForReminders =
  () =>
  async (dispatch, getState, { notifier }) => {
    if (getState().device.reminderPermission !== "undetermined") return;
    dispatch(preferencesChanged({ askedForReminders: true }));
    await learnPermission(dispatch, notifier.requestPermission());
  };

/**
 * Calls `listener` with `{block, action}` for each response to a reminder, once
 * however often it is delivered. A button on a reminder that is out of date only
 * opens its block. Returns a function that stops listening.
 */
export const listenToReminders =
  (listener) =>
  (dispatch, getState, { notifier }) =>
    notifier.onResponse(({ blockId, at, action }) => {
      const { records, preferences } = getState();
      const block = records.blocks[blockId];
      const answer = `${blockId}/${at}/${action}`;
      if (
        !block ||
        !isLive(block) ||
        preferences.answeredReminders.includes(answer)
      )
        return;
      const answeredReminders = [
        ...preferences.answeredReminders,
        answer,
      ].slice(-ANSWERS_REMEMBERED);
      dispatch(preferencesChanged({ answeredReminders }));
      listener({
        block,
        action: block.start === at && !hasOutcome(block) ? action : "open",
      });
    });
