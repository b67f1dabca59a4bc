import {
  blocksPlannedOn,
  receiptOf,
  sortedBy,
  todayOf,
} from "@hourkept/engine";
import { Stack } from "@hourkept/ui";
import RouteSheet from "../components/app/RouteSheet";
import ActualRow from "../components/receipts/ActualRow";
import ReceiptFigures from "../components/receipts/ReceiptFigures";
import { usePlan } from "../hooks/usePlan";
import { dateText } from "../text/times";

const DayReceiptScreen = ({ route }) => {
  const { date } = route.params;
  const plan = usePlan();
  const blocks = sortedBy(blocksPlannedOn(plan, date), (block) => block.start);
  return (
    <RouteSheet title={dateText(date, todayOf(plan))}>
      <ReceiptFigures
        title="Adherence"
        receipt={receiptOf(plan, date, blocks)}
      />
      <Stack gap="none">
        {blocks.map((block) => (
          <ActualRow
            key={block.id}
            block={block}
            zone={block.timeZone ?? plan.user.timeZone}
          />
        ))}
      </Stack>
    </RouteSheet>
  );
};

export default DayReceiptScreen;
