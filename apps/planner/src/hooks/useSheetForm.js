import { useConfirm, warnWithToast } from "@hourkept/ui";
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { dequal } from "dequal/lite";
import { useClosingEdit } from "./useClosingEdit";
import { useFields } from "./useFields";

/** A form in a sheet. It saves once, and asks before any way of leaving drops a change. */
export const useSheetForm = (initialValues, { scrolls } = {}) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const fields = useFields(initialValues);
  const { editAndClose, hasSaved } = useClosingEdit();

  usePreventRemove(!dequal(fields.values, fields.initial), ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (hasSaved()) return leave();
    return confirm({
      title: "Discard your changes?",
      message: "What you entered here has not been saved.",
      choices: { Discard: leave },
      cancel: "Keep editing",
    });
  });

  const onErrors = (errors) => {
    fields.setErrors(errors);
    // The field may be out of sight.
    if (scrolls) warnWithToast("Not saved yet. Check the field marked in red.");
  };
  return {
    ...fields,
    submit: (operation, message) =>
      editAndClose(operation, message, { onErrors }),
  };
};
