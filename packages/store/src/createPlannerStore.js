import { configureStore } from "@reduxjs/toolkit";
import { launch } from "./operations/session.js";
import { device } from "./slices/device.js";
import { preferences } from "./slices/preferences.js";
import { progress } from "./slices/progress.js";
import { queue } from "./slices/queue.js";
import { records } from "./slices/records.js";
import { session } from "./slices/session.js";
import { createLocalCopy } from "./storage/localCopy.js";
import { watchSession } from "./sync/link.js";
import { watchClock } from "./watchers/clock.js";
import { watchPurchases } from "./watchers/purchases.js";
import { watchReminders } from "./watchers/reminders.js";
import { watchStorage } from "./watchers/storage.js";

const WATCHERS = [
  watchStorage,
  watchSession,
  watchClock,
  watchReminders,
  watchPurchases,
];

/**
 * Makes and launches the app's store. Everything that it needs from outside is an
 * argument: `connect` resolves to the server, and `billing` may be left out.
 */
export const createPlannerStore = ({
  storage,
  connect,
  billing,
  notifier,
  now,
  writerId,
}) => {
  let server = null;
  const services = {
    localCopy: createLocalCopy(storage),
    backend: () => (server ??= connect()),
    billing,
    notifier,
    now,
    writerId,
  };
  const store = configureStore({
    reducer: { session, device, records, queue, progress, preferences },
    // The development checks walk every record on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const stops = WATCHERS.map((watch) => watch(store, services));
  store.dispatch(launch());
  return { ...store, stop: () => stops.forEach((stop) => stop()) };
};
