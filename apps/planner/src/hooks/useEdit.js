import { operations } from "@hourkept/store";
import { confirmWithToast, warnWithToast } from "@hourkept/ui";
import { useCallback } from "react";
import { useDispatch } from "react-redux";
import { openSheet } from "../navigation/navigationRef";

const warnOfFirst = (errors) => warnWithToast(Object.values(errors)[0]);

const runEdit = (
  dispatch,
  operation,
  message,
  { onErrors = warnOfFirst, canUndo = true } = {},
) => {
  const { saved, errors, fullDate, undo } = dispatch(operation);
  if (errors) onErrors(errors);
  if (fullDate) openSheet("Paywall", { fullDate });
  if (saved) {
    const onAction = () =>
      runEdit(dispatch, operations.undo(undo), "Undone", { canUndo: false });
    confirmWithToast(
      message,
      canUndo && undo.steps.length ? { action: "Undo", onAction } : undefined,
    );
  }
  return saved;
};

/**
 * `edit(operation, message)` runs an operation and says whether it was saved. A
 * save gets a toast with Undo, a full day the Paywall, and bad input its message.
 */
export const useEdit = () => {
  const dispatch = useDispatch();
  return useCallback((...args) => runEdit(dispatch, ...args), [dispatch]);
};
