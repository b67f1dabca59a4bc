import {
  saveLocally,
  selectOffline,
  selectRefused,
  selectSessionLapsed,
  signOut,
} from "@hourkept/store";
import { Notice, SPACE, Stack } from "@hourkept/ui";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { openSheet } from "../../navigation/navigationRef";
import { countOf } from "../../text/words";

/** Whatever stands between an edit and the server. Every tab shows these. */
const SyncNotices = () => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const lapsed = useSelector(selectSessionLapsed);
  const refused = useSelector((state) => selectRefused(state).length);
  const storageFailed = useSelector((state) => state.device.storageFailed);
  if (!offline && !lapsed && !refused && !storageFailed) return null;

  return (
    <Stack gap="xs" style={styles.notices}>
      {storageFailed && (
        <Notice
          tone="danger"
          icon="warning-outline"
          title="Couldn't save on this phone"
          detail="Free up some storage, and keep the app open until it has synced."
          action="Retry"
          onPress={() => dispatch(saveLocally())}
        />
      )}
      {lapsed && (
        <Notice
          tone="warning"
          icon="key-outline"
          title="Sign in again to sync"
          detail="Your changes are kept on this phone."
          onPress={() => dispatch(signOut())}
        />
      )}
      {offline && !lapsed && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="Offline — changes will sync"
        />
      )}
      {refused > 0 && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title={`${countOf(refused, "change")} couldn't sync`}
          onPress={() => openSheet("RefusedEdits")}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  notices: { paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
});

export default memo(SyncNotices);
