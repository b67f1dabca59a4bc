import { signOut } from "@hourkept/store";
import { Button, Page, Scroller, Spinner } from "@hourkept/ui";
import { useDispatch } from "react-redux";
import SyncNotices from "../components/app/SyncNotices";

/** Waits for the server on a new phone, since only it can say that an account is empty. */
const FirstPullScreen = () => {
  const dispatch = useDispatch();
  return (
    <Page>
      <SyncNotices />
      <Scroller centered>
        <Spinner label="Loading your plan…" />
        <Button
          kind="plain"
          title="Sign out"
          onPress={() => dispatch(signOut())}
        />
      </Scroller>
    </Page>
  );
};

export default FirstPullScreen;
