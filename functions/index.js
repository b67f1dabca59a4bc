import { defineFunctions } from "./src/defineFunctions.js";

// Until a store's purchase verifier is handed in here, nobody is granted Plus.
export const {
  confirmPurchase,
  deleteAccount,
  enforceFreeLimit,
  markMissedBlocks,
} = defineFunctions({ verifier: null });
