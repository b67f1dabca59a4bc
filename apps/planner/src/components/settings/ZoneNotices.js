import { hasOccurrencesToRetime, keepSameTime } from "@hourkept/engine";
import { operations, preferencesChanged } from "@hourkept/store";
import { Notice } from "@hourkept/ui";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { phoneLocale } from "../../device/locale";
import { useEdit } from "../../hooks/useEdit";
import { zoneText } from "../../text/times";

/** Offers to follow the phone into a new zone, and then to re-time repeating blocks. */
const ZoneNotices = ({ plan }) => {
  const dispatch = useDispatch();
  const edit = useEdit();
  const { declinedZone, declinedRetiming } = useSelector(
    (state) => state.preferences,
  );
  const zone = plan.user.timeZone;
  const phoneZone = phoneLocale().zone;
  const agrees = keepSameTime(zone, phoneZone, plan.now);

  useEffect(() => {
    if (agrees) dispatch(preferencesChanged({ declinedZone: null }));
  }, [dispatch, agrees]);

  if (!agrees && declinedZone !== phoneZone) {
    return (
      <Notice
        icon="globe-outline"
        title={`Your phone is on ${zoneText(phoneZone)} time`}
        detail={`Your plan is on ${zoneText(zone)} time.`}
        action="Switch"
        onPress={() =>
          edit(
            operations.saveProfile({ timeZone: phoneZone }),
            "Time zone changed",
          )
        }
        dismissLabel={`Stay on ${zoneText(zone)} time`}
        onDismiss={() =>
          dispatch(preferencesChanged({ declinedZone: phoneZone }))
        }
      />
    );
  }
  if (declinedRetiming === zone || !hasOccurrencesToRetime(plan)) return null;
  return (
    <Notice
      icon="globe-outline"
      title={`Move repeating blocks to ${zoneText(zone)} time?`}
      detail="They would keep their usual clock times."
      action="Re-time"
      onPress={() =>
        edit(operations.retimeOccurrences(), "Repeating blocks re-timed")
      }
      dismissLabel="Leave them where they are"
      onDismiss={() => dispatch(preferencesChanged({ declinedRetiming: zone }))}
    />
  );
};

export default ZoneNotices;
