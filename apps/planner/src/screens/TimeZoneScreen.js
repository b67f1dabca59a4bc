import { operations, preferencesChanged, selectZone } from "@hourkept/store";
import { Hint } from "@hourkept/ui";
import { useDispatch, useSelector } from "react-redux";
import RouteSheet from "../components/app/RouteSheet";
import ZoneField from "../components/fields/ZoneField";
import { phoneLocale } from "../device/locale";
import { useSheetForm } from "../hooks/useSheetForm";

const TimeZoneScreen = () => {
  const dispatch = useDispatch();
  const { values, field, submit } = useSheetForm({
    timeZone: useSelector(selectZone),
  });
  const handleSave = () => {
    submit(operations.saveProfile(values), "Time zone changed");
    // Someone who has just chosen a zone needs no offer to follow the phone's.
    dispatch(
      preferencesChanged({
        declinedZone: phoneLocale().zone,
        declinedRetiming: null,
      }),
    );
  };
  return (
    <RouteSheet tall title="Time zone" verb="Save" onSubmit={handleSave}>
      <ZoneField {...field("timeZone")} />
      <Hint>
        Changing it moves no block. Afterwards you can re-time the ones that
        repeat.
      </Hint>
    </RouteSheet>
  );
};

export default TimeZoneScreen;
