import { groupedBy } from "@hourkept/engine";
import { Button, Card, Hint, Text } from "@hourkept/ui";
import { countOf } from "../../text/words";

const EFFECTS = {
  added: "Adds",
  revived: "Brings back",
  updated: "Updates",
  kept: "Keeps your newer copy of",
};

const NAMES = {
  users: () => "your time zone, waking hours and dates away",
  schedules: () => "your work schedule",
  tasks: (count) => countOf(count, "task"),
  blocks: (count) => countOf(count, "block"),
  recommendations: (count) => countOf(count, "decided move"),
};

const summaryOf = (steps) =>
  [...groupedBy(steps, ({ kind }) => kind)]
    .map(([kind, { length }]) => NAMES[kind](length))
    .join("; ");

/** What restoring a backup will change, before anything does. */
const RestorePreview = ({ steps, onRestore, onCancel }) => {
  const byEffect = groupedBy(steps, ({ effect }) => effect);
  const hasChanges = steps.some(({ record }) => record);
  return (
    <>
      <Card>
        <Text type="label">
          {hasChanges ? "Restoring this backup" : "Nothing to restore"}
        </Text>
        {Object.entries(EFFECTS).map(
          ([effect, verb]) =>
            byEffect.has(effect) && (
              <Text
                key={effect}
              >{`${verb} ${summaryOf(byEffect.get(effect))}.`}</Text>
            ),
        )}
        <Hint>
          {hasChanges
            ? "Nothing is deleted, and your subscription stays as it is."
            : "Your account already holds everything in this backup."}
        </Hint>
      </Card>
      {hasChanges && <Button title="Restore" onPress={onRestore} />}
      <Button kind="outline" title="Back" onPress={onCancel} />
    </>
  );
};

export default RestorePreview;
