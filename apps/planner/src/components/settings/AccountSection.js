import { selectUnsentEdits, signOut } from "@hourkept/store";
import { ListRow, Section, useConfirm } from "@hourkept/ui";
import { useStore } from "react-redux";
import { openSheet } from "../../navigation/navigationRef";
import { countOf } from "../../text/words";

const AccountSection = () => {
  const { dispatch, getState } = useStore();
  const confirm = useConfirm();

  const handleSignOut = () => {
    const unsent = selectUnsentEdits(getState()).length;
    if (!unsent) return dispatch(signOut());
    return confirm({
      title: `${countOf(unsent, "change")} not synced yet`,
      message: getState().device.storageFailed
        ? "This phone couldn't store them, so signing out loses them."
        : "They stay on this phone, and sync only when you next sign in here.",
      choices: { "Sign out anyway": () => dispatch(signOut()) },
    });
  };

  return (
    <Section title="Account" gap="none">
      <ListRow
        icon="download-outline"
        title="Your data"
        detail="Export, back up or restore"
        onPress={() => openSheet("OwnData")}
      />
      <ListRow
        icon="log-out-outline"
        title="Sign out"
        onPress={handleSignOut}
      />
      <ListRow
        icon="trash-outline"
        title="Delete account"
        color="danger"
        onPress={() => openSheet("DeleteAccount")}
      />
    </Section>
  );
};

export default AccountSection;
