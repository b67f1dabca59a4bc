import { askForReminders } from "@hourkept/store";
import { ListRow } from "@hourkept/ui";
import { Linking, Platform } from "react-native";
import { useDispatch, useSelector } from "react-redux";

const DETAILS = {
  granted: "On. You get one as each block starts.",
  undetermined: "Off. Tap to allow notifications.",
  denied:
    "Off. To turn them on, open your phone's Settings, then Hourkept, then Notifications.",
  unavailable: "Not available on this device.",
};

const RemindersRow = () => {
  const dispatch = useDispatch();
  const permission = useSelector((state) => state.device.reminderPermission);
  const failed = useSelector((state) => state.device.remindersFailed);
  const actions = {
    undetermined: () => dispatch(askForReminders()),
    denied: Platform.OS === "web" ? undefined : () => Linking.openSettings(),
  };
  return (
    <ListRow
      icon="notifications-outline"
      title="Reminders"
      detail={
        failed
          ? "Some couldn't be set. Hourkept will keep trying."
          : DETAILS[permission]
      }
      onPress={actions[permission]}
    />
  );
};

export default RemindersRow;
