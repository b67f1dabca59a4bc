export { createPlannerStore } from "./createPlannerStore.js";
export * from "./interfaces.js";
export { operations } from "./operations/edits.js";
export { loadRange } from "./operations/history.js";
export * from "./operations/ownData.js";
export { cacheRecap } from "./operations/recaps.js";
export { askForReminders, listenToReminders } from "./operations/reminders.js";
export {
  cameToForeground,
  deleteAccount,
  launch,
  saveLocally,
  sendResetLink,
  signIn,
  signOut,
  signUp,
} from "./operations/session.js";
export {
  fetchOffer,
  restorePurchases,
  subscribe,
} from "./operations/subscription.js";
export * from "./selectors.js";
export { deviceChanged } from "./slices/device.js";
export { preferencesChanged } from "./slices/preferences.js";
export { retryRefused } from "./slices/queue.js";
