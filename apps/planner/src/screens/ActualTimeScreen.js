import {
  clockAt,
  dateAt,
  instantAt,
  spanOf,
  wholeNumberFrom,
} from "@hourkept/engine";
import { operations, selectZone } from "@hourkept/store";
import { Hint, Row } from "@hourkept/ui";
import { useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import DateField from "../components/fields/DateField";
import LengthField from "../components/fields/LengthField";
import TimeField from "../components/fields/TimeField";
import { useSheetForm } from "../hooks/useSheetForm";
import { spanText } from "../text/times";

const ActualTimeScreen = ({ route }) => {
  const { block } = route.params;
  const zone = useSelector(selectZone);
  const start = block.actualStart ?? block.start;
  const { values, errors, field, submit } = useSheetForm({
    date: dateAt(start, zone),
    clock: clockAt(start, zone),
    actualMinutes: String(block.actualMinutes ?? block.minutes),
  });

  const handleSave = () => {
    const actualStart = instantAt(values.date, values.clock, zone);
    const actualMinutes = wholeNumberFrom(values.actualMinutes);
    submit(
      operations.recordActuals({ block, actualStart, actualMinutes }),
      "Marked done, with its actual time",
    );
  };

  return (
    <RouteSheet title="Actual time" verb="Save" onSubmit={handleSave}>
      <Hint>
        Planned for {spanText(spanOf(block), zone)}. Saving marks the block
        done.
      </Hint>
      <Row wrap top>
        <DateField
          share="half"
          label="Date"
          {...field("date")}
          error={errors.actualStart && "Choose a nearer date."}
        />
        <TimeField share="half" label="Started at" {...field("clock")} />
      </Row>
      <LengthField label="Minutes it took" {...field("actualMinutes")} />
    </RouteSheet>
  );
};

export default ActualTimeScreen;
