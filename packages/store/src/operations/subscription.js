import { selectAccount, selectPlus } from "../selectors.js";
import { preferencesChanged } from "../slices/preferences.js";
import { failure, withTimeout } from "../timing.js";
import { receiveRecords } from "./receive.js";
import { saveLocally } from "./session.js";

const STORE_TIMEOUT = 15_000;

export const fetchOffer =
  () =>
  async (dispatch, getState, { billing }) => {
    if (!billing) throw failure("noBilling");
    return withTimeout(billing.getOffer(), STORE_TIMEOUT);
  };

/**
 * Asks the server to verify a proof of purchase: "active", "refused", or
 * "unconfirmed" if no answer came. The proof is kept until one does.
 */
export const confirmPurchase =
  (proof) =>
  async (dispatch, getState, { backend }) => {
    const account = selectAccount(getState());
    dispatch(preferencesChanged({ unconfirmedProof: proof }));
    await dispatch(saveLocally());
    let entitlement = null;
    try {
      const asked = backend().then((server) => server.confirmPurchase(proof));
      entitlement = await withTimeout(asked, STORE_TIMEOUT);
    } catch ({ reason }) {
      if (reason !== "refused") return "unconfirmed";
    }
    if (selectAccount(getState()) !== account) return "unconfirmed";
    if (entitlement) dispatch(receiveRecords("entitlements", [entitlement]));
    if (getState().preferences.unconfirmedProof === proof) {
      dispatch(preferencesChanged({ unconfirmedProof: null }));
    }
    return entitlement && selectPlus(getState()) ? "active" : "refused";
  };

const throughStore =
  (method, withoutPlus) =>
  () =>
  async (dispatch, getState, { billing }) => {
    if (!billing) throw failure("noBilling");
    const { plus, proof } = await billing[method]({
      accountId: selectAccount(getState()).uid,
    });
    return plus ? dispatch(confirmPurchase(proof)) : withoutPlus;
  };

// Neither has a time limit: the store's own sheet waits on the buyer.
export const subscribe = throughStore("purchase", "cancelled");
export const restorePurchases = throughStore("restore", "nothingToRestore");
