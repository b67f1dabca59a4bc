import { REMINDER_SNOOZE_MINUTES, listenToReminders } from "@hourkept/store";
import { useEffect } from "react";
import { useDispatch } from "react-redux";
import { openSheet } from "../navigation/navigationRef";
import { useEdit } from "./useEdit";
import { outcomeEdit, snoozeEdit } from "../components/blocks/blockEdits";

/** Once the navigator is `ready`, acts on a tapped reminder or one of its buttons. */
export const useReminderResponses = (ready) => {
  const dispatch = useDispatch();
  const edit = useEdit();
  useEffect(() => {
    if (!ready) return undefined;
    const actions = {
      open: (block) => openSheet("Block", { block }),
      done: (block) => edit(...outcomeEdit([block], "done")),
      snooze: (block) => edit(...snoozeEdit(block, REMINDER_SNOOZE_MINUTES)),
    };
    return dispatch(
      listenToReminders(({ action, block }) => actions[action](block)),
    );
  }, [dispatch, edit, ready]);
};
