import { ChoiceField, Text, TextField } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import { outcomeEdit } from "../components/blocks/blockEdits";
import { useTask } from "../hooks/usePlan";
import { useSheetForm } from "../hooks/useSheetForm";
import { titleOf } from "../text/words";

const COMMON_REASONS = ["Too tired", "No time", "Not needed"].map((reason) => [
  reason,
  reason,
]);

const SkipScreen = ({ route }) => {
  const { block } = route.params;
  const { values, field, errors, submit } = useSheetForm({
    reason: block.skipReason ?? "",
  });
  const handleSkip = () =>
    submit(...outcomeEdit([block], "skipped", values.reason));
  return (
    <RouteSheet title="Skip block" verb="Skip" onSubmit={handleSkip}>
      <Text type="title">{titleOf(useTask(block.taskId))}</Text>
      <TextField
        label="Reason (optional)"
        returnKeyType="done"
        onSubmitEditing={handleSkip}
        {...field("reason")}
        error={errors.skipReason}
      />
      <ChoiceField options={COMMON_REASONS} {...field("reason")} />
    </RouteSheet>
  );
};

export default SkipScreen;
