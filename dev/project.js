/** The `demo-` prefix keeps the Firebase tools from reaching for a real project. */
export const DEMO_PROJECT = {
  projectId: "demo-hourkept",
  apiKey: "demo",
  appId: "demo",
};

/** Where the app finds the emulators that a Firebase config file describes. */
export const addressesIn = ({ emulators: { auth, firestore, functions } }) => ({
  host: auth.host,
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
});
