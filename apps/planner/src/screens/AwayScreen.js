import { daysBetween, todayOf } from "@hourkept/engine";
import { Button, EmptyState, Hint, ListRow, Stack } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import { usePlan } from "../hooks/usePlan";
import { openSheet } from "../navigation/navigationRef";
import { dateRangeText } from "../text/times";
import { countOf } from "../text/words";

const AwayScreen = () => {
  const plan = usePlan();
  const ranges = [...(plan.user.away ?? [])].reverse();
  return (
    <RouteSheet tall title="Dates away">
      <Hint>
        Days away count in no score, and pause repeating tasks and reminders.
      </Hint>
      <Button
        title="Add dates"
        icon="add"
        onPress={() => openSheet("AwayEditor", {})}
      />
      {!ranges.length && (
        <EmptyState icon="airplane-outline" title="No dates away" />
      )}
      <Stack gap="none">
        {ranges.map((range) => (
          <ListRow
            key={range.from}
            title={dateRangeText(range, todayOf(plan))}
            detail={countOf(daysBetween(range.from, range.to) + 1, "day")}
            onPress={() => openSheet("AwayEditor", { range })}
          />
        ))}
      </Stack>
    </RouteSheet>
  );
};

export default AwayScreen;
