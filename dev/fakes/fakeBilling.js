import { DAY } from "@hourkept/engine";
import { sandboxProof } from "./fakeVerifier.js";

const OFFER = { id: "plus_monthly", priceText: "$3.99", period: "month" };

/**
 * A store that sells Plus for 30 days at a time.
 *
 * - `behave({purchase: "fail"})` makes `getOffer`, `purchase` or `restore` "fail",
 *   "hang" or "decline" (a cancelled purchase, nothing to restore); `behave({})` resets.
 * - `announce({plus, expiresAt})` reports a renewal or a cancellation.
 */
export const createFakeBilling = (now = Date.now) => {
  const listeners = new Set();
  let behaviours = {};
  let lastBuyer = null;

  const withProof = (purchase) => ({
    ...purchase,
    proof: sandboxProof({ ...lastBuyer, ...purchase }),
  });

  const answer = async (call, result) => {
    if (behaviours[call] === "fail")
      throw new Error("The store is unavailable.");
    if (behaviours[call] === "hang") return new Promise(() => {});
    return behaviours[call] === "decline"
      ? { plus: false, expiresAt: null }
      : result;
  };

  const grant = (call) => (buyer) => {
    lastBuyer = buyer;
    return answer(call, withProof({ plus: true, expiresAt: now() + 30 * DAY }));
  };

  return {
    getOffer: () => answer("getOffer", OFFER),
    purchase: grant("purchase"),
    restore: grant("restore"),
    onChange: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    behave: (next) => {
      behaviours = next;
    },
    announce: (purchase) =>
      listeners.forEach((listener) => listener(withProof(purchase))),
  };
};
