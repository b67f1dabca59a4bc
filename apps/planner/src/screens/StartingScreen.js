import { launch } from "@hourkept/store";
import { EmptyState, Page, Scroller } from "@hourkept/ui";
import { useDispatch, useSelector } from "react-redux";

/** Blank for the moment that reading the phone's storage takes, unless that fails. */
const StartingScreen = () => {
  const dispatch = useDispatch();
  const failed = useSelector((state) => state.device.storageFailed);
  return (
    <Page>
      {failed && (
        <Scroller centered>
          <EmptyState
            icon="warning-outline"
            title="This phone's storage couldn't be read"
            detail="Nothing has been changed. Free up some space, then try again."
            action="Try again"
            onAction={() => dispatch(launch())}
          />
        </Scroller>
      )}
    </Page>
  );
};

export default StartingScreen;
