import { fetchOffer } from "@hourkept/store";
import { Button, Hint, Notice, Spinner, Stack, Text } from "@hourkept/ui";
import { useEffect, useEffectEvent } from "react";
import { useDispatch } from "react-redux";
import { APP_STORE } from "../../device/appStore";
import { useJob } from "../../hooks/useJob";
import { problemText } from "../../text/problems";
import PurchaseNotice from "./PurchaseNotice";
import { usePurchase } from "./usePurchase";

/** The store's price, with Subscribe, Restore and the renewal terms. */
const Offer = () => {
  const dispatch = useDispatch();
  const purchase = usePurchase();
  const { result: offer, error, run } = useJob();
  const load = () => run("offer", () => dispatch(fetchOffer()));
  const onOpen = useEffectEvent(load);
  useEffect(() => {
    onOpen();
  }, []);

  if (error?.reason === "noBilling") {
    return (
      <Notice
        tone="neutral"
        icon="information-circle-outline"
        title={problemText(error)}
      />
    );
  }
  const period = offer?.period ?? "period";
  return (
    <Stack>
      {!offer && !error && <Spinner label="Asking the store for the price…" />}
      {error && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          title="The store's price couldn't be loaded."
          action="Retry"
          onPress={load}
        />
      )}
      {offer && (
        <Text type="headline" centered>
          {offer.period ? `${offer.priceText} a ${period}` : offer.priceText}
        </Text>
      )}
      <PurchaseNotice {...purchase} />
      <Button
        title="Subscribe"
        disabled={!offer || purchase.running === "restore"}
        busy={purchase.running === "subscribe"}
        onPress={purchase.handleSubscribe}
      />
      <Button
        kind="outline"
        title="Restore"
        disabled={purchase.running === "subscribe"}
        busy={purchase.running === "restore"}
        onPress={purchase.handleRestore}
      />
      <Hint centered>
        {`Renews automatically each ${period} until you cancel. Cancel any time in ${APP_STORE.name}, at least 24 hours before it renews.`}
      </Hint>
    </Stack>
  );
};

export default Offer;
