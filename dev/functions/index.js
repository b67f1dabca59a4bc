import { defineFunctions } from "@hourkept/functions/src/defineFunctions.js";
import { fakeVerifier } from "../fakes/fakeVerifier.js";

export const {
  confirmPurchase,
  deleteAccount,
  enforceFreeLimit,
  markMissedBlocks,
} = defineFunctions({ verifier: fakeVerifier });
