import { deleteApp, initializeApp } from "firebase/app";
import * as firebaseAuth from "firebase/auth";
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
  setLogLevel,
} from "firebase/firestore";
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from "firebase/functions";
import { explained } from "./errors.js";
import { recordsOf } from "./records.js";
import { sessionOf } from "./session.js";

/**
 * Connects to a Firebase project. `addresses` gives `{host, auth, firestore, functions}`
 * for services that are not at Google's, and `name` tells two connections apart.
 */
export const connectToFirebase = ({ project, addresses, storage, name }) => {
  const app = initializeApp(project, name);
  // Only the SDK's React Native build has the AsyncStorage persistence.
  const persistence =
    firebaseAuth.getReactNativePersistence?.(storage) ??
    firebaseAuth.browserLocalPersistence;
  const auth = firebaseAuth.initializeAuth(app, storage && { persistence });
  const db = getFirestore(app);
  const functions = getFunctions(app);
  // Being offline is an ordinary state here, which the SDK would log as an error.
  setLogLevel("silent");

  if (addresses) {
    const { host } = addresses;
    firebaseAuth.connectAuthEmulator(auth, `http://${host}:${addresses.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(db, host, addresses.firestore);
    connectFunctionsEmulator(functions, host, addresses.functions);
  }

  const call = explained(
    async (job, input) => (await httpsCallable(functions, job)(input)).data,
  );

  return {
    session: sessionOf(auth, call),
    recordsOf: (uid) => recordsOf(db, uid),
    confirmPurchase: async (proof) => ({
      ...(await call("confirmPurchase", { proof })),
      id: "current",
    }),
    resetConnection: async () => {
      await disableNetwork(db);
      await enableNetwork(db);
    },
    close: () => deleteApp(app),
  };
};
