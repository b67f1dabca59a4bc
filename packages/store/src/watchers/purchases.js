import { confirmPurchase } from "../operations/subscription.js";
import { selectAccount, selectLive, selectNow } from "../selectors.js";
import { observe } from "../timing.js";

/** Confirms the store's renewals and cancellations, and any purchase that was cut off. */
export const watchPurchases = (store, { billing }) => {
  const { dispatch, getState } = store;
  let stopBilling = null;

  const listenForAccount = () => {
    stopBilling?.();
    stopBilling =
      selectAccount(getState()) &&
      billing?.onChange(
        ({ proof }) => proof && dispatch(confirmPurchase(proof)),
      );
  };

  const confirmAgain = () => {
    const { unconfirmedProof } = getState().preferences;
    if (unconfirmedProof && selectLive(getState()))
      dispatch(confirmPurchase(unconfirmedProof));
  };

  const stops = [
    observe(store, (state) => [selectAccount(state)], listenForAccount),
    observe(
      store,
      (state) => [selectLive(state), selectNow(state)],
      confirmAgain,
    ),
  ];
  return () => {
    for (const stop of [...stops, stopBilling]) stop?.();
  };
};
