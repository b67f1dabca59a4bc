import { rangesAway } from "@hourkept/engine";
import { operations } from "@hourkept/store";
import { Button, EmptyState, Hint, Stack } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import SheetList from "../components/app/SheetList";
import CatchUpDay from "../components/planner/CatchUpDay";
import { useCatchUp } from "../components/planner/useCatchUp";
import { useClosingEdit } from "../hooks/useClosingEdit";
import { usePlan } from "../hooks/usePlan";
import { dateRangeText } from "../text/times";

const CatchUpScreen = () => {
  const plan = usePlan();
  const { days } = useCatchUp(plan);
  const { editAndClose } = useClosingEdit();
  const ranges = rangesAway(plan, days);
  const dates = ranges.map((range) => dateRangeText(range)).join(", ");

  const header = days.length > 0 && (
    <Stack>
      <Hint>
        These were marked missed while Hourkept was closed. What really
        happened?
      </Hint>
      {ranges.length > 0 && (
        <>
          <Button
            kind="outline"
            icon="airplane-outline"
            title="I was away"
            onPress={() =>
              editAndClose(operations.saveAway({ ranges }), `Away ${dates}`)
            }
          />
          <Hint centered>Takes {dates} out of your scores.</Hint>
        </>
      )}
    </Stack>
  );

  return (
    <RouteSheet bare title="Catch up">
      <SheetList
        header={header}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="You're all caught up"
          />
        }
        data={days}
        keyExtractor={({ date }) => date}
        renderItem={({ item }) => <CatchUpDay {...item} />}
        spaced
      />
    </RouteSheet>
  );
};

export default CatchUpScreen;
