import { operations, selectToday } from "@hourkept/store";
import { Button, Row } from "@hourkept/ui";
import { useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import DateField from "../components/fields/DateField";
import { useSheetForm } from "../hooks/useSheetForm";

const AwayEditorScreen = ({ route }) => {
  const { range } = route.params;
  const today = useSelector(selectToday);
  const { values, errors, field, change, submit } = useSheetForm(
    range ?? { from: today, to: today },
  );
  const save = (ranges, message) =>
    submit(operations.saveAway({ ranges, replacing: range }), message);
  const handleFrom = (from) =>
    change({ from, to: from > values.to ? from : values.to });

  return (
    <RouteSheet
      title="Away"
      verb="Save"
      onSubmit={() => save([values], "Dates away saved")}
    >
      <Row wrap top>
        <DateField
          share="half"
          label="First day"
          value={values.from}
          onChange={handleFrom}
        />
        <DateField
          share="half"
          label="Last day"
          {...field("to")}
          error={errors.away}
        />
      </Row>
      {range && (
        <Button
          kind="outline"
          color="danger"
          title="Remove these dates"
          onPress={() => save([], "Dates away removed")}
        />
      )}
    </RouteSheet>
  );
};

export default AwayEditorScreen;
